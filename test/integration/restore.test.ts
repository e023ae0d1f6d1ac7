import path from 'node:path'

import { createHttpApiClient } from '@ripline/services/network/httpApiClient'

import { addMatch, editMatch, listMatchNotes, removeMatch } from '../support/matchEdits'
import { TestPhone } from '../support/TestPhone'
import { TestServer } from '../support/TestServer'

let server, phone, secondPhone

beforeEach(async () => {
    server = await TestServer.create()
    phone = new TestPhone(createHttpApiClient(server.url))
    secondPhone = new TestPhone(createHttpApiClient(server.url))
    // Only the test starts a sync.
    phone.connectivity.setValue(false)
    secondPhone.connectivity.setValue(false)
    await phone.signUp()
})

afterEach(async () => {
    await Promise.all([phone.stop(), secondPhone.stop()])
    await server.dispose()
})

/** Backs the server up, syncs what `makeChanges` does, and restores the backup. */
async function loseChangesOnServer(makeChanges) {
    const backupPath = path.join(server.dataDirectory, 'backup.db')
    await phone.sync()
    server.runCommand('backup', backupPath)
    await makeChanges()
    await phone.sync()
    await server.stop()
    server.runCommand('restore', backupPath)
    await server.start()
}

async function syncAndListServerNotes() {
    await phone.sync()
    await secondPhone.signIn()
    return listMatchNotes(secondPhone)
}

it('uploads again a match that a restore removed', async () => {
    await loseChangesOnServer(() => addMatch(phone, { notes: 'after the backup' }))

    expect(await syncAndListServerNotes()).toEqual(['after the backup'])
})

it('uploads again an edit that a restore undid', async () => {
    const match = await addMatch(phone, { notes: 'original' })

    await loseChangesOnServer(() => editMatch(phone, match, { notes: 'edited' }))

    expect(await syncAndListServerNotes()).toEqual(['edited'])
})

it('deletes again a match that a restore brought back', async () => {
    const match = await addMatch(phone)

    await loseChangesOnServer(() => removeMatch(phone, match))

    expect(await syncAndListServerNotes()).toEqual([])
})
