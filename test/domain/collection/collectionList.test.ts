import { groupCollectionByType, sortCollection } from '@ripline/domain/collection/collectionList'

const buildEntry = (name, type, weightG, useCount, createdAt) => ({
    id: name,
    name,
    type,
    weightG,
    useCount,
    comboCount: 0,
    ownedPart: { createdAt },
})

const entries = [
    buildEntry('Rod', 'blade', 35.4, 2, '2026-06-01T00:00:00.000Z'),
    buildEntry('Ball', 'bit', null, 0, '2026-06-02T00:00:00.000Z'),
    buildEntry('Wing', 'blade', 38, 1, '2026-06-03T00:00:00.000Z'),
]

it.each([
    ['name', ['Ball', 'Rod', 'Wing']],
    ['newest', ['Wing', 'Ball', 'Rod']],
    ['weight', ['Wing', 'Rod', 'Ball']],
    ['use', ['Rod', 'Wing', 'Ball']],
])('sorts by %s', (sort, expectedNames) => {
    expect(sortCollection(entries, sort).map(entry => entry.name)).toEqual(expectedNames)
})

it('groups by type and omits the types without parts', () => {
    expect(groupCollectionByType(entries)).toMatchObject([
        { kind: 'header', type: 'blade', partCount: 2 },
        { key: 'Rod', isFirst: true, isLast: false },
        { key: 'Wing', isFirst: false, isLast: true },
        { kind: 'header', type: 'bit', partCount: 1 },
        { key: 'Ball', isFirst: true, isLast: true },
    ])
})
