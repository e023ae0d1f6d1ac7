import { act, fireEvent, screen } from '@testing-library/react-native'

import { selectOwnedParts } from '@ripline/store/collection/collectionSelectors'

import { catalogPartFactory, ownedPartFactory } from '../../factories/records'
import { goOffline } from '../../support/phones'
import { advanceTime, openFromMenu, press, renderApp } from '../../support/renderApp'
import { createPhoneWithRecords } from '../../support/sampleCollection'

const wing = catalogPartFactory.build({ name: 'Wing', attack: 9, weightG: 38 })
const newBall = catalogPartFactory.build({ name: 'Ball', type: 'bit', kind: 'Bit', weightG: 2.1 })
const oldBall = catalogPartFactory.build({
    name: 'Ball',
    type: 'bit',
    kind: 'Tip',
    generation: 'Metal',
    series: '4D',
    weightG: null,
    ratingBasis: 'model-labelled',
})

async function openCatalogue(recordSet) {
    const phone = await createPhoneWithRecords(recordSet, [wing, newBall, oldBall])
    await renderApp(phone)
    await openFromMenu('Catalogue')
    return phone
}

beforeEach(() => jest.useFakeTimers())

it('tells apart parts that share a name', async () => {
    await openCatalogue()

    expect(screen.getByText('Bit · Basic Line · X')).toBeOnTheScreen()
    expect(screen.getByText('Bit (Tip) · 4D · Metal')).toBeOnTheScreen()
})

it('lists the parts of a box for its product code', async () => {
    await renderApp(await createPhoneWithRecords())
    await openFromMenu('Catalogue')

    fireEvent.changeText(screen.getByRole('searchbox'), 'BX-23')

    expect(screen.getByText('3 parts')).toBeOnTheScreen()
    expect(screen.getByText('Gear Flat')).toBeOnTheScreen()
})

it('counts the results while the filter sheet is open', async () => {
    await openCatalogue()
    await press('Filters')

    await press('Bit', 'checkbox')

    expect(screen.getByRole('button', { name: 'Show 2 parts' })).toBeOnTheScreen()
})

it('removes a filter through its chip', async () => {
    await openCatalogue()
    await press('Filters')
    await press('Blade', 'checkbox')
    await press('Show 1 part')

    await press('Remove Blade')

    expect(screen.getByText('3 parts')).toBeOnTheScreen()
})

it('shows the compare limit until a part is unticked', async () => {
    await renderApp(await createPhoneWithRecords())
    await openFromMenu('Catalogue')
    for (const checkbox of screen.getAllByRole('checkbox', { name: /^Compare / }).slice(0, 4)) {
        fireEvent.press(checkbox)
    }
    expect(screen.getByText('Compare up to 3')).toBeOnTheScreen()

    await press('Remove Cobalt Dragoon')

    expect(screen.queryByText('Compare up to 3')).toBeNull()
})

it('unticks a part that the search has hidden', async () => {
    await openCatalogue()
    await press('Compare Wing', 'checkbox')
    fireEvent.changeText(screen.getByLabelText('Search by name or code'), 'ball')

    await press('Remove Wing')
    await press('Clear search')

    expect(screen.getByRole('checkbox', { name: 'Compare Wing' })).not.toBeChecked()
})

it('clears a search without results', async () => {
    await openCatalogue()
    fireEvent.changeText(screen.getByLabelText('Search by name or code'), 'unknown')

    await press('Clear filters')

    expect(screen.getByText('3 parts')).toBeOnTheScreen()
})

it.each([
    [/^Ball, Bit \(Tip\)/, 1],
    [/^Wing,/, 0],
])(
    'labels ratings as estimates only when they are not published: %s',
    async (name, expectedCount) => {
        await openCatalogue()

        await press(name)

        expect(screen.queryAllByText('Estimated ratings')).toHaveLength(expectedCount)
    },
)

it('adds the quantity that the stepper shows', async () => {
    const phone = await openCatalogue()
    await press(/^Wing,/)
    await press('Add to collection')
    await press('Increase quantity')

    await press('Add 2 parts')

    expect(phone.select(selectOwnedParts)).toMatchObject([{ catalogPartId: wing.id, quantity: 2 }])
})

it('stops the stepper where the owned quantity would pass 99', async () => {
    await openCatalogue({
        ownedParts: [ownedPartFactory.build({ catalogPartId: wing.id, quantity: 98 })],
    })
    await press(/^Wing,.*Owned ×98/)

    await press('Add to collection')

    expect(screen.getByRole('button', { name: 'Increase quantity' })).toBeDisabled()
})

it('compares a part with one picked from its detail screen', async () => {
    await openCatalogue()
    await press(/^Wing,/)
    await press('Compare with another part')

    await press('Bit · Basic Line · X')

    expect(screen.getByLabelText('Wing: Attack 9, highest')).toBeOnTheScreen()
    expect(screen.getByLabelText('Ball: Attack 5')).toBeOnTheScreen()
})

describe('without a cache or a network', () => {
    let phone

    beforeEach(async () => {
        phone = await createPhoneWithRecords({}, [])
        goOffline(phone)
        phone.apiClient.catalogParts = [wing]
        await renderApp(phone)
        await openFromMenu('Catalogue')
    })

    it('asks for a connection', () => {
        expect(screen.getByText('Catalogue needs a connection once')).toBeOnTheScreen()
    })

    it('downloads the parts on reconnect', async () => {
        act(() => phone.connectivity.setValue(true))
        await advanceTime()

        expect(screen.getByText('Wing')).toBeOnTheScreen()
    })
})
