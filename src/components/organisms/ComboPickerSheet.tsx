import sortBy from 'lodash/sortBy'
import { useCallback } from 'react'

import Badge from '@ripline/components/atoms/Badge'
import Icon from '@ripline/components/atoms/Icon'
import ComboPicture from '@ripline/components/molecules/ComboPicture'
import ListRow from '@ripline/components/molecules/ListRow'
import PickerSheet from '@ripline/components/molecules/PickerSheet'
import { searchCombos } from '@ripline/domain/combos/comboSearch'
import { joinDetails } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectAssembledCombos } from '@ripline/store/combos/comboSelectors'

interface ComboPickerSheetProps {
    visible: boolean
    title?: string
    /** The title of the row that picks null, such as "No combo" or "All combos". */
    nullLabel: string
    selectedComboId: string | null
    onPick: (comboId: string | null) => void
    onClose: () => void
}

/** Lists favourites first, then the newest. It closes itself after a pick. */
export default function ComboPickerSheet({
    visible,
    title = 'Choose a combo',
    nullLabel,
    selectedComboId,
    onPick,
    onClose,
}: ComboPickerSheetProps) {
    const combos = useAppSelector(selectAssembledCombos)
    const getItems = useCallback(
        (query: string) =>
            sortBy(searchCombos(combos, query).reverse(), ({ combo }) => !combo.isFavorite),
        [combos],
    )
    const getChoiceProps = (comboId: string | null) => ({
        role: 'radio' as const,
        'aria-checked': comboId === selectedComboId,
        trailing: comboId === selectedComboId && <Icon name="check" color="accent" />,
        onPress: () => {
            onClose()
            onPick(comboId)
        },
    })
    return (
        <PickerSheet
            visible={visible}
            title={title}
            onClose={onClose}
            searchPlaceholder="Search by combo or part"
            emptyMessage="The combos that you build appear here."
            header={<ListRow isFirst isLast title={nullLabel} {...getChoiceProps(null)} />}
            getItems={getItems}
            keyExtractor={item => item.id}
            renderRow={(item, position) => (
                <ListRow
                    {...position}
                    {...getChoiceProps(item.id)}
                    leading={<ComboPicture combo={item} />}
                    title={item.combo.name}
                    subtitle={joinDetails(item.parts.map(part => part.name))}
                    badge={item.isIncomplete && <Badge label="Incomplete" color="warning" />}
                />
            )}
        />
    )
}
