/** Decodes a file of one hexadecimal frame per line as one connection; prints each launch's rpm. */
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { LaunchDecoder } from '../src/services/sensor/LaunchDecoder'
import { FRAME_LENGTH } from '../src/services/sensor/protocol'

const MAX_QUOTED_LENGTH = 60

function parseFrames(text: string): Uint8Array[] {
    return text.split(/\r\n|\r|\n/).flatMap((line, lineIndex) => {
        // `\s` also matches a byte order mark.
        const byteGroups = line.split(/[\s:]+/).filter(group => group !== '')
        if (byteGroups.length === 0) {
            return []
        }
        if (!byteGroups.every(group => /^([0-9a-f]{2})+$/i.test(group))) {
            const quotedLine = JSON.stringify(line.slice(0, MAX_QUOTED_LENGTH))
            throw new Error(`line ${lineIndex + 1}: expected hexadecimal bytes, got ${quotedLine}`)
        }
        const frame = Buffer.from(byteGroups.join(''), 'hex')
        if (frame.length !== FRAME_LENGTH) {
            // The decoder ignores such a frame on the phone too, so the replay continues.
            console.error(
                `line ${lineIndex + 1}: ignored, expected ${FRAME_LENGTH} bytes, got ${
                    frame.length
                }`,
            )
        }
        return [frame]
    })
}

function replayFile([filePath, ...extraArguments]: string[]): void {
    if (filePath === undefined || extraArguments.length > 0) {
        throw new Error('usage: npm run sensor:replay -- FILE')
    }
    // npm runs scripts in the project root; INIT_CWD is the caller's directory.
    const text = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8')
    const decoder = new LaunchDecoder()
    for (const event of parseFrames(text).flatMap(frame => decoder.decodeFrame(frame))) {
        if (event.type === 'launch') {
            console.log(String(event.rpm))
        }
    }
}

try {
    replayFile(process.argv.slice(2))
} catch (error) {
    console.error(error instanceof Error ? error.message : error)
    process.exitCode = 1
}
