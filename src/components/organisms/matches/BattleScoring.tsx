import { useEffect } from 'react'
import { useWindowDimensions } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import ButtonRow from '@ripline/components/atoms/ButtonRow'
import Banner from '@ripline/components/molecules/Banner'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import {
    calculateScore,
    getResultFromScore,
    isMatchDecided,
} from '@ripline/domain/matches/battleScoring'
import { addBattle, setNextBattleCombos, undoBattle } from '@ripline/domain/matches/draftEdits'
import { formatScore } from '@ripline/domain/matches/matchLabels'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDependencies } from '@ripline/hooks/useDependencies'
import { selectDraftOpponentName } from '@ripline/store/matches/matchEditorSelectors'

import BattleComboFields from './BattleComboFields'
import BattleHistory from './BattleHistory'
import FinishGrid from './FinishGrid'
import Scoreboard from './Scoreboard'

interface BattleScoringProps {
    onClose: () => void
}

// Below this window height, the full-size score pushes the last finish off the screen.
const MIN_HEIGHT_FOR_FULL_SIZE = 700

export default function BattleScoring({ onClose }: BattleScoringProps) {
    const { haptics, keepAwake } = useDependencies()
    const { draft, editDraft } = useMatchDraft()
    const opponentName =
        useAppSelector(state => selectDraftOpponentName(state, draft)) || 'Opponent'
    const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_SIZE
    const { battles, targetPoints } = draft
    const isDecided = isMatchDecided(battles, targetPoints)
    const score = calculateScore(battles)
    const isWon = getResultFromScore(score) === 'win'

    // The phone lies on the table for the length of a battle.
    useEffect(() => {
        if (!isDecided) {
            keepAwake.activate()
            return () => keepAwake.deactivate()
        }
    }, [isDecided, keepAwake])

    return (
        <ScrollScreen
            title={isDecided ? 'Match over' : `Battle ${battles.length + 1}`}
            navigationButton="back"
            onNavigationPress={onClose}
            footer={
                <ButtonRow>
                    <Button
                        variant="secondary"
                        icon="undo"
                        label="Undo"
                        disabled={battles.length === 0}
                        onPress={() => editDraft(undoBattle)}
                    />
                    <Button
                        variant={isDecided ? 'primary' : 'secondary'}
                        label="Finish match"
                        onPress={onClose}
                    />
                </ButtonRow>
            }
        >
            <Scoreboard
                opponentName={opponentName}
                battles={battles}
                targetPoints={targetPoints}
                compact={isCompact}
                onChangeTarget={points => editDraft(() => ({ targetPoints: points }))}
            />
            {isDecided ? (
                <Banner
                    tone={isWon ? 'success' : 'info'}
                    icon={isWon ? 'trophy' : 'flag-checkered'}
                    message={`You ${isWon ? 'won' : 'lost'} ${formatScore(score)}`}
                />
            ) : (
                <>
                    <BattleComboFields
                        combos={draft.nextBattleCombos}
                        onChange={combos =>
                            editDraft(current => setNextBattleCombos(current, combos))
                        }
                    />
                    <FinishGrid
                        opponentName={opponentName}
                        compact={isCompact}
                        onScore={outcome => {
                            haptics.triggerTick()
                            editDraft(current => addBattle(current, outcome))
                        }}
                    />
                </>
            )}
            <BattleHistory layout={isDecided ? 'rows' : 'chips'} />
        </ScrollScreen>
    )
}
