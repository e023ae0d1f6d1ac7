import { existsSync } from 'node:fs'
import path from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']

/** Returns `RIPLINE_CHROMIUM`, or else the first Chromium on `PATH`. */
export function findChromium(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter)
    const executablePath =
        process.env.RIPLINE_CHROMIUM ??
        EXECUTABLE_NAMES.flatMap(name =>
            directories.map(directory => path.join(directory, name)),
        ).find(existsSync)
    if (!executablePath) {
        throw new Error(
            `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. ` +
                'Install Chromium, or set RIPLINE_CHROMIUM to its executable.',
        )
    }
    return executablePath
}
