import type { ConsoleMessage, Page } from '@playwright/test'

import { fulfillPreviewRequest, PREVIEW_ORIGIN } from './previewFiles'

const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/

/** Serves the preview to a page, and records its errors and its requests to other hosts. */
export class PageMonitor {
    private readonly problems: string[] = []
    private readonly expectedPatterns: RegExp[] = []
    private readonly serverHost: string

    constructor(private readonly page: Page, serverUrl: string) {
        this.serverHost = new URL(serverUrl).host
    }

    async start(): Promise<void> {
        this.page.on('console', message => this.recordConsoleMessage(message))
        this.page.on('pageerror', error => this.problems.push(`Uncaught ${error.stack ?? error}`))
        this.page.on('websocket', socket => {
            if (new URL(socket.url()).host !== this.serverHost) {
                this.problems.push(`WebSocket to another host: ${socket.url()}`)
            }
        })
        await this.page.context().route(
            url => url.host !== this.serverHost,
            route => {
                const url = route.request().url()
                if (new URL(url).origin === PREVIEW_ORIGIN) {
                    return fulfillPreviewRequest(route)
                }
                this.problems.push(`Request to another host: ${url}`)
                return route.abort()
            },
        )
    }

    allowProblem(pattern: RegExp): void {
        this.expectedPatterns.push(pattern)
    }

    listProblems(): string[] {
        return [...new Set(this.problems)].filter(
            problem => !this.expectedPatterns.some(pattern => pattern.test(problem)),
        )
    }

    private recordConsoleMessage(message: ConsoleMessage): void {
        const text = message.text()
        // Chromium logs every refused or offline request. Only a 500 is never the test's doing.
        const isProvoked =
            FAILED_REQUEST_PATTERN.test(text) &&
            `${message.location().url} ${text}`.includes(this.serverHost) &&
            !text.includes('status of 500')
        if (message.type() === 'error' && !isProvoked) {
            this.problems.push(`Console error: ${text}`)
        }
    }
}
