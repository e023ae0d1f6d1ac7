import { selectAccount } from '@ripline/store/account/accountSlice'
import { signIn, signOut, startApp, stopApp } from '@ripline/store/account/accountThunks'
import { selectCatalogParts } from '@ripline/store/catalogue/catalogueSelectors'

import { addMatch, listMatchNotes } from '../../support/matchEdits'
import { createSecondPhone, createSignedInPhone, goOffline } from '../../support/phones'
import { TEST_ACCOUNT } from '../../support/TestPhone'

const STORAGE_DELAY_MS = 100

/** Delays each later call of `target[methodName]`, as a slow native module would. */
function delayCalls(target, methodName) {
    const method = target[methodName].bind(target)
    target[methodName] = async argument => {
        await new Promise(resolve => setTimeout(resolve, STORAGE_DELAY_MS))
        return method(argument)
    }
}

function corruptEntry({ keyValueStore }, keyPart) {
    const key = [...keyValueStore.entries.keys()].find(candidate => candidate.includes(keyPart))
    keyValueStore.entries.set(key, '[{"id":')
}

beforeEach(() => jest.useFakeTimers())

describe('overlapping actions', () => {
    it.each([
        ['start', () => startApp()],
        ['sign-in', () => signIn(TEST_ACCOUNT)],
    ])('leave nothing syncing after a double %s and a sign-out', async (_name, createAction) => {
        const otherPhone = await createSignedInPhone()
        const phone = await createSecondPhone(otherPhone)
        await phone.resetStore()
        await Promise.all([phone.dispatch(createAction()), phone.dispatch(createAction())])
        await phone.dispatch(signOut())

        await addMatch(otherPhone)
        await jest.advanceTimersByTimeAsync(1_000)

        expect(listMatchNotes(phone)).toEqual([])
    })

    it('leave no socket open when the app stops during its start', async () => {
        const phone = await createSignedInPhone()
        await phone.resetStore()

        await Promise.all([phone.dispatch(startApp()), phone.dispatch(stopApp())])
        await jest.advanceTimersByTimeAsync(0)

        expect(phone.apiClient.openSocketCount).toBe(0)
    })

    it('keep a save that was in flight when the app stopped and started again', async () => {
        const phone = await createSignedInPhone()
        goOffline(phone)
        await phone.sync()
        delayCalls(phone.keyValueStore, 'setMany')
        void addMatch(phone, { notes: 'in flight' })
        void phone.dispatch(stopApp())
        void phone.dispatch(startApp())
        await jest.advanceTimersByTimeAsync(STORAGE_DELAY_MS)

        void addMatch(phone, { notes: 'later' })
        await jest.advanceTimersByTimeAsync(STORAGE_DELAY_MS)

        expect(listMatchNotes(phone).sort()).toEqual(['in flight', 'later'])
    })

    it('leave no tokens when a sign-out meets the keychain write of a refresh', async () => {
        const phone = await createSignedInPhone()
        delayCalls(phone.tokenStore, 'save')
        phone.apiClient.auth.expireAccessTokens()
        void phone.sync()
        await jest.advanceTimersByTimeAsync(0)

        void phone.dispatch(signOut())
        await jest.advanceTimersByTimeAsync(STORAGE_DELAY_MS)

        expect(phone.tokenStore.tokens).toBeNull()
    })
})

describe('a keychain that fails', () => {
    async function startWithUnreadableKeychain() {
        const phone = await createSignedInPhone()
        goOffline(phone)
        await addMatch(phone, { notes: 'pending' })
        jest.spyOn(phone.tokenStore, 'load').mockRejectedValueOnce(new Error('decryption failed'))
        await phone.restart()
        return phone
    }

    it('asks for a sign-in when it cannot be read', async () => {
        const phone = await startWithUnreadableKeychain()

        expect(phone.select(selectAccount)).toEqual({ phase: 'signedOut', reason: 'expired' })
    })

    it('keeps the pending records for that sign-in', async () => {
        const phone = await startWithUnreadableKeychain()

        await phone.dispatch(signIn(TEST_ACCOUNT))

        expect(listMatchNotes(phone)).toEqual(['pending'])
    })

    it('keeps the stored sign-in for the next start', async () => {
        const phone = await startWithUnreadableKeychain()

        await phone.restart()

        expect(listMatchNotes(phone)).toEqual(['pending'])
    })

    it('keeps the sign-in when it cannot store refreshed tokens', async () => {
        const phone = await createSignedInPhone()
        await addMatch(phone, { notes: 'uploaded' })
        phone.apiClient.auth.expireAccessTokens()
        jest.spyOn(phone.tokenStore, 'save').mockRejectedValueOnce(new Error('write failed'))
        await phone.sync()
        await phone.restart()

        await phone.sync()

        expect(listMatchNotes(await createSecondPhone(phone))).toEqual(['uploaded'])
    })

    it('revokes the refresh token that a sign-out cannot remove from it', async () => {
        const phone = await createSignedInPhone()
        jest.spyOn(phone.tokenStore, 'clear').mockRejectedValueOnce(new Error('removal failed'))

        await expect(phone.dispatch(signOut())).rejects.toThrow('removal failed')

        await expect(
            phone.apiClient.refreshTokens(phone.tokenStore.tokens.refreshToken),
        ).rejects.toMatchObject({ status: 401 })
    })
})

describe('a stored value that is not JSON', () => {
    it('is downloaded again when it belongs to the catalogue', async () => {
        const phone = await createSignedInPhone()
        await jest.advanceTimersByTimeAsync(0)
        corruptEntry(phone, 'catalogue/chunks/')

        await phone.restart()
        await jest.advanceTimersByTimeAsync(0)

        expect(phone.select(selectCatalogParts)).toEqual(phone.apiClient.catalogParts)
    })

    it('stops the start without a write when it holds records', async () => {
        const phone = await createSignedInPhone()
        await phone.stop()
        corruptEntry(phone, '/records/')
        const entriesBeforeStart = new Map(phone.keyValueStore.entries)

        await phone.restart()

        expect(phone.select(selectAccount)).toMatchObject({ failure: 'storageUnreadable' })
        expect(phone.keyValueStore.entries).toEqual(entriesBeforeStart)
    })
})
