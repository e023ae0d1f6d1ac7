import { useNavigation } from '@react-navigation/native'

import Section from '@ripline/components/molecules/Section'
import SelectField from '@ripline/components/molecules/SelectField'
import ComboPickerSheet from '@ripline/components/organisms/ComboPickerSheet'
import { getComboLabel } from '@ripline/domain/combos/assembledCombo'
import { listBattleComboIds } from '@ripline/domain/matches/battleCombos'
import { setMatchCombos } from '@ripline/domain/matches/draftEdits'
import { getMatchComboLabel } from '@ripline/domain/matches/matchLabels'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'
import { selectRecentCombos } from '@ripline/store/matches/matchEditorSelectors'

import RecentChoiceChips from './RecentChoiceChips'

interface MyComboSectionProps {
    onOpenBattles: () => void
}

export default function MyComboSection({ onOpenBattles }: MyComboSectionProps) {
    const navigation = useNavigation()
    const { draft, editDraft } = useMatchDraft()
    const combos = useAppSelector(selectRecentCombos)
    const combosById = useAppSelector(selectAssembledCombosById)
    const picker = useDisclosure()
    const comboLabel = getMatchComboLabel(combosById, draft)
    const battleComboIds = listBattleComboIds(draft.battles)
    const pickCombo = (myComboId: string | null) =>
        editDraft(current => setMatchCombos(current, { myComboId }))

    if (battleComboIds.length > 1) {
        return (
            <Section title="My combos">
                <SelectField
                    label={comboLabel}
                    value={battleComboIds.map(id => getComboLabel(combosById, id)).join(', ')}
                    icon="chevron-right"
                    onPress={onOpenBattles}
                />
            </Section>
        )
    }
    const selectedChoice =
        draft.myComboId === null ? null : { id: draft.myComboId, name: comboLabel }
    return (
        <Section title="My combo" detail={selectedChoice ? undefined : comboLabel}>
            <RecentChoiceChips
                choices={combos}
                selectedChoice={selectedChoice}
                searchLabel="Find a combo"
                onSelect={pickCombo}
                onSearch={picker.open}
                addAction={{
                    label: 'Build a combo',
                    onPress: () => navigation.navigate('ComboEditor'),
                }}
            />
            <ComboPickerSheet
                visible={picker.isOpen}
                nullLabel="No combo"
                selectedComboId={draft.myComboId}
                onPick={pickCombo}
                onClose={picker.close}
            />
        </Section>
    )
}
