/** Fails unless app.json names a real HTTPS server. Gradle and Xcode run it in a release build. */
import { readFileSync } from 'node:fs'

function isReleaseApiUrl(value: string): boolean {
    if (!URL.canParse(value)) {
        return false
    }
    const { protocol, hostname } = new URL(value)
    return protocol === 'https:' && !hostname.endsWith('.example')
}

const productionUrl: string = JSON.parse(readFileSync('app.json', 'utf8')).apiUrl.production

if (!isReleaseApiUrl(productionUrl)) {
    // Xcode lists a line that starts with "error:" in its issue navigator.
    console.error(
        `error: apiUrl.production in app.json must be your server's HTTPS address, got ${productionUrl}`,
    )
    process.exitCode = 1
}
