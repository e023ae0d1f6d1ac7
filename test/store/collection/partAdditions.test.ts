import { searchProducts } from '@ripline/domain/catalogue/productSearch'
import { getOwnedPartFormValues } from '@ripline/domain/collection/ownedPartForm'
import { formatWeight } from '@ripline/domain/format'
import { selectProductSearchIndex } from '@ripline/store/catalogue/catalogueSelectors'
import { addCatalogPart } from '@ripline/store/collection/addCatalogPart'
import { addProduct } from '@ripline/store/collection/addProduct'
import {
    selectCollectionParts,
    selectOwnedParts,
} from '@ripline/store/collection/collectionSelectors'
import { addOnePart, undoPartAddition } from '@ripline/store/collection/partAdditions'
import { updateOwnedPart } from '@ripline/store/collection/saveOwnedPart'
import { selectAssembledCombos, selectCombos } from '@ripline/store/combos/comboSelectors'

import { comboFactory, ownedPartFactory } from '../../factories/records'
import { createSecondPhone, goOffline } from '../../support/phones'
import {
    buildOwnedPart,
    createPhoneWithRecords,
    findSamplePart,
} from '../../support/sampleCollection'

const ballId = findSamplePart('Ball').id

const getQuantities = phone =>
    Object.fromEntries(
        phone.select(selectCollectionParts).map(part => [part.name, part.ownedPart.quantity]),
    )

function addProductByCode(phone, code, shouldCreateCombos) {
    const [result] = searchProducts(phone.select(selectProductSearchIndex), code)
    return phone.dispatch(addProduct(result.possibleContents[0], shouldCreateCombos))
}

const editPart = (phone, ownedPart, changes) =>
    phone.dispatch(updateOwnedPart(ownedPart, { ...getOwnedPartFormValues(ownedPart), ...changes }))

beforeEach(() => jest.useFakeTimers())

describe('a catalogue part', () => {
    it.each([
        [2, 3, 5],
        [98, 3, 99],
    ])(
        'owned %i times and added %i times has the quantity %i',
        async (quantity, addedQuantity, expectedQuantity) => {
            const phone = await createPhoneWithRecords({
                ownedParts: [buildOwnedPart('Ball', { quantity })],
            })

            await phone.dispatch(addCatalogPart(ballId, addedQuantity))

            expect(phone.select(selectOwnedParts)).toMatchObject([{ quantity: expectedQuantity }])
        },
    )

    it('reports that nothing was added at the maximum quantity', async () => {
        const phone = await createPhoneWithRecords({
            ownedParts: [buildOwnedPart('Ball', { quantity: 99 })],
        })

        expect(await phone.dispatch(addOnePart(ballId))).toBeNull()
    })

    it('keeps its earlier quantity after an undone addition', async () => {
        const phone = await createPhoneWithRecords({
            ownedParts: [buildOwnedPart('Ball', { quantity: 2 })],
        })
        const { id } = await phone.dispatch(addOnePart(ballId))

        await phone.dispatch(undoPartAddition(id))

        expect(getQuantities(phone)).toEqual({ Ball: 2 })
    })

    it('keeps both entries when two offline phones add it with different notes', async () => {
        const firstPhone = await createPhoneWithRecords()
        const secondPhone = await createSecondPhone(firstPhone)
        for (const [phone, notes] of [
            [firstPhone, 'Red'],
            [secondPhone, 'Blue'],
        ]) {
            goOffline(phone)
            await editPart(phone, await phone.dispatch(addCatalogPart(ballId)), { notes })
        }

        for (const phone of [firstPhone, secondPhone, firstPhone]) {
            phone.connectivity.setValue(true)
            await phone.sync()
        }

        for (const phone of [firstPhone, secondPhone]) {
            expect(
                phone
                    .select(selectOwnedParts)
                    .map(part => part.notes)
                    .sort(),
            ).toEqual(['Blue', 'Red'])
        }
    })
})

describe('a product', () => {
    it('adds a part twice when two of its tops hold it', async () => {
        const phone = await createPhoneWithRecords()

        await addProductByCode(phone, 'G0001', false)

        expect(getQuantities(phone)).toEqual({
            'Knight Shield': 1,
            '4-60': 2,
            Needle: 1,
            'Wizard Arrow': 1,
            Taper: 1,
        })
    })

    it('adds a combo for each top, named from its parts', async () => {
        const phone = await createPhoneWithRecords()

        await addProductByCode(phone, 'G0001', true)

        expect(phone.select(selectAssembledCombos)).toMatchObject([
            { combo: { name: 'Knight Shield 4-60N' }, isIncomplete: false, parts: { length: 3 } },
            { combo: { name: 'Wizard Arrow 4-60T' }, isIncomplete: false, parts: { length: 3 } },
        ])
    })

    it('does not repeat a combo when it is bought again', async () => {
        const phone = await createPhoneWithRecords()

        await addProductByCode(phone, 'BX-23', true)
        await addProductByCode(phone, 'BX-23', true)

        expect(phone.select(selectCombos)).toHaveLength(1)
    })
})

describe('an edit', () => {
    it('totals the measured weights 34.9, 6.2 and 2.1 as "43.2 g"', async () => {
        const ownedParts = ['Dran Sword', '9-60', 'Ball'].map(name => buildOwnedPart(name))
        const combo = comboFactory.build({ partIds: ownedParts.map(part => part.id) })
        const phone = await createPhoneWithRecords({ ownedParts, combos: [combo] })

        await editPart(phone, ownedParts[0], { weight: '34,9' })

        expect(formatWeight(phone.select(selectAssembledCombos)[0].totalWeightG)).toBe('43.2 g')
    })

    it('keeps the type of a custom part that a combo uses', async () => {
        const ownedPart = ownedPartFactory.build({ customType: 'blade' })
        const combo = comboFactory.build({ partIds: [ownedPart.id] })
        const phone = await createPhoneWithRecords({ ownedParts: [ownedPart], combos: [combo] })

        const savedPart = await editPart(phone, ownedPart, { name: 'Renamed', type: 'bit' })

        expect(savedPart).toMatchObject({ customName: 'Renamed', customType: 'blade' })
    })
})
