import { once } from 'node:events'
import { createServer } from 'node:http'

import { createHttpApiClient } from '@ripline/services/network/httpApiClient'

const CONTEXT = { accessToken: 'token' }
const LOGIN_PAGE = '<html><body>Accept the terms of the venue Wi-Fi</body></html>'

let portal

/** Returns a client whose every request is answered by a captive portal or a proxy. */
async function createInterceptedClient(status, body) {
    portal = createServer((_request, response) => response.writeHead(status).end(body))
    await once(portal.listen(0, '127.0.0.1'), 'listening')
    return createHttpApiClient(`http://127.0.0.1:${portal.address().port}`)
}

afterEach(() => {
    portal.closeAllConnections()
    portal.close()
})

describe.each([
    ['a login page', 200, LOGIN_PAGE],
    ['an empty success', 200, ''],
    ['a 401 with a login page', 401, LOGIN_PAGE],
    ['an empty 401', 401, ''],
])('%s', (_name, status, body) => {
    it.each([
        ['refresh', apiClient => apiClient.refreshTokens('token')],
        ['push', apiClient => apiClient.pushRecords(CONTEXT, {})],
        ['pull', apiClient => apiClient.pullRecords(CONTEXT, null)],
        ['deletion', apiClient => apiClient.deleteAccount(CONTEXT)],
    ])('fails a %s as unreachable', async (_request, sendRequest) => {
        const apiClient = await createInterceptedClient(status, body)

        await expect(sendRequest(apiClient)).rejects.toMatchObject({ kind: 'unreachable' })
    })
})

it("reports the status of a proxy's error page", async () => {
    const apiClient = await createInterceptedClient(502, '<html>Bad Gateway</html>')

    await expect(apiClient.pullRecords(CONTEXT, null)).rejects.toMatchObject({ status: 502 })
})
