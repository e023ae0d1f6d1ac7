import uniq from 'lodash/uniq'

import { LIMITS } from '@ripline/domain/limits.generated'
import { cleanMultilineText, validateTextLength } from '@ripline/domain/text'

export function validateAnalysis(typedAnalysis: string): string | undefined {
    return validateTextLength(cleanMultilineText(typedAnalysis), LIMITS.Opponent.analysis.maxLength)
}

/** Joins distinct notes as paragraphs. It never truncates, so the result may exceed the limit. */
export function joinAnalyses(analyses: readonly string[]): string {
    return uniq(analyses.filter(Boolean)).join('\n\n')
}
