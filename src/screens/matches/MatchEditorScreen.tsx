import { useState } from 'react'

import DeletedRecordScreen from '@ripline/components/molecules/DeletedRecordScreen'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import MatchEditor from '@ripline/components/organisms/matches/MatchEditor'
import ResumePrompt from '@ripline/components/organisms/matches/ResumePrompt'
import { convertMatchToDraft } from '@ripline/domain/matches/matchDraft'
import type { MatchEditorOptions } from '@ripline/hooks/matches/useMatchEditor'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import { useSave } from '@ripline/hooks/useSave'
import { selectUnfinishedMatch } from '@ripline/store/matches/matchEditorSelectors'
import { prepareNewMatch, storeUnfinishedMatch } from '@ripline/store/matches/matchThunks'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'
import type { RootScreenProps } from '@ripline/types/navigation'

/** Decides once which match the editor holds, so that a later sync or save cannot close it. */
export default function MatchEditorScreen({ route }: RootScreenProps<'MatchEditor'>) {
    const { matchId, opponentId, shouldResume } = route.params ?? {}
    const dispatch = useAppDispatch()
    const save = useSave()
    const match = useAppSelector(state => selectRecordById(state, 'matches', matchId))
    const unfinishedMatch = useAppSelector(selectUnfinishedMatch)
    const getNewMatchOptions = (): MatchEditorOptions => ({
        mode: 'create',
        initialDraft: dispatch(prepareNewMatch(opponentId)),
    })
    const [options, setOptions] = useState((): MatchEditorOptions | null => {
        if (matchId) {
            return match ? { mode: 'edit', initialDraft: convertMatchToDraft(match) } : null
        }
        if (unfinishedMatch) {
            return shouldResume ? { mode: 'resume', initialDraft: unfinishedMatch } : null
        }
        return getNewMatchOptions()
    })

    const startNewMatch = async () => {
        if ((await save(storeUnfinishedMatch(null))).isSaved) {
            setOptions(getNewMatchOptions())
        }
    }

    if (options) {
        return <MatchEditor {...options} />
    }
    if (matchId) {
        return (
            <DeletedRecordScreen
                title="Match deleted"
                message="This match is no longer in your notebook."
            />
        )
    }
    return (
        <ScrollScreen title="New match" navigationButton="close">
            {unfinishedMatch && (
                <ResumePrompt
                    draft={unfinishedMatch}
                    onResume={() => setOptions({ mode: 'resume', initialDraft: unfinishedMatch })}
                    onDiscard={startNewMatch}
                />
            )}
        </ScrollScreen>
    )
}
