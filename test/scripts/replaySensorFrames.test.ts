import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { buildLaunchFrames } from '../factories/sensorFrames'

const directory = mkdtempSync(path.join(tmpdir(), 'ripline-replay-'))
const hexLines = [
    ...buildLaunchFrames({ rpms: [7000, 8200] }),
    ...buildLaunchFrames({ rpms: [7000, 8200, 9001] }),
].map(frame => Buffer.from(frame).toString('hex'))

function replayText(text) {
    const filePath = path.join(directory, 'frames.txt')
    writeFileSync(filePath, text)
    const scriptArguments = ['--import', 'tsx', 'scripts/replaySensorFrames.mts', filePath]
    return spawnSync(process.execPath, scriptArguments, { encoding: 'utf8' })
}

function separateBytes(separator) {
    return hexLines.map(line => line.match(/../g).join(separator)).join('\n')
}

afterAll(() => rmSync(directory, { recursive: true }))

it.each([
    ['plain lines', hexLines.join('\n')],
    ['a byte order mark, CRLF and blank lines', `\uFEFF${hexLines.join('\r\n \r\n')}\r\n`],
    ['spaces between bytes', separateBytes(' ')],
    ['upper case with colons', separateBytes(':').toUpperCase()],
])('prints one rpm per launch for %s', (_, text) => {
    expect(replayText(text)).toMatchObject({ status: 0, stdout: '8200\n9001\n', stderr: '' })
})

it('names the line that is not hexadecimal and prints no launch', () => {
    expect(replayText([...hexLines, '', 'a0zz'].join('\n'))).toMatchObject({
        status: 1,
        stdout: '',
        stderr: 'line 28: expected hexadecimal bytes, got "a0zz"\n',
    })
})

it('warns about a frame of another length and continues', () => {
    expect(replayText(['a1000000', ...hexLines].join('\n'))).toMatchObject({
        status: 0,
        stdout: '8200\n9001\n',
        stderr: 'line 1: ignored, expected 17 bytes, got 4\n',
    })
})
