import { screen } from '@testing-library/react-native'

import { selectMatches } from '@ripline/store/matches/matchSelectors'

import { press, typeText } from '../../support/renderApp'
import { openNewMatch, phoenix, rod } from './matchScreenSetup'

jest.useFakeTimers()

let phone

beforeEach(async () => {
    phone = await openNewMatch()
    await press('Jordan', 'radio')
    await press('Phoenix Rush', 'radio')
    await press('Score battle by battle')
})

async function winFiveToNil() {
    await press('Xtreme finish for me')
    await press('Over finish for me')
}

it('ends a first to 4 at 5–0 and offers no further battle', async () => {
    await winFiveToNil()

    expect(screen.getByText('You won 5–0')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /finish for/ })).toBeNull()
})

it('reopens a decided match at 3–0 on Undo', async () => {
    await winFiveToNil()

    await press('Undo')

    expect(screen.getByLabelText('Me: 3')).toBeOnTheScreen()
    expect(screen.getByLabelText('Jordan: 0')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Spin finish for me' })).toBeOnTheScreen()
})

it('continues a decided match when the target is raised', async () => {
    await winFiveToNil()

    await press('First to 4')
    await press('First to 7', 'radio')

    expect(screen.getByRole('heading', { name: 'Battle 3' })).toBeOnTheScreen()
})

it('gives one haptic tick per battle', async () => {
    await winFiveToNil()

    expect(phone.hapticTickCount).toBe(2)
})

it('keeps the screen awake only while battles are scored', async () => {
    expect(phone.isScreenKeptAwake).toBe(true)

    await press('Finish match')

    expect(phone.isScreenKeptAwake).toBe(false)
})

it('fills in the score and the result of the match', async () => {
    await winFiveToNil()

    await press('Finish match')
    await press('Save match')

    expect(phone.select(selectMatches)).toMatchObject([
        { result: 'win', myPoints: 5, theirPoints: 0, targetPoints: 4, myComboId: phoenix.id },
    ])
})

it('points out edited points that differ from the battles', async () => {
    await winFiveToNil()
    await press('Finish match')

    await press('Their score: 1 point', 'radio')

    expect(screen.getByText('The battles add up to 5–0.')).toBeOnTheScreen()
})

it("clears the opponent's combo with Not known", async () => {
    await press(/^Their combo:/)
    await typeText('Type a blade or the whole combo', 'Shark Edge')
    await press('Use “Shark Edge”')

    await press(/^Their combo:/)
    await press(/Not known/)

    expect(screen.queryByText('Shark Edge')).toBeNull()
})

it("credits each battle of a 3-on-3 to that battle's combos", async () => {
    await press(/^Their combo:/)
    await typeText('Type a blade or the whole combo', 'Shark Edge')
    await press('Use “Shark Edge”')
    await press('Xtreme finish for me')
    await press(/^My combo:/)
    await press(/Rod Wall/, 'radio')
    await press(/^Their combo:/)
    await typeText('Type a blade or the whole combo', 'Silver Wolf')
    await press('Use “Silver Wolf”')
    await press('Spin finish for me')

    await press('Finish match')
    await press('Save match')

    expect(screen.getByText('2 combos · 2 battles')).toBeOnTheScreen()
    expect(phone.select(selectMatches)[0].battles).toMatchObject([
        { myComboId: phoenix.id, opponentComboText: 'Shark Edge' },
        { myComboId: rod.id, opponentComboText: 'Silver Wolf' },
    ])
})
