import { selectOwnedParts } from '@ripline/store/collection/collectionSelectors'
import { deleteOwnedPart, restoreOwnedPart } from '@ripline/store/collection/deleteOwnedPart'
import { selectCombos } from '@ripline/store/combos/comboSelectors'
import { saveRecords } from '@ripline/store/userData/userDataThunks'

import { comboFactory } from '../../factories/records'
import { buildOwnedPart, createPhoneWithRecords } from '../../support/sampleCollection'

const blade = buildOwnedPart('Dran Sword')
const ball = buildOwnedPart('Ball', { quantity: 3, notes: 'Worn' })
const flat = buildOwnedPart('Flat')
const ballCombo = comboFactory.build({ partIds: [blade.id, ball.id] })
const flatCombo = comboFactory.build({ partIds: [blade.id, flat.id] })

let phone
let deletion

beforeEach(async () => {
    jest.useFakeTimers()
    phone = await createPhoneWithRecords({
        ownedParts: [blade, ball, flat],
        combos: [ballCombo, flatCombo],
    })
    deletion = await phone.dispatch(deleteOwnedPart(ball))
})

it('removes the part from the combos that use it and marks only those incomplete', () => {
    expect(phone.select(selectCombos)).toMatchObject([
        { partIds: [blade.id], isIncomplete: true },
        { partIds: [blade.id, flat.id], isIncomplete: false, synced: true },
    ])
})

it('restores the part with its quantity and notes after the deletion has synced', async () => {
    await phone.sync()

    await phone.dispatch(restoreOwnedPart(deletion))

    expect(phone.select(selectOwnedParts)[1]).toMatchObject({
        id: ball.id,
        quantity: 3,
        notes: 'Worn',
    })
})

it('restores the combos', async () => {
    await phone.dispatch(restoreOwnedPart(deletion))

    expect(phone.select(selectCombos)[0]).toMatchObject({
        partIds: [blade.id, ball.id],
        isIncomplete: false,
    })
})

it('does not restore a combo that was rebuilt in the meantime', async () => {
    const partIds = [blade.id, flat.id]
    await phone.dispatch(
        saveRecords(transaction => transaction.update('combos', ballCombo, { partIds })),
    )

    await phone.dispatch(restoreOwnedPart(deletion))

    expect(phone.select(selectCombos)[0].partIds).toEqual(partIds)
})

it('does not restore a combo that was deleted in the meantime', async () => {
    await phone.dispatch(saveRecords(transaction => transaction.remove('combos', ballCombo)))

    await phone.dispatch(restoreOwnedPart(deletion))

    expect(phone.select(selectCombos).map(combo => combo.id)).toEqual([flatCombo.id])
})
