import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios'

import type { ApiClient, ErrorBody, RequestContext, SyncEventHandlers } from '@ripline/types/api'

import { ApiError } from './ApiError'

const REQUEST_TIMEOUT_MS = 15_000

/**
 * Returns true for the server's own errors and for a proxy's overload or failure. Any other
 * response, such as the 401 of a captive portal, says nothing about the request.
 */
function isServerRefusal({ status, data }: AxiosResponse<ErrorBody | undefined>): boolean {
    return data?.code !== undefined || status === 429 || status >= 500
}

function convertAxiosError({ code, response }: AxiosError<ErrorBody | undefined>): ApiError {
    if (response && isServerRefusal(response)) {
        return new ApiError('response', {
            status: response.status,
            code: response.data?.code,
            field: response.data?.field,
            message: response.data?.message,
            retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
        })
    }
    if (code === 'ERR_CANCELED') {
        return new ApiError('cancelled')
    }
    return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'unreachable')
}

function openSocket(url: string, accessToken: string, handlers: SyncEventHandlers): () => void {
    const socket = new WebSocket(url)
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }))
    socket.onmessage = message => handlers.onEvent(JSON.parse(message.data))
    socket.onclose = () => handlers.onClose()
    return () => {
        socket.onmessage = null
        socket.onclose = null
        socket.close()
    }
}

export function createHttpApiClient(baseUrl: string): ApiClient {
    const http = axios.create({
        baseURL: baseUrl,
        timeout: REQUEST_TIMEOUT_MS,
        // A body that is not JSON, such as the page of a captive portal, fails the request.
        responseType: 'json',
        transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    })

    async function sendRequest<Body>(
        config: AxiosRequestConfig,
        context?: RequestContext,
    ): Promise<Body> {
        try {
            const response = await http.request<Body>({
                ...config,
                headers: context && { Authorization: `Bearer ${context.accessToken}` },
                signal: context?.signal,
            })
            // Every 200 of the server has a body, and axios does not parse an empty one.
            if (response.status === 200 && !response.data) {
                throw new ApiError('unreachable')
            }
            return response.data
        } catch (error) {
            throw axios.isAxiosError(error) ? convertAxiosError(error) : error
        }
    }

    const postJson = <Body>(url: string, data: object) =>
        sendRequest<Body>({ method: 'POST', url, data })

    return {
        signUp: request => postJson('/auth/signup', request),
        signIn: request => postJson('/auth/signin', request),
        refreshTokens: refreshToken => postJson('/auth/refresh', { refreshToken }),
        signOut: refreshToken => postJson('/auth/signout', { refreshToken }),
        requestPasswordReset: email => postJson('/auth/reset', { email }),
        confirmPasswordReset: confirmation => postJson('/auth/reset/confirm', confirmation),
        deleteAccount: context => sendRequest({ method: 'DELETE', url: '/account' }, context),
        listCatalogParts: (context, updatedAfter) =>
            sendRequest({ url: '/catalogue', params: { updatedAfter } }, context),
        listProducts: context => sendRequest({ url: '/catalogue/products' }, context),
        pushRecords: (context, recordSet) =>
            sendRequest(
                {
                    method: 'PUT',
                    url: '/sync',
                    data: recordSet,
                    validateStatus: status => status === 200 || status === 422,
                },
                context,
            ),
        pullRecords: (context, cursor) =>
            sendRequest({ url: '/sync', params: { since: cursor } }, context),
        openSyncEvents: (accessToken, handlers) =>
            openSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/events`, accessToken, handlers),
    }
}
