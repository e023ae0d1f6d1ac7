import {
    selectCatalogParts,
    selectCatalogueRefreshStatus,
} from '@ripline/store/catalogue/catalogueSelectors'
import { refreshCatalogue } from '@ripline/store/catalogue/catalogueThunks'

import { FakeApiClient } from '../../../dev/FakeApiClient'
import { catalogPartFactory } from '../../factories/records'
import { createSignedInPhone, goOffline } from '../../support/phones'

async function createPhoneWithCatalogue(catalogParts) {
    const apiClient = new FakeApiClient()
    apiClient.catalogParts = catalogParts
    const phone = await createSignedInPhone(apiClient)
    await jest.advanceTimersByTimeAsync(0)
    return phone
}

beforeEach(() => jest.useFakeTimers())

it('opens the cached catalogue without a network', async () => {
    const phone = await createPhoneWithCatalogue(catalogPartFactory.buildList(1_301))
    goOffline(phone)

    await phone.restart()

    expect(phone.select(selectCatalogParts)).toHaveLength(1_301)
})

it('asks only for the parts that changed after the newest cached one', async () => {
    const phone = await createPhoneWithCatalogue([
        catalogPartFactory.build({ updatedAt: '2026-03-01T00:00:00.000Z' }),
        catalogPartFactory.build({ updatedAt: '2026-02-01T00:00:00.000Z' }),
    ])
    const listCatalogParts = jest.spyOn(phone.apiClient, 'listCatalogParts')

    await phone.dispatch(refreshCatalogue())

    expect(listCatalogParts).toHaveBeenCalledWith(expect.anything(), '2026-03-01T00:00:00.000Z')
})

it('replaces an edited part and keeps the others', async () => {
    const [editedPart, otherPart] = catalogPartFactory.buildList(2, { attack: 5 })
    const phone = await createPhoneWithCatalogue([editedPart, otherPart])
    const newVersion = { ...editedPart, attack: 9, updatedAt: '2026-05-01T00:00:00.000Z' }
    phone.apiClient.catalogParts = [newVersion, otherPart]

    await phone.dispatch(refreshCatalogue())

    expect(phone.select(selectCatalogParts)).toEqual([newVersion, otherPart])
})

it('downloads the photos of new parts', async () => {
    const phone = await createPhoneWithCatalogue([
        catalogPartFactory.build({ imageUrl: 'https://ripline.test/images/a.png' }),
        catalogPartFactory.build({ imageUrl: '' }),
    ])

    expect(phone.prefetchedUrls).toEqual(['https://ripline.test/images/a.png'])
})

it('reports a refresh that found no connection', async () => {
    const phone = await createPhoneWithCatalogue([])
    phone.apiClient.failure = 'unreachable'

    await phone.dispatch(refreshCatalogue())

    expect(phone.select(selectCatalogueRefreshStatus)).toBe('connectionFailed')
})
