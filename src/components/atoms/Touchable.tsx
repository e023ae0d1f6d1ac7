import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native'

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>
}

/** The base of every control: a button role by default, with pressed and disabled feedback. */
export default function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    )
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
})
