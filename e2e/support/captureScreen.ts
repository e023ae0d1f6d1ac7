import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import type { Page } from '@playwright/test'

import { OUTPUT_DIRECTORY } from '../../dev/paths'

const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots')
const MAX_SCREENSHOT_ATTEMPTS = 4
const LARGE_VIEWPORT = { width: 390, height: 844 }
const SMALL_VIEWPORT = { width: 320, height: 568 }

/** Each step changes either the scheme or the size. */
const VARIANTS = [
    { colorScheme: 'dark', viewport: LARGE_VIEWPORT },
    { colorScheme: 'light', viewport: LARGE_VIEWPORT },
    { colorScheme: 'light', viewport: SMALL_VIEWPORT },
    { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
] as const

/** Repeats until two frames are equal. The attempts are limited for screens that never rest. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
    await page.evaluate(() => document.fonts.ready)
    let image = await page.screenshot()
    for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt++) {
        await page.waitForTimeout(150)
        const previousImage = image
        image = await page.screenshot()
        if (image.equals(previousImage)) {
            break
        }
    }
    return image
}

/** Saves the variants side by side, for review at a glance. */
async function saveContactSheet(page: Page, images: Buffer[], filePath: string): Promise<void> {
    const sheetPage = await page
        .context()
        .browser()!
        .newPage({ viewport: { width: 1500, height: 876 }, deviceScaleFactor: 1 })
    const imageTags = VARIANTS.map(
        ({ viewport }, index) =>
            `<img width="${viewport.width}" src="data:image/png;base64,${images[index]!.toString(
                'base64',
            )}">`,
    )
    await sheetPage.setContent(
        `<body style="display:flex;align-items:start;gap:16px;margin:16px;background:#777">${imageTags.join(
            '',
        )}`,
    )
    await sheetPage.screenshot({ path: filePath })
    await sheetPage.close()
}

/** Saves the current screen in both schemes and sizes. */
export async function captureScreen(page: Page, feature: string, name: string): Promise<void> {
    const featureDirectory = path.join(SCREENSHOT_DIRECTORY, feature)
    await mkdir(path.join(featureDirectory, name), { recursive: true })
    const images: Buffer[] = []
    for (const { colorScheme, viewport } of VARIANTS) {
        await page.emulateMedia({ colorScheme })
        await page.setViewportSize(viewport)
        const image = await takeStableScreenshot(page)
        images.push(image)
        await writeFile(
            path.join(featureDirectory, name, `${colorScheme}-${viewport.width}.png`),
            image,
        )
    }
    await page.setViewportSize(LARGE_VIEWPORT)
    await saveContactSheet(page, images, path.join(featureDirectory, `${name}.png`))
}
