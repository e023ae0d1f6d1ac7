import { act, fireEvent, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { DOUBLE_TAP_INTERVAL_MS } from '@ripline/hooks/useSingleSubmit'
import { selectMatches } from '@ripline/store/matches/matchSelectors'
import { selectOpponents } from '@ripline/store/opponents/opponentSelectors'

import { matchFactory } from '../../factories/records'
import { editMatch } from '../../support/matchEdits'
import { confirmDialog, advanceTime, press, typeText } from '../../support/renderApp'
import { getRadio, jordan, openMatches, openNewMatch, phoenix, pickScore } from './matchScreenSetup'

jest.useFakeTimers()

async function enterWinAgainstJordan() {
    await press('Jordan', 'radio')
    await pickScore(4, 1)
}

describe('a new match', () => {
    it('saves every field', async () => {
        const phone = await openNewMatch()
        await typeText('Event', 'Winter Open')
        await press('Phoenix Rush', 'radio')
        await typeText("Opponent's combo", 'Shark Edge 3-60LF')
        await typeText('Notes', 'Early contact')
        await enterWinAgainstJordan()

        await press('Save match')

        expect(phone.select(selectMatches)).toMatchObject([
            {
                eventName: 'Winter Open',
                opponentId: jordan.id,
                myComboId: phoenix.id,
                opponentComboText: 'Shark Edge 3-60LF',
                result: 'win',
                myPoints: 4,
                theirPoints: 1,
                notes: 'Early contact',
            },
        ])
        expect(screen.getByText('Phoenix Rush vs Shark Edge 3-60LF')).toBeOnTheScreen()
    })

    it('shows what is missing until it is supplied', async () => {
        await openNewMatch()

        await press('Save match')
        expect(screen.getByText('Choose an opponent')).toBeOnTheScreen()
        await press('Jordan', 'radio')

        expect(screen.queryByText('Choose an opponent')).toBeNull()
        expect(screen.getByText('Pick the points or the result')).toBeOnTheScreen()
    })

    it('points out a result that contradicts the score, and saves it', async () => {
        const phone = await openNewMatch()
        await press('Loss', 'radio')
        await enterWinAgainstJordan()

        expect(screen.getByText(/4–1 would be a win/)).toBeOnTheScreen()
        await press('Save match')

        expect(phone.select(selectMatches)).toMatchObject([{ result: 'loss', myPoints: 4 }])
    })

    it('creates a typed opponent only with the match', async () => {
        const phone = await openNewMatch()
        await press('Add an opponent')
        await typeText('Search or add a name', 'Noor')
        await press('Add “Noor”')
        await pickScore(4, 1)
        expect(phone.select(selectOpponents)).toHaveLength(2)

        await press('Save match')

        expect(phone.select(selectOpponents).map(({ name }) => name)).toEqual([
            'Jordan',
            'Sam',
            'Noor',
        ])
    })

    it('does not offer to add a name that exists in another case', async () => {
        await openNewMatch()
        await press('Find an opponent')

        await typeText('Search or add a name', ' jordan ')

        expect(screen.queryByText(/^Add “/)).toBeNull()
        expect(screen.getByRole('button', { name: /Jordan/ })).toBeOnTheScreen()
    })

    it('shows the analysis of the chosen opponent on request', async () => {
        const phone = await openNewMatch()
        await act(() =>
            phone.storeRecords({ opponents: [{ ...jordan, analysis: 'Launches soft' }] }),
        )
        await press('Jordan', 'radio')

        await press('Your notes')

        expect(screen.getByText('Launches soft')).toBeOnTheScreen()
    })

    it('suggests what the opponent played before', async () => {
        await openNewMatch([
            matchFactory.build({ opponentId: jordan.id, opponentComboText: 'Wolf 9-60' }),
        ])
        await press('Jordan', 'radio')

        await press('Use Wolf 9-60')

        expect(screen.getByLabelText("Opponent's combo")).toHaveDisplayValue('Wolf 9-60')
    })

    it('keeps the form when the save fails', async () => {
        const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
        const phone = await openNewMatch()
        await enterWinAgainstJordan()
        phone.keyValueStore.isWriteFailing = true

        await press('Save match')

        expect(screen.getByText(/^Could not save/)).toBeOnTheScreen()
        expect(getRadio('My score: 4 points')).toBeChecked()
        warn.mockRestore()
    })
})

describe('Save and next', () => {
    it('keeps the event and the combo, and clears the rest', async () => {
        await openNewMatch()
        await typeText('Event', 'Winter Open')
        await press('Phoenix Rush', 'radio')
        await typeText('Notes', 'Early contact')
        await enterWinAgainstJordan()

        await press('Save and next')

        expect(screen.getByLabelText('Event')).toHaveDisplayValue('Winter Open')
        expect(getRadio('Phoenix Rush')).toBeChecked()
        expect(getRadio('Jordan')).not.toBeChecked()
        expect(getRadio('My score: 0 points')).toBeChecked()
        expect(screen.getByLabelText('Notes')).toHaveDisplayValue('')
    })

    it('saves the next match as another record', async () => {
        const phone = await openNewMatch()
        await enterWinAgainstJordan()
        await press('Save and next')
        await advanceTime(DOUBLE_TAP_INTERVAL_MS)

        await press('Sam', 'radio')
        await pickScore(2, 4)
        await press('Save match')

        expect(phone.select(selectMatches)).toMatchObject([{ result: 'loss' }, { result: 'win' }])
    })

    it('ignores the second tap of a double tap', async () => {
        const phone = await openNewMatch()
        await enterWinAgainstJordan()

        await press('Save and next')
        await press('Save and next')

        expect(phone.select(selectMatches)).toHaveLength(1)
        expect(screen.queryByText('Choose an opponent')).toBeNull()
    })

    it('closes the untouched next match without a question or a draft', async () => {
        await openNewMatch()
        await enterWinAgainstJordan()
        await press('Save and next')

        await press('Close')

        expect(screen.getByRole('heading', { name: 'Matches' })).toBeOnTheScreen()
        expect(screen.queryByText('Resume match')).toBeNull()
    })
})

describe('a saved match', () => {
    const match = matchFactory.build({ opponentId: jordan.id, myPoints: 4, theirPoints: 2 })

    async function openSavedMatch() {
        const phone = await openMatches([match])
        await press(/Jordan/)
        return phone
    }

    it('follows a corrected score with its result', async () => {
        const phone = await openSavedMatch()

        await pickScore(2, 4)
        await press('Save match')

        expect(phone.select(selectMatches)).toMatchObject([{ id: match.id, result: 'loss' }])
    })

    it('moves to the picked date', async () => {
        const phone = await openMatches([match])
        phone.DatePicker = props => <View testID="datePicker" {...props} />
        await press(/Jordan/)

        await press(/^Date:/)
        fireEvent(screen.getByTestId('datePicker'), 'dateChange', new Date(2026, 4, 3, 23, 30))
        await press('Done')
        await press('Save match')

        expect(phone.select(selectMatches)).toMatchObject([{ date: '2026-05-03' }])
    })

    it('keeps typed notes when the record changes underneath', async () => {
        const phone = await openSavedMatch()
        await typeText('Notes', 'Typed here')

        await act(() => editMatch(phone, match, { notes: 'From elsewhere' }))

        expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed here')
    })

    it('keeps a score that changed underneath when it saves the notes', async () => {
        const phone = await openSavedMatch()
        await typeText('Notes', 'Typed here')
        await act(() => editMatch(phone, match, { theirPoints: 3 }))

        await press('Save match')

        expect(phone.select(selectMatches)).toMatchObject([{ notes: 'Typed here', theirPoints: 3 }])
    })

    it('shows a score that changes underneath', async () => {
        const phone = await openSavedMatch()

        await act(() => editMatch(phone, match, { theirPoints: 3 }))

        expect(getRadio('Their score: 3 points')).toBeChecked()
    })

    it('closes without a question after a change underneath', async () => {
        const phone = await openSavedMatch()
        await act(() => editMatch(phone, match, { theirPoints: 3 }))

        await press('Close')

        expect(screen.getByRole('heading', { name: 'Matches' })).toBeOnTheScreen()
    })

    it('is not written when nothing was edited', async () => {
        const phone = await openSavedMatch()

        await press('Save match')

        expect(phone.select(selectMatches)).toMatchObject([{ updatedAt: match.updatedAt }])
    })

    it('asks before it discards an edit', async () => {
        await openSavedMatch()
        await typeText('Notes', 'Typed here')

        await press('Close')

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
    })

    it('is deleted after a confirmation', async () => {
        await openSavedMatch()

        await press('Delete match')
        await confirmDialog('Delete')

        expect(screen.getByText('No matches yet')).toBeOnTheScreen()
    })
})
