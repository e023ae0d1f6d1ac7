import { View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import { createStylesHook, radii, spacing } from '@ripline/theme'

interface SkeletonRowsProps {
    rowCount?: number
    label?: string
}

export default function SkeletonRows({ rowCount = 6, label = 'Loading' }: SkeletonRowsProps) {
    const styles = useStyles()
    return (
        <View accessible role="progressbar" aria-label={label} aria-busy>
            <Card>
                {Array.from({ length: rowCount }, (_, index) => (
                    <View
                        key={index}
                        style={[styles.row, { opacity: 1 - (0.7 * index) / rowCount }]}
                    >
                        <View style={styles.tile} />
                        <View style={styles.lines}>
                            <View style={[styles.line, styles.titleLine]} />
                            <View style={[styles.line, styles.subtitleLine]} />
                        </View>
                    </View>
                ))}
            </Card>
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    tile: {
        width: 52,
        height: 52,
        borderRadius: radii.tile,
        backgroundColor: colors.surfaceRaised,
    },
    lines: { flex: 1, gap: spacing.sm },
    line: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
    titleLine: { width: '55%', height: 14 },
    subtitleLine: { width: '80%', height: 10 },
}))
