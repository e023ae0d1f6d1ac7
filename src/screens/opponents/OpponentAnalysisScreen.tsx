import DeletedRecordScreen from '@ripline/components/molecules/DeletedRecordScreen'
import AnalysisEditor from '@ripline/components/organisms/opponents/AnalysisEditor'
import { useEditedOpponent } from '@ripline/hooks/opponents/useEditedOpponent'
import { saveOpponentAnalysis } from '@ripline/store/opponents/opponentThunks'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function OpponentAnalysisScreen({
    navigation,
    route,
}: RootScreenProps<'OpponentAnalysis'>) {
    const opponent = useEditedOpponent(route.params.opponentId)
    if (!opponent) {
        return <DeletedRecordScreen title="Deleted opponent" message="Their matches are kept." />
    }
    return (
        <AnalysisEditor
            title="Edit analysis"
            label={`Notes on ${opponent.name}`}
            storedAnalysis={opponent.analysis}
            autoFocus
            saveLabel="Save analysis"
            createSaveThunk={analysis => saveOpponentAnalysis(opponent, analysis)}
            onSaved={() => navigation.goBack()}
        />
    )
}
