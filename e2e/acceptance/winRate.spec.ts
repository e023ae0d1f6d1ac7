import { comboFactory, opponentFactory, ownedPartFactory } from '../../test/factories/records'
import { expect, test } from '../fixtures'
import { getButton, getRadio, pickScore, saveMatch } from '../matchEntry'
import { openFromMenu } from '../navigation'

const TWO_WINS_ONE_LOSS_ONE_DRAW = [
    [4, 1],
    [4, 3],
    [2, 4],
    [3, 3],
] as const

test('two wins, a loss and a draw give a combo a win rate of 67%', async ({
    account,
    phone,
    page,
}) => {
    const ownedParts = [ownedPartFactory.build(), ownedPartFactory.build({ customType: 'bit' })]
    await account.seedRecords({
        ownedParts,
        combos: [comboFactory.build({ name: 'Combo A', partIds: ownedParts.map(({ id }) => id) })],
        opponents: [opponentFactory.build({ name: 'Jordan' })],
    })
    await phone.launch(account)
    await openFromMenu(page, 'Matches')

    for (const [myPoints, theirPoints] of TWO_WINS_ONE_LOSS_ONE_DRAW) {
        await getButton(page, 'Log match').click()
        await getRadio(page, 'Jordan').click()
        await getRadio(page, 'Combo A').click()
        await pickScore(page, myPoints, theirPoints)
        await saveMatch(page)
    }

    await openFromMenu(page, 'Combos')
    const comboCard = getButton(page, /^Combo A/)
    await expect(comboCard).toContainText('67%')
    await expect(comboCard).toContainText('2–1–1')
})
