import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import Icon from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import Touchable from '@ripline/components/atoms/Touchable'
import { createStylesHook, radii, spacing } from '@ripline/theme'

import ListRow, { type ListRowProps } from './ListRow'

interface SwipeToDeleteRowProps extends ListRowProps {
    /** Closes the row when a virtualized list recycles it for another record. */
    recordId: string
    onDelete: () => void
}

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]

export default function SwipeToDeleteRow({
    recordId,
    onDelete,
    onPress,
    ...rowProps
}: SwipeToDeleteRowProps) {
    const styles = useStyles()
    const swipeableRef = useRef<SwipeableMethods>(null)
    const [openRecordId, setOpenRecordId] = useState<string | null>(null)
    const isOpen = openRecordId === recordId

    useEffect(() => {
        if (openRecordId !== null && openRecordId !== recordId) {
            swipeableRef.current?.reset()
            setOpenRecordId(null)
        }
    }, [openRecordId, recordId])

    const renderDeleteButton = () => (
        <View aria-hidden={!isOpen} style={[styles.action, isOpen && styles.openAction]}>
            <Touchable
                aria-label={`Delete ${rowProps.title}`}
                tabIndex={isOpen ? 0 : -1}
                onPress={() => {
                    swipeableRef.current?.close()
                    onDelete()
                }}
                style={styles.deleteButton}
            >
                <Icon name="trash-can-outline" size={22} color="onError" />
                <Text variant="control" color="onError">
                    Delete
                </Text>
            </Touchable>
        </View>
    )

    return (
        <Swipeable
            ref={swipeableRef}
            overshootRight={false}
            renderRightActions={renderDeleteButton}
            onSwipeableOpenStartDrag={() => setOpenRecordId(recordId)}
            onSwipeableClose={() => setOpenRecordId(null)}
            containerStyle={[
                styles.container,
                rowProps.isFirst && styles.first,
                rowProps.isLast && styles.last,
            ]}
        >
            <ListRow
                {...rowProps}
                onPress={onPress && (() => !isOpen && onPress())}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={event =>
                    event.nativeEvent.actionName === 'delete' && onDelete()
                }
            />
        </Swipeable>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    container: { backgroundColor: colors.surface },
    first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    action: { minWidth: 84 },
    // Filled only while open: the colour would show at a closed row's rounded corners.
    openAction: { backgroundColor: colors.error },
    deleteButton: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
    },
}))
