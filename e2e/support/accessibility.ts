import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

/** Returns one line per element with a serious or critical axe violation. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
    // Legacy mode analyses in the page itself; the default opens a second page for every run.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
        )
}

/** Retries, because an element that is still fading in has too little contrast. */
export async function expectNoAccessibilityViolations(page: Page): Promise<void> {
    await expect.poll(() => listAccessibilityViolations(page), { timeout: 20_000 }).toEqual([])
}
