import { act, fireEvent, screen } from '@testing-library/react-native'

import { selectOwnedParts } from '@ripline/store/collection/collectionSelectors'
import { saveRecords } from '@ripline/store/userData/userDataThunks'

import { comboFactory, matchFactory, ownedPartFactory } from '../../factories/records'
import { advanceTime, openFromMenu, press, renderApp } from '../../support/renderApp'
import { buildOwnedPart, createPhoneWithRecords } from '../../support/sampleCollection'

const ball = buildOwnedPart('Ball')

async function openScreen(recordSet, buttonName) {
    const phone = await createPhoneWithRecords(recordSet)
    await renderApp(phone)
    await openFromMenu('Collection')
    await press(buttonName)
    return phone
}

async function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text)
    await advanceTime()
}

beforeEach(() => jest.useFakeTimers())

describe('an owned part', () => {
    it('saves its quantity, measured weight and notes', async () => {
        const phone = await openScreen({ ownedParts: [ball] }, /^Ball/)
        await press('Increase quantity')
        await typeText('Measured weight (optional)', ' 2,15 g')
        await typeText('Notes', ' Worn tip ')

        await press('Save')

        expect(phone.select(selectOwnedParts)).toMatchObject([
            { quantity: 2, customWeightG: 2.15, notes: 'Worn tip' },
        ])
    })

    it('refuses notes above 500 characters', async () => {
        await openScreen({ ownedParts: [ball] }, /^Ball/)
        await typeText('Notes', 'a'.repeat(501))

        await press('Save')

        expect(screen.getByText('Use at most 500 characters (1 too many)')).toBeOnTheScreen()
    })

    it('adds up its record across its combos', async () => {
        const combos = comboFactory.buildList(2, { partIds: [ball.id] })
        const matches = [
            ...matchFactory.buildList(3, { myComboId: combos[0].id, result: 'win' }),
            ...matchFactory.buildList(2, { myComboId: combos[1].id, result: 'loss' }),
            matchFactory.build({ result: 'loss' }),
        ]

        await openScreen({ ownedParts: [ball], combos, matches }, /^Ball/)

        expect(screen.getByLabelText('Record: 3–2')).toBeOnTheScreen()
        expect(screen.getByLabelText('Win rate: 60%')).toBeOnTheScreen()
    })

    it('asks before it discards an edit', async () => {
        await openScreen({ ownedParts: [ball] }, /^Ball/)
        await press('Increase quantity')

        await press('Back')

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
    })

    it('keeps typed notes after a visit to its catalogue entry', async () => {
        await openScreen({ ownedParts: [ball] }, /^Ball/)
        await typeText('Notes', 'Typed here')
        await press('Ball, open in the Catalogue')

        await press('Edit')

        expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed here')
    })

    it('is deleted by a tap', async () => {
        await openScreen({ ownedParts: [ball] }, /^Ball/)

        await press('Delete from collection')

        expect(screen.getByText('No parts yet')).toBeOnTheScreen()
    })

    it('keeps both the typed notes and a quantity that changes while it is open', async () => {
        const phone = await openScreen({ ownedParts: [ball] }, /^Ball/)
        await typeText('Notes', 'Typed here')
        await act(() =>
            phone.dispatch(
                saveRecords(transaction => transaction.update('ownedParts', ball, { quantity: 4 })),
            ),
        )

        await press('Save')

        expect(phone.select(selectOwnedParts)).toMatchObject([{ quantity: 4, notes: 'Typed here' }])
    })

    it('is added back with the typed notes when it is deleted while it is open', async () => {
        const phone = await openScreen({ ownedParts: [ball] }, /^Ball/)
        await typeText('Notes', 'Typed here')
        await act(() =>
            phone.dispatch(saveRecords(transaction => transaction.remove('ownedParts', ball))),
        )

        await press('Save')

        expect(phone.select(selectOwnedParts)).toMatchObject([{ id: ball.id, notes: 'Typed here' }])
    })
})

describe('a custom part', () => {
    it('is added with its cleaned name, type, series and weight', async () => {
        const phone = await openScreen({}, 'Add custom part')
        await typeText('Name', '  Proto   Bit ')
        await press('Bit', 'radio')
        await typeText('Series (optional)', 'Printed')
        await typeText('Weight (optional)', '2,5')

        await press('Add to collection')

        expect(phone.select(selectOwnedParts)).toMatchObject([
            {
                customName: 'Proto Bit',
                customType: 'bit',
                customSeries: 'Printed',
                customWeightG: 2.5,
            },
        ])
    })

    it('is added once after a double tap', async () => {
        const phone = await openScreen({}, 'Add custom part')
        await typeText('Name', 'Proto')
        const addButton = screen.getByRole('button', { name: 'Add to collection' })

        fireEvent.press(addButton)
        fireEvent.press(addButton)
        await advanceTime()

        expect(phone.select(selectOwnedParts)).toHaveLength(1)
    })

    it('requires a name', async () => {
        await openScreen({}, 'Add custom part')

        await press('Add to collection')

        expect(screen.getByText('Enter the part’s name')).toBeOnTheScreen()
    })

    it('can be renamed and given another type later', async () => {
        const phone = await openScreen(
            { ownedParts: [ownedPartFactory.build({ customName: 'Proto' })] },
            /^Proto/,
        )
        await typeText('Name', 'Final')
        await press('Ratchet', 'radio')

        await press('Save')

        expect(phone.select(selectOwnedParts)).toMatchObject([
            { customName: 'Final', customType: 'ratchet' },
        ])
    })

    it('has a locked type while a combo uses it', async () => {
        const ownedPart = ownedPartFactory.build({ customName: 'Proto' })

        await openScreen(
            { ownedParts: [ownedPart], combos: [comboFactory.build({ partIds: [ownedPart.id] })] },
            /^Proto/,
        )

        expect(
            screen.getByText('The type is locked while a combo uses this part.'),
        ).toBeOnTheScreen()
        expect(screen.queryByRole('radio', { name: 'Ratchet' })).toBeNull()
    })
})
