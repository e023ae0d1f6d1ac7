/** Makes the development server reachable as localhost on every Android emulator and USB phone. */
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'

const { ANDROID_HOME } = process.env
const adbPath = ANDROID_HOME ? path.join(ANDROID_HOME, 'platform-tools', 'adb') : 'adb'
const { port } = new URL(JSON.parse(readFileSync('app.json', 'utf8')).apiUrl.development)

const serialNumbers = execFileSync(adbPath, ['devices'], { encoding: 'utf8' }).match(
    /^\S+(?=\tdevice\r?$)/gm,
)

// `port` is empty for an address on its scheme's default port, which is not a local server.
if (port !== '') {
    for (const serialNumber of serialNumbers ?? []) {
        execFileSync(adbPath, ['-s', serialNumber, 'reverse', `tcp:${port}`, `tcp:${port}`])
        console.log(`Port ${port} of ${serialNumber} now reaches this computer`)
    }
}
