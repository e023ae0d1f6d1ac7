import { createMatchDraft } from '@ripline/domain/matches/matchDraft'
import { selectAccount } from '@ripline/store/account/accountSlice'
import { deleteAccount, signIn, signOut, signUp } from '@ripline/store/account/accountThunks'
import { selectUnfinishedMatch } from '@ripline/store/matches/matchEditorSelectors'
import { storeUnfinishedMatch } from '@ripline/store/matches/matchThunks'
import { selectPendingCount } from '@ripline/store/sync/syncSelectors'
import { selectProfile } from '@ripline/store/userData/userDataSelectors'

import { addMatch, listMatchNotes } from '../../support/matchEdits'
import {
    createPhone,
    createSecondPhone,
    createSignedInPhone,
    goOffline,
} from '../../support/phones'
import { TEST_ACCOUNT } from '../../support/TestPhone'

const OTHER_ACCOUNT = { ...TEST_ACCOUNT, email: 'noor@example.com', displayName: 'Noor' }

const getPhase = phone => phone.select(selectAccount).phase

const listUserKeys = phone =>
    [...phone.keyValueStore.entries.keys()].filter(key => key.startsWith('user/'))

beforeEach(() => jest.useFakeTimers())

describe('start', () => {
    it('opens a stored sign-in without a network', async () => {
        const phone = await createSignedInPhone()
        await addMatch(phone, { notes: 'stored' })
        goOffline(phone)

        await phone.restart()

        expect(listMatchNotes(phone)).toEqual(['stored'])
    })

    it('pulls everything when the keychain survived a reinstall', async () => {
        const phone = await createSignedInPhone()
        await addMatch(phone, { notes: 'on the server' })
        await phone.sync()
        await phone.stop()
        phone.keyValueStore.entries.clear()

        await phone.restart()
        await phone.sync()

        expect(listMatchNotes(phone)).toEqual(['on the server'])
    })
})

it('signs in to the same account when the e-mail differs in case and spaces', async () => {
    const { apiClient } = await createSignedInPhone()
    const phone = createPhone(apiClient)

    await phone.signIn({ ...TEST_ACCOUNT, email: ' Mika@Example.com ' })

    expect(phone.select(selectProfile)).toMatchObject({ displayName: 'Mika' })
})

describe('token refresh', () => {
    it('refreshes once when five requests receive 401 together', async () => {
        const phone = await createSignedInPhone()
        const { apiClient } = phone
        goOffline(phone)
        apiClient.auth.expireAccessTokens()

        await phone.dispatch((_dispatch, _getState, { account }) =>
            Promise.all(
                Array.from({ length: 5 }, () =>
                    account.authorizer.send(context => apiClient.listProducts(context)),
                ),
            ),
        )

        expect(apiClient.requestedRoutes.filter(route => route === 'refreshTokens')).toHaveLength(1)
    })

    it.each(['timeout', 'timeoutAfterCommit'])('stays signed in after a %s', async failure => {
        const phone = await createSignedInPhone()
        await addMatch(phone)
        phone.apiClient.auth.expireAccessTokens()
        phone.apiClient.failNextRequest('refreshTokens', failure)

        await phone.sync()
        await phone.sync()

        expect([getPhase(phone), phone.select(selectPendingCount)]).toEqual(['signedIn', 0])
    })
})

describe('a refused refresh token with six queued matches', () => {
    async function expireSignIn() {
        const phone = await createSignedInPhone()
        for (let index = 0; index < 6; index++) {
            await addMatch(phone)
        }
        phone.apiClient.auth.expireAccessTokens()
        phone.apiClient.auth.revokeRefreshTokens()
        await jest.advanceTimersByTimeAsync(500)
        return phone
    }

    it('returns to Welcome', async () => {
        const phone = await expireSignIn()

        expect(phone.select(selectAccount)).toEqual({ phase: 'signedOut', reason: 'expired' })
    })

    it('shows none of them to another user', async () => {
        const phone = await expireSignIn()

        await phone.dispatch(signUp(OTHER_ACCOUNT))
        await phone.sync()

        expect(listMatchNotes(phone)).toEqual([])
    })

    it("uploads them at their owner's next sign-in", async () => {
        const phone = await expireSignIn()
        await phone.dispatch(signUp(OTHER_ACCOUNT))
        await phone.dispatch(signOut())

        await phone.dispatch(signIn(TEST_ACCOUNT))
        await phone.sync()

        expect(listMatchNotes(await createSecondPhone(phone))).toHaveLength(6)
    })
})

