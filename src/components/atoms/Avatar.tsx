import { StyleSheet, View } from 'react-native'

import { truncateCodePoints } from '@ripline/domain/text'
import { type ColorName, getTint, radii, useTheme } from '@ripline/theme'

import Text from './Text'

interface AvatarProps {
    name: string
    color?: ColorName
    size?: number
}

/** The initial of a name in a circle. It is decorative: show the name beside it. */
export default function Avatar({ name, color = 'info', size = 40 }: AvatarProps) {
    const { colors } = useTheme()
    return (
        <View
            aria-hidden
            style={[
                styles.circle,
                { width: size, height: size, backgroundColor: getTint(colors[color]) },
            ]}
        >
            <Text variant="number" color={color}>
                {truncateCodePoints(name.toUpperCase(), 1)}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
})
