import { SAMPLE_CATALOG_PARTS, SAMPLE_PRODUCTS } from '../../dev/sampleCatalogue'
import { FakeApiClient } from '../../dev/FakeApiClient'
import { ownedPartFactory } from '../factories/records'
import { createSignedInPhone } from './phones'

export const findSamplePart = name => SAMPLE_CATALOG_PARTS.find(part => part.name === name)

export const buildOwnedPart = (name, fields = {}) =>
    ownedPartFactory.build({ catalogPartId: findSamplePart(name).id, ...fields })

const buildTop = (name, partNames) => ({
    name,
    partIds: partNames.map(partName => findSamplePart(partName).id),
})

/** The sample products, a Random Booster, and a set whose tops share a ratchet. */
export const TEST_PRODUCTS = [
    ...SAMPLE_PRODUCTS,
    {
        code: 'BX-14',
        isRandomBooster: true,
        tops: [
            buildTop('Dran Sword 3-80B (Random Booster Vol. 1)', ['Dran Sword', '3-80', 'Ball']),
            buildTop('Hells Scythe 4-80LF (Random Booster Vol. 1)', [
                'Hells Scythe',
                '4-80',
                'Low Flat',
            ]),
        ],
    },
    {
        code: 'G0001',
        isRandomBooster: false,
        tops: [
            buildTop('Helm Knight 4-60N (Dual Pack)', ['Knight Shield', '4-60', 'Needle']),
            buildTop('Arrow Wizard 4-60T (Dual Pack)', ['Wizard Arrow', '4-60', 'Taper']),
        ],
    },
]

/** Returns a signed-in phone that has cached the catalogue. It requires fake timers. */
export async function createPhoneWithRecords(recordSet = {}, catalogParts = SAMPLE_CATALOG_PARTS) {
    const apiClient = new FakeApiClient()
    apiClient.catalogParts = catalogParts
    apiClient.products = TEST_PRODUCTS
    const phone = await createSignedInPhone(apiClient)
    await jest.advanceTimersByTimeAsync(0)
    await phone.storeRecords(recordSet)
    return phone
}
