import { screen } from '@testing-library/react-native'

import { selectUnfinishedMatch } from '@ripline/store/matches/matchEditorSelectors'

import { confirmDialog, openFromMenu, press, renderApp, typeText } from '../../support/renderApp'
import { getRadio, openNewMatch, pickScore } from './matchScreenSetup'

jest.useFakeTimers()

let phone

beforeEach(async () => {
    phone = await openNewMatch()
    await press('Jordan', 'radio')
})

async function restartApp() {
    screen.unmount()
    await renderApp(phone)
}

it('resumes from Matches at the next battle after a restart', async () => {
    await press('Score battle by battle')
    await press('Burst finish for Jordan')
    await restartApp()

    await openFromMenu('Matches')
    await press(/Resume match/)

    expect(screen.getByRole('heading', { name: 'Battle 2' })).toBeOnTheScreen()
    expect(screen.getByLabelText('Jordan: 2')).toBeOnTheScreen()
})

it('is offered by Log match with its typed notes after a restart', async () => {
    await typeText('Notes', 'Half a sent')
    await restartApp()

    await press('Log match')
    await press('Resume match')

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a sent')
})

it('can be discarded for a new match', async () => {
    await restartApp()

    await press('Log match')
    await confirmDialog('Discard and start new')

    expect(getRadio('Jordan')).not.toBeChecked()
    expect(phone.select(selectUnfinishedMatch)).toBeNull()
})

it('is kept when the player leaves to finish later', async () => {
    await press('Close')
    await press('Finish later')

    expect(screen.getByText('Resume match')).toBeOnTheScreen()
})

it('is removed when the player leaves and discards it', async () => {
    await press('Close')
    await confirmDialog('Discard')

    expect(screen.getByText('No matches yet')).toBeOnTheScreen()
    expect(phone.select(selectUnfinishedMatch)).toBeNull()
})

it('is no longer offered once it is saved', async () => {
    await pickScore(4, 0)

    await press('Save match')
    await restartApp()

    expect(phone.select(selectUnfinishedMatch)).toBeNull()
})
