import type { Locator } from '@playwright/test'

const SWIPE_DISTANCE = 140

/** Drags a list row to the left, which reveals its delete button. */
export async function swipeLeft(row: Locator): Promise<void> {
    await row.hover()
    const { x, y, width, height } = (await row.boundingBox())!
    const { mouse } = row.page()
    await mouse.down()
    await mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 10 })
    await mouse.up()
}
