import { expect, type Page } from '@playwright/test'

import { OPERATOR_TOKEN } from '../../dev/goServer'

/** An opaque landscape picture, like a product photo. */
const PHOTO_HTML = `
    <body style="margin:0;display:grid;place-items:center;height:100vh;background:#e8e2d6">
        <div style="width:240px;height:240px;border-radius:50%;box-shadow:0 8px 16px #0006;
            background:radial-gradient(#223 18%,#26d 20% 48%,#cdd 50%,#889)"></div>`

/** Draws a JPEG and uploads it as the operator does. */
export async function uploadPartPhoto(page: Page, serverUrl: string, catalogPartId: string) {
    const photoPage = await page
        .context()
        .browser()!
        .newPage({ viewport: { width: 400, height: 300 } })
    await photoPage.setContent(PHOTO_HTML)
    const buffer = await photoPage.screenshot({ type: 'jpeg' })
    await photoPage.close()
    const response = await page.request.put(`${serverUrl}/operator/parts/${catalogPartId}/image`, {
        headers: { Authorization: `Bearer ${OPERATOR_TOKEN}` },
        multipart: { image: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer } },
    })
    await expect(response).toBeOK()
}