describe('sign-out', () => {
    it('clears the tokens and the synced data', async () => {
        const phone = await createSignedInPhone()
        await addMatch(phone)
        await phone.sync()

        await phone.dispatch(signOut())

        expect([phone.tokenStore.tokens, listUserKeys(phone)]).toEqual([null, []])
    })

    it('keeps pending records for the next sign-in', async () => {
        const phone = await createSignedInPhone()
        phone.apiClient.failure = 'unreachable'
        await addMatch(phone, { notes: 'pending' })
        await phone.dispatch(signOut())
        phone.apiClient.failure = null

        await phone.dispatch(signIn(TEST_ACCOUNT))

        expect(listMatchNotes(phone)).toEqual(['pending'])
    })

    it('keeps an unfinished match for the next sign-in', async () => {
        const phone = await createSignedInPhone()
        const draft = createMatchDraft({ date: '2027-01-09' })
        await phone.dispatch(storeUnfinishedMatch(draft))
        await phone.dispatch(signOut())

        await phone.dispatch(signIn(TEST_ACCOUNT))

        expect(phone.select(selectUnfinishedMatch)).toEqual(draft)
    })

    it('shows the next user nothing of a pull that was in flight', async () => {
        const otherPhone = await createSignedInPhone()
        const phone = await createSecondPhone(otherPhone)
        goOffline(phone)
        await addMatch(otherPhone)
        await otherPhone.sync()
        const resumePull = phone.apiClient.pauseRoute('pullRecords')
        const syncRun = phone.sync()

        await phone.dispatch(signOut())
        await phone.dispatch(signUp(OTHER_ACCOUNT))
        resumePull()
        await syncRun

        expect(listMatchNotes(phone)).toEqual([])
    })

    it("does not let a late refresh replace the next user's tokens", async () => {
        const phone = await createSignedInPhone()
        phone.apiClient.auth.expireAccessTokens()
        const resumeRefresh = phone.apiClient.pauseRoute('refreshTokens')
        const syncRun = phone.sync()
        await jest.advanceTimersByTimeAsync(0)
        phone.apiClient.failNextRequest('signOut', 'unreachable')

        await phone.dispatch(signOut())
        await phone.dispatch(signUp(OTHER_ACCOUNT))
        resumeRefresh()
        await syncRun

        expect(phone.tokenStore.tokens.userId).toBe(phone.select(selectAccount).userId)
    })
})

describe('account deletion', () => {
    it('clears the local data, pending records included', async () => {
        const phone = await createSignedInPhone()
        await addMatch(phone)

        await phone.dispatch(deleteAccount())

        expect([getPhase(phone), listUserKeys(phone)]).toEqual(['signedOut', []])
    })

    it('keeps the account open when the server is unreachable', async () => {
        const phone = await createSignedInPhone()
        phone.apiClient.failure = 'unreachable'

        await expect(phone.dispatch(deleteAccount())).rejects.toMatchObject({ kind: 'unreachable' })

        expect(getPhase(phone)).toBe('signedIn')
    })

    describe('whose response was lost', () => {
        async function loseDeletionResponse() {
            const phone = await createSignedInPhone()
            phone.apiClient.failNextRequest('deleteAccount', 'timeoutAfterCommit')
            await expect(phone.dispatch(deleteAccount())).rejects.toMatchObject({ kind: 'timeout' })
            return phone
        }

        it('clears the local data when a retry finds the account gone', async () => {
            const phone = await loseDeletionResponse()

            await phone.dispatch(deleteAccount())
            await jest.advanceTimersByTimeAsync(0)

            expect([getPhase(phone), listUserKeys(phone)]).toEqual(['signedOut', []])
        })

        it('clears the local data at a start on the next day', async () => {
            const phone = await loseDeletionResponse()
            jest.setSystemTime(Date.now() + 86_400_000)

            await phone.restart()
            await jest.advanceTimersByTimeAsync(0)

            expect([getPhase(phone), listUserKeys(phone)]).toEqual(['signedOut', []])
        })
    })
})
