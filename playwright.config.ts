import { defineConfig } from '@playwright/test'

import { findChromium } from './e2e/support/findChromium'

export default defineConfig({
    globalSetup: './e2e/support/globalSetup.ts',
    outputDir: '.output/e2e/results',
    forbidOnly: Boolean(process.env.CI),
    workers: '50%',
    reporter: 'list',
    // Generous, because a first page load evaluates the whole development bundle.
    timeout: 300_000,
    expect: { timeout: 30_000 },
    use: {
        launchOptions: { executablePath: findChromium() },
        viewport: { width: 390, height: 844 },
        colorScheme: 'dark',
        locale: 'en-GB',
        // The preview's page is served by Playwright, so Chromium asks before it calls loopback.
        permissions: ['local-network-access'],
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testMatch: '*.{spec,test}.ts' },
        // Visits every state that has a screenshot, and runs axe on it without saving an image.
        { name: 'accessibility', testDir: 'e2e/screenshots', testMatch: '*.screenshots.ts' },
        {
            name: 'screenshots',
            testDir: 'e2e/screenshots',
            testMatch: '*.screenshots.ts',
            use: { deviceScaleFactor: 2 },
        },
    ],
})
