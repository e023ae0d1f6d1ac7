import { createHttpApiClient } from '@ripline/services/network/httpApiClient'

import { FakeApiClient } from '../../dev/FakeApiClient'
import { TestServer } from '../support/TestServer'
import { describeAccountContract } from './contract/accountContract'
import { describeCatalogueContract } from './contract/catalogueContract'
import { type Backend, createContractSubject } from './contract/contractSubject'
import { describeSyncContract } from './contract/syncContract'

async function createFakeBackend(): Promise<Backend> {
    const apiClient = new FakeApiClient()
    apiClient.findRejection = ({ record }) =>
        'rpm' in record && record.rpm > 30_000 ? { field: 'rpm', message: 'out of range' } : null
    return {
        apiClient,
        readResetCode: async () => apiClient.auth.lastResetCode!,
        stop: async () => {
            apiClient.failure = 'unreachable'
        },
        dispose: async () => {},
    }
}

async function createRealBackend(): Promise<Backend> {
    const server = await TestServer.create()
    return {
        apiClient: createHttpApiClient(server.url),
        readResetCode: email => server.readResetCode(email),
        stop: () => server.stop(),
        dispose: () => server.dispose(),
    }
}

describe.each([
    ['FakeApiClient', createFakeBackend],
    ['the HTTP client with the Go server', createRealBackend],
])('%s', (_name, createBackend) => {
    const subject = createContractSubject(createBackend)

    describeAccountContract(subject)
    describeCatalogueContract(subject)
    describeSyncContract(subject)
})
