import orderBy from 'lodash/orderBy'
import uniq from 'lodash/uniq'
import uniqBy from 'lodash/uniqBy'

import { getLabelKey } from '@ripline/domain/text'

import {
    addLaunchTotals,
    calculateLaunchStatistics,
    type LaunchStatistics,
    type LaunchTotals,
} from './launchStatistics'

export interface TechniqueComparison {
    /** Empty for the launches without a technique. */
    label: string
    statistics: LaunchStatistics
    isMostConsistent: boolean
}

/** Lists each technique once, in the spelling and order of its first occurrence. */
export function listTechniqueLabels(sessions: readonly { technique: string }[]): string[] {
    return uniqBy(uniq(sessions.map(session => session.technique)), getLabelKey).filter(Boolean)
}

/** Unlike `consistency` it is not rounded, so it separates techniques with equal scores. */
function getVariation({ consistency, standardDeviation, meanRpm }: LaunchStatistics): number {
    return consistency === null ? Infinity : Number(standardDeviation) / Number(meanRpm)
}

/**
 * Groups sessions by technique, the most consistent first and the unlabelled ones last. One is
 * named the most consistent only when at least two have a consistency score.
 */
export function compareTechniques(
    sessions: readonly { technique: string; totals: LaunchTotals }[],
): TechniqueComparison[] {
    const groupsByKey = new Map<string, { label: string; totalsList: LaunchTotals[] }>()
    for (const { technique, totals } of sessions) {
        const key = getLabelKey(technique)
        const group = groupsByKey.get(key) ?? { label: technique, totalsList: [] }
        group.totalsList.push(totals)
        groupsByKey.set(key, group)
    }
    const techniques = orderBy(
        Array.from(groupsByKey.values(), ({ label, totalsList }) => ({
            label,
            statistics: calculateLaunchStatistics(addLaunchTotals(totalsList)),
        })),
        [
            ({ label }) => label === '',
            ({ statistics }) => getVariation(statistics),
            ({ statistics }) => -statistics.count,
        ],
    )
    const scoredCount = techniques.filter(
        ({ label, statistics }) => label !== '' && statistics.consistency !== null,
    ).length
    return techniques.map((technique, index) => ({
        ...technique,
        isMostConsistent: index === 0 && scoredCount >= 2,
    }))
}
