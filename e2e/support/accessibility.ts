import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

/** Returns one line per element with a serious or critical axe violation. */
async function listAccessibilityViolations(page: Page): Promise<string[]> {
    // Legacy mode analyses in the page itself; the default opens a second page for every run.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
        )
}

/** Checks both colour schemes. It retries, because an element that fades in lacks contrast. */
export async function expectNoAccessibilityViolations(page: Page, stateName: string) {
    for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme })
        const message = `axe violations in ${stateName} (${colorScheme})`
        await expect.poll(() => listAccessibilityViolations(page), { message }).toEqual([])
    }
}
