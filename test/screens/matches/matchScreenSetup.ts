import { screen } from '@testing-library/react-native'

import { comboFactory, opponentFactory } from '../../factories/records'
import { createSignedInPhone } from '../../support/phones'
import { openFromMenu, press, renderApp } from '../../support/renderApp'

export const jordan = opponentFactory.build({ name: 'Jordan' })
export const sam = opponentFactory.build({ name: 'Sam' })
export const phoenix = comboFactory.build({ name: 'Phoenix Rush' })
export const rod = comboFactory.build({ name: 'Rod Wall' })

/** Opens Matches on an account with two opponents, two combos and `matches`. */
export async function openMatches(matches = []) {
    const phone = await createSignedInPhone()
    await phone.storeRecords({ opponents: [jordan, sam], combos: [phoenix, rod], matches })
    await renderApp(phone)
    await openFromMenu('Matches')
    return phone
}

export async function openNewMatch(matches = []) {
    const phone = await openMatches(matches)
    await press('Log match')
    return phone
}

export async function pickScore(myPoints, theirPoints) {
    await press(new RegExp(`^My score: ${myPoints}`), 'radio')
    await press(new RegExp(`^Their score: ${theirPoints}`), 'radio')
}

export const getRadio = name => screen.getByRole('radio', { name })
