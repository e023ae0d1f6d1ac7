import { StyleSheet, View } from 'react-native'

import ResultBadge, { RESULT_LABELS } from '@ripline/components/atoms/ResultBadge'
import { spacing } from '@ripline/theme'
import type { MatchResult } from '@ripline/types/records'

interface RecentFormProps {
    /** Displayed from left to right. */
    results: readonly MatchResult[]
}

export default function RecentForm({ results }: RecentFormProps) {
    if (results.length === 0) {
        return null
    }
    const summary = results.map(result => RESULT_LABELS[result]).join(', ')
    return (
        <View accessible role="img" aria-label={`Recent form: ${summary}`}>
            <View aria-hidden style={styles.row}>
                {results.map((result, index) => (
                    <ResultBadge key={index} result={result} small />
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
})
