import { compareStrings } from '@ripline/domain/text'
import type { Launch, LaunchSession, Match, RecordMetadata } from '@ripline/types/records'

/** The id breaks ties, so that every phone shows the same order. */
export function compareOldestFirst(left: RecordMetadata, right: RecordMetadata): number {
    return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id)
}

export function compareMatchesNewestFirst(left: Match, right: Match): number {
    return compareStrings(right.date, left.date) || compareOldestFirst(right, left)
}

export function compareSessionsNewestFirst(left: LaunchSession, right: LaunchSession): number {
    return compareStrings(right.startedAt, left.startedAt) || compareOldestFirst(right, left)
}

export function compareLaunchesOldestFirst(left: Launch, right: Launch): number {
    return compareStrings(left.recordedAt, right.recordedAt) || compareOldestFirst(left, right)
}
