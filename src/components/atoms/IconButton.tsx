import { StyleSheet } from 'react-native'

import { type ColorName, sizes } from '@ripline/theme'

import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface IconButtonProps {
    icon: IconName
    label: string
    onPress: () => void
    color?: ColorName
    size?: number
    /** Makes the button a toggle with the checkbox role, such as a favourite star. */
    checked?: boolean
    disabled?: boolean
}

export default function IconButton({
    icon,
    label,
    onPress,
    color,
    size,
    checked,
    disabled,
}: IconButtonProps) {
    return (
        <Touchable
            role={checked === undefined ? 'button' : 'checkbox'}
            aria-label={label}
            aria-checked={checked}
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.button}
        >
            <Icon name={icon} size={size} color={color ?? (checked ? 'accent' : 'textMuted')} />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
