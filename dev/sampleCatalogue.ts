import { v5 as createNameBasedUuid } from 'uuid'

import type { CatalogPart, Product } from '@ripline/types/records'

import sampleParts from './sampleParts.json'

const createPartId = (name: string) => createNameBasedUuid(name, createNameBasedUuid.URL)

function createProduct(code: string, topName: string, partNames: string[]): Product {
    return {
        code,
        isRandomBooster: false,
        tops: [{ name: topName, partIds: partNames.map(createPartId) }],
    }
}

/** Completes the rows of a JSON file of parts. The ids differ from the server's. */
export function createCatalogParts(rows: { name: string }[]): CatalogPart[] {
    return rows.map(row => ({
        ...row,
        id: createPartId(row.name),
        imageUrl: '',
        retiredAt: null,
        updatedAt: '2026-01-01T00:00:00.000Z',
    })) as CatalogPart[]
}

/** An excerpt of the server's catalogue. */
export const SAMPLE_CATALOG_PARTS = createCatalogParts(sampleParts)

export const SAMPLE_PRODUCTS: Product[] = [
    createProduct('BX-01', 'Dran Sword 3-60F', ['Dran Sword', '3-60', 'Flat']),
    createProduct('BX-02', 'Hells Scythe 4-60T', ['Hells Scythe', '4-60', 'Taper']),
    createProduct('BX-03', 'Wizard Arrow 4-80B', ['Wizard Arrow', '4-80', 'Ball']),
    createProduct('BX-04', 'Knight Shield 3-80N', ['Knight Shield', '3-80', 'Needle']),
    createProduct('BX-23', 'Phoenix Wing 9-60GF', ['Phoenix Wing', '9-60', 'Gear Flat']),
    createProduct('UX-03', 'Wizard Rod 5-70DB', ['Wizard Rod', '5-70', 'Disk Ball']),
]
