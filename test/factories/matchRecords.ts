import type { Match } from '@ripline/types/records'

import { matchFactory } from './records'

const RESULTS = { W: 'win', L: 'loss', D: 'draw' } as const

/** Builds one match per letter of `results`, such as "WWLD", oldest first. */
export function buildMatches(results: string, fields: Partial<Match> = {}): Match[] {
    return [...results].map(letter =>
        matchFactory.build({ ...fields, result: RESULTS[letter as keyof typeof RESULTS] }),
    )
}
