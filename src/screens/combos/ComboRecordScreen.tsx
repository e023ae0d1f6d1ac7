import { StyleSheet } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Text from '@ripline/components/atoms/Text'
import DeletedRecordScreen from '@ripline/components/molecules/DeletedRecordScreen'
import Screen from '@ripline/components/molecules/Screen'
import VirtualList from '@ripline/components/molecules/VirtualList'
import MatchupFootnote from '@ripline/components/organisms/analysis/MatchupFootnote'
import MatchupRow from '@ripline/components/organisms/analysis/MatchupRow'
import ComboRecordHeader from '@ripline/components/organisms/combos/ComboRecordHeader'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectComboAnalysis } from '@ripline/store/analysis/analysisSelectors'
import { selectComboSummariesById } from '@ripline/store/combos/comboSelectors'
import { spacing } from '@ripline/theme'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function ComboRecordScreen({ route }: RootScreenProps<'ComboRecord'>) {
    const { comboId } = route.params
    const summary = useAppSelector(selectComboSummariesById).get(comboId)
    const analysis = useAppSelector(state => selectComboAnalysis(state, comboId))
    if (!summary) {
        return (
            <DeletedRecordScreen
                title="Deleted combo"
                message="Its matches and launches are kept."
            />
        )
    }
    return (
        <Screen title="Combo record" navigationButton="back">
            <VirtualList
                data={analysis.matchups}
                keyExtractor={matchup => matchup.key}
                renderItem={({ item, index }) => (
                    <MatchupRow
                        matchup={item}
                        totalMatchCount={analysis.appearanceCount}
                        isFirst={index === 0}
                        isLast={index === analysis.matchups.length - 1}
                    />
                )}
                ListHeaderComponent={<ComboRecordHeader summary={summary} analysis={analysis} />}
                ListFooterComponent={<MatchupFootnote matchups={analysis.matchups} />}
                ListFooterComponentStyle={styles.footer}
                ListEmptyComponent={
                    <Card>
                        <Text color="textMuted">
                            Note the opponent’s combo when you log a match, and the blades that this
                            combo meets appear here.
                        </Text>
                    </Card>
                }
            />
        </Screen>
    )
}

const styles = StyleSheet.create({
    footer: { paddingTop: spacing.md },
})
