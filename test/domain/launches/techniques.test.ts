import { sumLaunches } from '@ripline/domain/launches/launchStatistics'
import { compareTechniques, listTechniqueLabels } from '@ripline/domain/launches/techniques'

const STEADY_SPEEDS = [9000, 9010, 8990, 9000, 9000]
const ERRATIC_SPEEDS = [9000, 7000, 11000, 8000, 10000]

function buildSession(technique: string, rpmValues: number[]) {
    return { technique, totals: sumLaunches(rpmValues.map(rpm => ({ rpm }))) }
}

function findMostConsistentLabel(...sessions: ReturnType<typeof buildSession>[]) {
    return compareTechniques(sessions).find(technique => technique.isMostConsistent)?.label
}

it('groups labels regardless of case and spacing', () => {
    const sessions = [buildSession('Hard pull', [9000]), buildSession(' HARDPULL', [8000])]

    expect(compareTechniques(sessions)).toMatchObject([
        { label: 'Hard pull', statistics: { count: 2, meanRpm: 8500, bestRpm: 9000 } },
    ])
})

it('names the most consistent technique', () => {
    expect(
        findMostConsistentLabel(
            buildSession('Tilted', ERRATIC_SPEEDS),
            buildSession('Flat', STEADY_SPEEDS),
        ),
    ).toBe('Flat')
})

it('ranks neither unlabelled launches nor a technique with under five', () => {
    expect(
        findMostConsistentLabel(
            buildSession('', [9000, 9000, 9000, 9000, 9000]),
            buildSession('Weak', [5000, 5000]),
            buildSession('Tilted', ERRATIC_SPEEDS),
            buildSession('Flat', STEADY_SPEEDS),
        ),
    ).toBe('Flat')
})

it('names no technique when only one has a score', () => {
    expect(findMostConsistentLabel(buildSession('Flat', STEADY_SPEEDS))).toBeUndefined()
})

it('lists each label once', () => {
    const sessions = ['Flat', '', 'Tilted', 'FLAT'].map(technique => ({ technique }))

    expect(listTechniqueLabels(sessions)).toEqual(['Flat', 'Tilted'])
})
