import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import FieldFrame, { FIELD_PADDING } from '@ripline/components/atoms/FieldFrame'
import Icon, { type IconName } from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import Touchable from '@ripline/components/atoms/Touchable'
import { spacing } from '@ripline/theme'

interface SelectFieldProps {
    label: string
    value?: string | null
    /** Set to null to give the value the full width. */
    icon?: IconName | null
    /** The most lines that the value may take. */
    lineCount?: number
    error?: string
    onPress: () => void
    style?: StyleProp<ViewStyle>
}

/** A field that opens a picker. Its accessible label is "<label>: <value>". */
export default function SelectField({
    label,
    value,
    icon = 'chevron-down',
    lineCount = 2,
    onPress,
    ...frameProps
}: SelectFieldProps) {
    const text = value || 'Choose'
    return (
        <FieldFrame {...frameProps}>
            <Touchable
                aria-label={`${label}: ${text}`}
                onPress={() => onPress()}
                style={styles.target}
            >
                <View style={styles.texts}>
                    <Text variant="secondary" numberOfLines={1}>
                        {label}
                    </Text>
                    <Text
                        variant={value ? 'rowTitle' : 'body'}
                        color={value ? 'text' : 'textMuted'}
                        numberOfLines={lineCount}
                    >
                        {text}
                    </Text>
                </View>
                {icon && <Icon name={icon} size={22} />}
            </Touchable>
        </FieldFrame>
    )
}

const styles = StyleSheet.create({
    target: {
        flex: 1,
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: FIELD_PADDING,
        paddingVertical: 7,
    },
    texts: { flex: 1 },
})
