import { expect, test } from '../fixtures'
import { addOpponent, getButton, pickScore, saveMatch } from '../matchEntry'
import { openFromMenu } from '../navigation'

test('a match added offline reaches the database on reconnect', async ({
    account,
    phone,
    page,
}) => {
    const pendingMark = getButton(page, /Jordan/).getByRole('img', { name: 'Waiting to sync' })
    await phone.launch(account)
    await openFromMenu(page, 'Matches')
    await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible()
    await phone.setOffline(true)

    await getButton(page, 'Log match').click()
    await addOpponent(page, 'Jordan')
    await pickScore(page, 4, 1)
    await saveMatch(page)
    await expect(pendingMark).toBeVisible()
    expect((await account.getRecords()).matches).toEqual([])

    await phone.setOffline(false)

    await expect(pendingMark).toBeHidden()
    const { matches, opponents } = await account.getRecords()
    expect(opponents).toMatchObject([{ name: 'Jordan' }])
    expect(matches).toMatchObject([
        { opponentId: opponents[0]?.id, result: 'win', myPoints: 4, theirPoints: 1 },
    ])
})
