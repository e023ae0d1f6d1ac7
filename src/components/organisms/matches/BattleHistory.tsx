import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import ResultBadge from '@ripline/components/atoms/ResultBadge'
import Text from '@ripline/components/atoms/Text'
import BottomSheet from '@ripline/components/molecules/BottomSheet'
import ListRow from '@ripline/components/molecules/ListRow'
import Section from '@ripline/components/molecules/Section'
import { calculateScore, FINISH_LABELS } from '@ripline/domain/matches/battleScoring'
import { setBattleCombos } from '@ripline/domain/matches/draftEdits'
import { formatBattleMatchup, formatScore } from '@ripline/domain/matches/matchLabels'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'
import { sizes, spacing } from '@ripline/theme'
import type { Battle } from '@ripline/types/records'

import BattleComboFields from './BattleComboFields'

interface BattleHistoryProps {
    /** `chips` fits under the finish buttons; `rows` adds the combos and the running score. */
    layout: 'chips' | 'rows'
}

const renderBadge = ({ winner }: Battle, small: boolean) => (
    <ResultBadge small={small} result={winner === 'me' ? 'win' : 'loss'} />
)

const describeOutcome = ({ winner, finish }: Battle) =>
    `${winner === 'me' ? 'Won' : 'Lost'} by ${FINISH_LABELS[finish]} finish`

/** The scored battles. Each opens a sheet that corrects its combos. */
export default function BattleHistory({ layout }: BattleHistoryProps) {
    const { draft, editDraft } = useMatchDraft()
    const { battles } = draft
    const combosById = useAppSelector(selectAssembledCombosById)
    const [editedIndex, setEditedIndex] = useState(-1)
    const editedBattle = battles[editedIndex]
    const closeSheet = () => setEditedIndex(-1)
    return (
        <Section title="Battles">
            {battles.length === 0 && (
                <Text variant="secondary" style={styles.hint}>
                    After each battle, tap its finish under the winner.
                </Text>
            )}
            {battles.length > 0 && layout === 'chips' && (
                <ChipRow>
                    {battles.map((battle, index) => (
                        <Chip
                            key={index}
                            leading={renderBadge(battle, true)}
                            label={FINISH_LABELS[battle.finish]}
                            accessibilityLabel={`Battle ${index + 1}: ${describeOutcome(battle)}`}
                            onPress={() => setEditedIndex(index)}
                        />
                    ))}
                </ChipRow>
            )}
            {layout === 'rows' && (
                <View>
                    {battles.map((battle, index) => (
                        <ListRow
                            key={index}
                            isFirst={index === 0}
                            isLast={index === battles.length - 1}
                            leading={renderBadge(battle, false)}
                            title={`${FINISH_LABELS[battle.finish]} finish`}
                            subtitle={formatBattleMatchup(combosById, battle)}
                            value={formatScore(calculateScore(battles.slice(0, index + 1)))}
                            onPress={() => setEditedIndex(index)}
                        />
                    ))}
                </View>
            )}
            {editedBattle && (
                <BottomSheet
                    visible
                    title={`Battle ${editedIndex + 1}`}
                    onClose={closeSheet}
                    footer={<Button label="Done" onPress={closeSheet} />}
                >
                    <Text color="textMuted">{describeOutcome(editedBattle)}</Text>
                    <BattleComboFields
                        combos={editedBattle}
                        onChange={combos =>
                            editDraft(current => setBattleCombos(current, editedIndex, combos))
                        }
                    />
                </BottomSheet>
            )}
        </Section>
    )
}

const styles = StyleSheet.create({
    // The height of a chip row, so that the finish buttons do not move after the first battle.
    hint: { minHeight: sizes.touchTarget - spacing.sm },
})
