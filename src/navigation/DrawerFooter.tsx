import { StyleSheet, View } from 'react-native'

import Avatar from '@ripline/components/atoms/Avatar'
import Icon from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import Touchable from '@ripline/components/atoms/Touchable'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useSyncStatus } from '@ripline/hooks/sync/useSyncStatus'
import { selectDisplayName } from '@ripline/store/profile/profileSelectors'
import { spacing } from '@ripline/theme'

interface DrawerFooterProps {
    onPress: () => void
}

export default function DrawerFooter({ onPress }: DrawerFooterProps) {
    const displayName = useAppSelector(selectDisplayName)
    const { icon, color, label } = useSyncStatus()
    return (
        <Touchable aria-label={`${displayName}, ${label}`} onPress={onPress} style={styles.footer}>
            <Avatar name={displayName} />
            <View style={styles.shrinking}>
                <Text variant="rowTitle" numberOfLines={1}>
                    {displayName}
                </Text>
                <View style={styles.status}>
                    <Icon name={icon} size={15} color={color} />
                    <Text variant="secondary" style={styles.shrinking}>
                        {label}
                    </Text>
                </View>
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    shrinking: { flexShrink: 1 },
})
