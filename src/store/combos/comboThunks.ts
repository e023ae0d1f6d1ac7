import type { ComboFormValues } from '@ripline/domain/combos/comboForm'
import { cleanMultilineText, cleanSingleLineText } from '@ripline/domain/text'
import { selectSessions } from '@ripline/store/launches/launchSelectors'
import { selectMatchesByComboId } from '@ripline/store/matches/matchSelectors'
import { saveRecords } from '@ripline/store/userData/userDataThunks'
import type { Combo } from '@ripline/types/records'

/** Saves validated `values` to the combo with `comboId`, restoring it if deleted, or to a new one. */
export const saveCombo = (values: ComboFormValues, comboId?: string) =>
    saveRecords(transaction =>
        transaction.create(
            'combos',
            {
                name: cleanSingleLineText(values.name),
                partIds: values.partIds,
                isFavorite: values.isFavorite,
                isIncomplete: false,
                notes: cleanMultilineText(values.notes),
            },
            comboId,
        ),
    )

export const setComboFavorite = (combo: Combo, isFavorite: boolean) =>
    saveRecords(transaction => transaction.update('combos', combo, { isFavorite }))

/** Battles keep the id, which still tells the combos of a 3-on-3 match apart. */
export const deleteCombo = (combo: Combo) =>
    saveRecords((transaction, state) => {
        // First, so that an interrupted save of many references never leaves the combo without them.
        transaction.remove('combos', combo)
        for (const match of selectMatchesByComboId(state)[combo.id] ?? []) {
            transaction.clearReference('matches', match, { myComboId: null, isComboDeleted: true })
        }
        for (const session of selectSessions(state).filter(({ comboId }) => comboId === combo.id)) {
            transaction.clearReference('sessions', session, { comboId: null, isComboDeleted: true })
        }
    })
