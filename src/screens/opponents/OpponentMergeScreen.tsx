import { useState } from 'react'
import { View } from 'react-native'

import Icon from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import Banner from '@ripline/components/molecules/Banner'
import DeletedRecordScreen from '@ripline/components/molecules/DeletedRecordScreen'
import ListRow from '@ripline/components/molecules/ListRow'
import Section from '@ripline/components/molecules/Section'
import { showSuccessToast } from '@ripline/components/molecules/toast'
import AnalysisEditor from '@ripline/components/organisms/opponents/AnalysisEditor'
import { formatMatchCount } from '@ripline/domain/format'
import { joinAnalyses, validateAnalysis } from '@ripline/domain/opponents/opponentAnalysis'
import { useEditedOpponent } from '@ripline/hooks/opponents/useEditedOpponent'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectMatchesByOpponentId } from '@ripline/store/matches/matchSelectors'
import { mergeOpponents } from '@ripline/store/opponents/opponentThunks'
import type { RootScreenProps } from '@ripline/types/navigation'

/** Nothing changes until the joined notes are saved, so notes above the limit are never cut. */
export default function OpponentMergeScreen({
    navigation,
    route,
}: RootScreenProps<'OpponentMerge'>) {
    const first = useEditedOpponent(route.params.targetId)
    const second = useEditedOpponent(route.params.sourceId)
    const matchesByOpponentId = useAppSelector(selectMatchesByOpponentId)
    const [targetId, setTargetId] = useState(route.params.targetId)
    if (!first || !second) {
        return <DeletedRecordScreen title="Deleted opponent" message="Nothing is left to merge." />
    }
    const [target, source] = targetId === first.id ? [first, second] : [second, first]
    const joinedAnalysis = joinAnalyses([first.analysis, second.analysis])
    return (
        <AnalysisEditor
            title="Merge opponents"
            label="Joined notes"
            storedAnalysis={joinedAnalysis}
            saveLabel="Merge"
            createSaveThunk={analysis => mergeOpponents(source, target, analysis)}
            onSaved={() => {
                navigation.popTo('OpponentDetail', { opponentId: target.id })
                showSuccessToast(`Merged into ${target.name}`)
            }}
        >
            <Text color="textMuted">
                The two become one opponent with all of their matches. This cannot be undone.
            </Text>
            <Section title="Name to keep">
                <View role="radiogroup" aria-label="Name to keep">
                    {[first, second].map(({ id, name }) => (
                        <ListRow
                            key={id}
                            role="radio"
                            aria-checked={id === targetId}
                            leading={
                                <Icon
                                    name={id === targetId ? 'radiobox-marked' : 'radiobox-blank'}
                                    color={id === targetId ? 'accent' : 'textMuted'}
                                />
                            }
                            title={name}
                            subtitle={formatMatchCount(matchesByOpponentId[id]?.length ?? 0)}
                            isFirst={id === first.id}
                            isLast={id === second.id}
                            onPress={() => setTargetId(id)}
                        />
                    ))}
                </View>
            </Section>
            {validateAnalysis(joinedAnalysis) && (
                <Banner message="Both sets of notes are here in full. Shorten them to fit before you merge." />
            )}
        </AnalysisEditor>
    )
}
