import { StyleSheet, View } from 'react-native'

import { type ColorName, getTint, radii, useTheme } from '@ripline/theme'

import Icon, { type IconName } from './Icon'

interface IconTileProps {
    icon: IconName
    color?: ColorName
}

/** A decorative glyph on its own tint, for the start of a `ListRow`. */
export default function IconTile({ icon, color = 'textMuted' }: IconTileProps) {
    const { colors } = useTheme()
    return (
        <View style={[styles.tile, { backgroundColor: getTint(colors[color]) }]}>
            <Icon name={icon} size={22} color={color} />
        </View>
    )
}

const styles = StyleSheet.create({
    tile: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.tile,
    },
})
