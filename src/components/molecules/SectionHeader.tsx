import { StyleSheet, View } from 'react-native'

import Icon, { type IconName } from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import Touchable from '@ripline/components/atoms/Touchable'
import { sizes, spacing } from '@ripline/theme'

interface SectionHeaderProps {
    title: string
    detail?: string
    /** With `icon`, `label` is only the accessible label. */
    action?: { label: string; icon?: IconName; onPress: () => void }
}

export default function SectionHeader({ title, detail, action }: SectionHeaderProps) {
    return (
        <View style={styles.header}>
            <Text role="heading" variant="label" numberOfLines={2} style={styles.title}>
                {title}
            </Text>
            {detail !== undefined && (
                <Text variant="secondary" align="right" style={styles.detail}>
                    {detail}
                </Text>
            )}
            {action && (
                <Touchable
                    aria-label={action.label}
                    onPress={() => action.onPress()}
                    style={styles.action}
                >
                    {action.icon ? (
                        <Icon name={action.icon} size={20} />
                    ) : (
                        <Text variant="control" color="accent">
                            {action.label}
                        </Text>
                    )}
                </Touchable>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    header: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
    },
    title: { flex: 1, paddingVertical: 6 },
    detail: { maxWidth: '50%' },
    action: {
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        alignItems: 'flex-end',
        justifyContent: 'center',
    },
})
