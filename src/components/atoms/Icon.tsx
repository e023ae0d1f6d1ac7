import MaterialDesignIcons, {
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons'

import { type ColorName, useTheme } from '@ripline/theme'

export type IconName = MaterialDesignIconsIconName

interface IconProps {
    name: IconName
    size?: number
    color?: ColorName
}

/** A decorative glyph. The control or text beside it carries the accessible label. */
export default function Icon({ name, size = 24, color = 'textMuted' }: IconProps) {
    const { colors } = useTheme()
    return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />
}
