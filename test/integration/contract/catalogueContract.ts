import { max } from 'lodash'

import type { ContractSubject } from './contractSubject'

export function describeCatalogueContract(subject: ContractSubject) {
    const listParts = (updatedAfter: string | null) =>
        subject.apiClient.listCatalogParts(subject.context, updatedAfter)

    describe('catalogue', () => {
        it('lists a part with every property', async () => {
            const parts = await listParts(null)

            expect(parts.find(part => part.name === 'Low Flat' && part.generation === 'X')).toEqual(
                {
                    id: expect.any(String),
                    name: 'Low Flat',
                    type: 'bit',
                    kind: 'Bit',
                    series: 'Basic Line',
                    generation: 'X',
                    code: 'LF',
                    aliases: expect.any(Array),
                    spin: null,
                    imageUrl: '',
                    attack: expect.any(Number),
                    defense: expect.any(Number),
                    stamina: expect.any(Number),
                    weightG: expect.any(Number),
                    ratingBasis: 'published',
                    retiredAt: null,
                    updatedAt: expect.any(String),
                },
            )
        })

        it('lists nothing after the greatest updatedAt', async () => {
            const parts = await listParts(null)

            expect(await listParts(max(parts.map(part => part.updatedAt))!)).toEqual([])
        })

        it('builds a product from catalogue parts', async () => {
            const parts = await listParts(null)
            const products = await subject.apiClient.listProducts(subject.context)

            const partIds = products.find(product => product.code === 'BX-01')!.tops[0]!.partIds
            expect(partIds.map(id => parts.find(part => part.id === id)?.name)).toEqual([
                'Dran Sword',
                '3-60',
                'Flat',
            ])
        })

        it('requires a valid access token', async () => {
            await expect(
                subject.apiClient.listProducts({ accessToken: 'unknown' }),
            ).rejects.toMatchObject({ status: 401, code: 'invalid_token' })
        })
    })
}
