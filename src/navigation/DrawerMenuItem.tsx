import { StyleSheet } from 'react-native'

import Icon, { type IconName } from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import Touchable from '@ripline/components/atoms/Touchable'
import { formatInteger } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectRecordCount } from '@ripline/store/userData/userDataSelectors'
import { getTint, radii, sizes, spacing, useTheme } from '@ripline/theme'
import type { RecordType } from '@ripline/types/records'

export interface DrawerMenuItemProps {
    label: string
    icon: IconName
    /** The record type whose count is shown. */
    countedType?: RecordType
    isActive: boolean
    onPress: () => void
}

export default function DrawerMenuItem({
    label,
    icon,
    countedType,
    isActive,
    onPress,
}: DrawerMenuItemProps) {
    const { colors } = useTheme()
    const count = useAppSelector(state => (countedType ? selectRecordCount(state, countedType) : 0))
    const activeColor = isActive ? 'accent' : undefined
    return (
        <Touchable
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={onPress}
            style={[styles.item, isActive && { backgroundColor: getTint(colors.accent) }]}
        >
            <Icon name={icon} color={activeColor} />
            <Text variant="rowTitle" color={activeColor} style={styles.label}>
                {label}
            </Text>
            {count > 0 && (
                <Text variant="secondary" color={activeColor}>
                    {formatInteger(count)}
                </Text>
            )}
        </Touchable>
    )
}

const styles = StyleSheet.create({
    item: {
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.md,
        borderRadius: radii.control,
    },
    label: { flex: 1 },
})
