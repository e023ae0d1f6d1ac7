import { View } from 'react-native'

import { truncateCodePoints } from '@ripline/domain/text'
import { createStylesHook, getTint, radii } from '@ripline/theme'

import Text from './Text'

interface AvatarProps {
    name: string
}

/** The initial of a name in a circle. It is decorative: show the name beside it. */
export default function Avatar({ name }: AvatarProps) {
    const styles = useStyles()
    return (
        <View aria-hidden style={styles.circle}>
            <Text variant="number" color="info">
                {truncateCodePoints(name.toUpperCase(), 1)}
            </Text>
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    circle: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: getTint(colors.info),
    },
}))
