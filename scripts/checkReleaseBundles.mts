/** Builds both phone bundles as a release build does, and fails if one includes dev/ or test/. */
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = '.output/bundles'
const EXCLUDED_DIRECTORIES = ['dev', 'test']
const HERMESC_PATH_BY_HOST: Partial<Record<string, string>> = {
    darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
    linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
    win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
}

function buildBundle(platform: string, bundlePath: string): void {
    const options = [
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    ]
    execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...options], {
        stdio: ['ignore', 'ignore', 'inherit'],
    })
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
    const hermescPath = HERMESC_PATH_BY_HOST[process.platform]
    if (!hermescPath) {
        throw new Error(`hermes-compiler has no binary for platform ${process.platform}`)
    }
    execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
        stdio: 'inherit',
    })
}

function listExcludedSources(sourceMapPath: string): string[] {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    return sources
        .map(source => path.relative('.', source))
        .filter(source => EXCLUDED_DIRECTORIES.some(name => source.startsWith(name + path.sep)))
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })

for (const platform of ['android', 'ios']) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`)
    const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`)
    buildBundle(platform, bundlePath)
    compileBytecode(bundlePath, bytecodePath)

    const excludedSources = listExcludedSources(`${bundlePath}.map`)
    if (excludedSources.length > 0) {
        console.error(`The ${platform} bundle must not include ${excludedSources.join(', ')}`)
        process.exitCode = 1
    } else {
        const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1)
        console.log(`${platform}: ${megabytes} MB of bytecode, nothing from dev/ or test/`)
    }
}
