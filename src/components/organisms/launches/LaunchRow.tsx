import dayjs from 'dayjs'
import { memo } from 'react'
import { View } from 'react-native'

import Badge from '@ripline/components/atoms/Badge'
import Divider from '@ripline/components/atoms/Divider'
import IconButton from '@ripline/components/atoms/IconButton'
import ProgressBar from '@ripline/components/atoms/ProgressBar'
import SyncMark from '@ripline/components/atoms/SyncMark'
import Text from '@ripline/components/atoms/Text'
import { formatInteger } from '@ripline/domain/format'
import type { LaunchEntry } from '@ripline/domain/launches/launchEntries'
import { createStylesHook, radii, spacing } from '@ripline/theme'

interface LaunchRowProps extends LaunchEntry {
    isFirst: boolean
    isLast: boolean
    onDelete: (launch: LaunchEntry['launch']) => void
}

function LaunchRow({
    launch,
    launchNumber,
    isNewBest,
    isSessionBest,
    barFraction,
    isFirst,
    isLast,
    onDelete,
}: LaunchRowProps) {
    const styles = useStyles()
    const rpmText = formatInteger(launch.rpm)
    return (
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            <View
                accessible
                role="group"
                aria-label={`Launch ${launchNumber}: ${rpmText} RPM${
                    isNewBest ? ', new best' : ''
                }`}
                style={styles.content}
            >
                <Text variant="control" color="textMuted" style={styles.launchNumber}>
                    {launchNumber}
                </Text>
                <View style={styles.details}>
                    <View style={styles.marks}>
                        <Text variant="caption">{dayjs(launch.recordedAt).format('HH:mm')}</Text>
                        {isNewBest && <Badge label="New best" color="primary" />}
                        <SyncMark synced={launch.synced} rejection={launch.rejection} />
                    </View>
                    <ProgressBar
                        fraction={barFraction}
                        color={isSessionBest ? 'primary' : 'info'}
                    />
                </View>
                <Text variant="number" align="right" style={styles.rpm}>
                    {rpmText}
                </Text>
            </View>
            <IconButton
                icon="trash-can-outline"
                size={20}
                label={`Delete launch ${launchNumber}`}
                onPress={() => onDelete(launch)}
            />
            {!isFirst && <Divider style={styles.divider} />}
        </View>
    )
}

// A reading then renders its own row, not every visible one.
export default memo(LaunchRow)

const useStyles = createStylesHook(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 14,
        paddingRight: 2,
        backgroundColor: colors.surface,
    },
    firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    launchNumber: { minWidth: 20 },
    details: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
    marks: { minHeight: 20, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
    rpm: { minWidth: 62 },
    divider: { position: 'absolute', top: 0, left: 14, right: 14 },
}))
