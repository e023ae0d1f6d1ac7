import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import path from 'node:path'

import type { Route } from '@playwright/test'

import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from '../../dev/paths'

/** Nothing listens here. Playwright answers from disk, so the app starts offline as on a phone. */
export const PREVIEW_ORIGIN = 'http://ripline.localhost'
/** A page of the app's origin, from which its storage is prepared before it starts. */
export const BLANK_PAGE_URL = `${PREVIEW_ORIGIN}/blank`

const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'e2e', 'preview.js')

/** Bundles the preview in development mode, in which React reports its warnings. */
export function buildPreview(): void {
    mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true })
    const options = '--config dev/metro.config.js --platform web --dev --minify false'.split(' ')
    execFileSync('npx', ['metro', 'build', 'dev/index.tsx', ...options, '--out', BUNDLE_PATH], {
        cwd: PROJECT_DIRECTORY,
        stdio: ['ignore', 'ignore', 'inherit'],
    })
}

/** Answers the URLs that Metro serves under `npm run dev`. */
export function fulfillPreviewRequest(route: Route): Promise<void> {
    const url = new URL(route.request().url())
    if (url.href === BLANK_PAGE_URL) {
        return route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' })
    }
    if (url.pathname === '/dev/index.bundle') {
        return route.fulfill({ path: BUNDLE_PATH })
    }
    const filePath = url.pathname === '/' ? 'dev/index.html' : url.pathname.replace('/assets/', '')
    return route.fulfill({ path: path.join(PROJECT_DIRECTORY, decodeURIComponent(filePath)) })
}
