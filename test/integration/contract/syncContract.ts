import { EventEmitter, once } from 'node:events'

import type { RecordSet } from '@ripline/types/api'

import { pushAllRecords } from '../../../dev/demo/seedDemoAccount'
import {
    battleFactory,
    comboFactory,
    launchFactory,
    matchFactory,
    opponentFactory,
    ownedPartFactory,
    sessionFactory,
} from '../../factories/records'
import { type ContractSubject, SIGN_UP_REQUEST } from './contractSubject'

const addMillisecond = (timestamp: string) => new Date(Date.parse(timestamp) + 1).toISOString()

export function describeSyncContract(subject: ContractSubject) {
    const pushRecords = (recordSet: RecordSet) =>
        subject.apiClient.pushRecords(subject.context, recordSet)
    const pullRecords = (cursor: string | null = null) =>
        subject.apiClient.pullRecords(subject.context, cursor)

    describe('sync', () => {
        it('gives a new account its profile', async () => {
            expect(await pullRecords()).toMatchObject({
                profile: {
                    id: subject.tokens.userId,
                    email: 'kai@ripline.test',
                    displayName: 'Kai',
                },
                hasMore: false,
            })
        })

        it('returns every type of record as it was pushed', async () => {
            const recordSet = {
                ownedParts: [ownedPartFactory.build({ customWeightG: 35.45 })],
                combos: [comboFactory.build({ name: 'ドランソード' })],
                sessions: [sessionFactory.build()],
                launches: [launchFactory.build()],
                opponents: [opponentFactory.build()],
                matches: [
                    matchFactory.build({ targetPoints: 4, battles: battleFactory.buildList(2) }),
                ],
            }
            await pushRecords(recordSet)

            expect(await pullRecords()).toEqual(expect.objectContaining(recordSet))
        })

        it('replaces a record with a later version', async () => {
            const opponent = opponentFactory.build()
            const edited = {
                ...opponent,
                name: 'Mika',
                updatedAt: addMillisecond(opponent.updatedAt),
            }
            await pushRecords({ opponents: [opponent] })
            await pushRecords({ opponents: [edited] })

            expect((await pullRecords()).opponents).toEqual([edited])
        })

        it('accepts and ignores a version that is not later', async () => {
            const opponent = opponentFactory.build()
            await pushRecords({ opponents: [opponent] })

            const result = await pushRecords({ opponents: [{ ...opponent, name: 'Mika' }] })

            expect(result.acceptedIds).toEqual([opponent.id])
            expect((await pullRecords()).opponents).toEqual([opponent])
        })

        it('changes only the display name of the profile', async () => {
            const profile = (await pullRecords()).profile!
            const updatedAt = addMillisecond(profile.updatedAt)
            await pushRecords({
                profile: { ...profile, displayName: 'Ray', email: 'ray@ripline.test', updatedAt },
            })

            expect((await pullRecords()).profile).toEqual({
                ...profile,
                displayName: 'Ray',
                updatedAt,
            })
        })

        it('rejects an invalid record and commits the rest', async () => {
            const validLaunch = launchFactory.build()
            const invalidLaunch = launchFactory.build({ rpm: 45_000 })

            const result = await pushRecords({ launches: [invalidLaunch, validLaunch] })

            expect(result.rejected).toMatchObject([{ id: invalidLaunch.id, field: 'rpm' }])
            expect((await pullRecords()).launches).toEqual([validLaunch])
        })

        it('accepts the tombstone of an invalid record', async () => {
            const launch = launchFactory.build({
                rpm: 45_000,
                deletedAt: '2026-06-02T10:00:00.000Z',
            })

            expect((await pushRecords({ launches: [launch] })).acceptedIds).toEqual([launch.id])
        })

        it('refuses a batch of 501 records', async () => {
            await expect(
                pushRecords({ launches: launchFactory.buildList(501) }),
            ).rejects.toMatchObject({ status: 413, code: 'payload_too_large' })
        })

        it('returns only the changes after a cursor', async () => {
            const [earlierOpponent, laterOpponent] = opponentFactory.buildList(2)
            await pushRecords({ opponents: [earlierOpponent!] })
            const { cursor } = await pullRecords()
            await pushRecords({ opponents: [laterOpponent!] })

            expect((await pullRecords(cursor)).opponents).toEqual([laterOpponent])
        })

        it('pages through a large history without a gap or a repeat', async () => {
            const launches = launchFactory.buildList(6000)
            await pushAllRecords(subject.apiClient, subject.context, { launches })

            const pages = [await pullRecords()]
            while (pages.at(-1)!.hasMore) {
                pages.push(await pullRecords(pages.at(-1)!.cursor))
            }

            expect(pages.length).toBeGreaterThan(1)
            expect(pages.flatMap(page => page.launches ?? [])).toEqual(launches)
        })

        it('reports one epoch in both directions', async () => {
            expect((await pushRecords({})).epoch).toBe((await pullRecords()).epoch)
        })

        it('hides records from another account', async () => {
            await pushRecords({ opponents: [opponentFactory.build()] })
            const { accessToken } = await subject.apiClient.signUp({
                ...SIGN_UP_REQUEST,
                email: 'mika@ripline.test',
            })

            const page = await subject.apiClient.pullRecords({ accessToken }, null)

            expect(page.opponents ?? []).toEqual([])
        })

        it('reports an aborted request as cancelled', async () => {
            const context = { ...subject.context, signal: AbortSignal.abort() }

            await expect(subject.apiClient.pullRecords(context, null)).rejects.toMatchObject({
                kind: 'cancelled',
            })
        })
    })

    describe('sync events', () => {
        /** Returns a function that waits for a number of events; closing counts as one. */
        function openSocket(accessToken: string) {
            const emitter = new EventEmitter()
            const eventTypes: string[] = []
            const recordEvent = (type: string) => {
                eventTypes.push(type)
                emitter.emit('event')
            }
            subject.apiClient.openSyncEvents(accessToken, {
                onEvent: event => recordEvent(event.type),
                onClose: () => recordEvent('closed'),
            })
            return async function readEventTypes(eventCount: number) {
                while (eventTypes.length < eventCount) {
                    await once(emitter, 'event')
                }
                return eventTypes
            }
        }

        it('reports a push that changes a record', async () => {
            const readEventTypes = openSocket(subject.tokens.accessToken)
            await readEventTypes(1)
            await pushRecords({ opponents: [opponentFactory.build()] })

            expect(await readEventTypes(2)).toEqual(['ready', 'changed'])
        })

        it('closes the socket of an unknown token', async () => {
            expect(await openSocket('unknown')(1)).toEqual(['closed'])
        })

        it('closes the socket when the account is deleted', async () => {
            const readEventTypes = openSocket(subject.tokens.accessToken)
            await readEventTypes(1)
            await subject.apiClient.deleteAccount(subject.context)

            expect(await readEventTypes(2)).toEqual(['ready', 'closed'])
        })
    })
}
