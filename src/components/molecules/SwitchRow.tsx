import { Pressable, View } from 'react-native'
import { Switch } from 'react-native-paper'

import Text from '@ripline/components/atoms/Text'
import { createStylesHook, radii, sizes, spacing } from '@ripline/theme'

interface SwitchRowProps {
    label: string
    description?: string
    value: boolean
    onChange: (value: boolean) => void
}

export default function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
    const styles = useStyles()
    return (
        <View style={styles.row}>
            {/* The text extends the touch target; the switch is the accessible control. */}
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={() => onChange(!value)}
                style={styles.texts}
            >
                <Text variant="rowTitle">{label}</Text>
                {description ? <Text variant="secondary">{description}</Text> : null}
            </Pressable>
            <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: 14,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    texts: {
        flex: 1,
        minHeight: sizes.field,
        justifyContent: 'center',
        paddingHorizontal: 14,
        paddingVertical: spacing.sm,
    },
}))
