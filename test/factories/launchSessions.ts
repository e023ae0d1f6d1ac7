import type { LaunchSession } from '@ripline/types/records'

import { launchFactory, sessionFactory } from './records'

interface SessionOptions extends Partial<LaunchSession> {
    intervalMs?: number
}

/** Builds a session with one launch per value. By default it starts an hour ago. */
export function buildSessionRecords(
    rpmValues: number[],
    { intervalMs = 30_000, ...fields }: SessionOptions = {},
) {
    const startTime = fields.startedAt ? Date.parse(fields.startedAt) : Date.now() - 3_600_000
    const getTimestamp = (index: number) => new Date(startTime + index * intervalMs).toISOString()
    const session = sessionFactory.build({
        ...fields,
        startedAt: getTimestamp(0),
        endedAt: getTimestamp(rpmValues.length - 1),
    })
    const launches = rpmValues.map((rpm, index) =>
        launchFactory.build({ sessionId: session.id, rpm, recordedAt: getTimestamp(index) }),
    )
    return { sessions: [session], launches }
}
