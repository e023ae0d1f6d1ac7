import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const directory = mkdtempSync(path.join(tmpdir(), 'ripline-release-'))

function checkApiUrl(production) {
    writeFileSync(path.join(directory, 'app.json'), JSON.stringify({ apiUrl: { production } }))
    const scriptPath = path.resolve('scripts/checkReleaseApiUrl.mts')
    return spawnSync(path.resolve('node_modules/.bin/tsx'), [scriptPath], {
        cwd: directory,
        encoding: 'utf8',
    })
}

afterAll(() => rmSync(directory, { recursive: true }))

it('accepts an HTTPS address', () => {
    expect(checkApiUrl('https://api.ripline.test').status).toBe(0)
})

it.each(['https://api.ripline.example', 'http://api.ripline.test', 'api.ripline.test'])(
    'refuses %s',
    url => {
        expect(checkApiUrl(url)).toMatchObject({
            status: 1,
            stderr: expect.stringContaining(`must be your server's HTTPS address, got ${url}`),
        })
    },
)
