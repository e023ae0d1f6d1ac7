import { spawnSync } from 'node:child_process'
import path from 'node:path'

import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from './paths'

export const SERVER_BINARY_PATH = path.join(OUTPUT_DIRECTORY, 'bin', 'ripline')
export const OPERATOR_TOKEN = 'development-operator-token-0123456789'

/** Compiles the server. Go's build cache makes a repeated call cheap. */
export function buildServer(): void {
    const { error, status } = spawnSync(
        'go',
        ['build', '-o', SERVER_BINARY_PATH, './cmd/ripline'],
        {
            cwd: path.join(PROJECT_DIRECTORY, 'server'),
            // Without this, a missing C compiler yields a binary whose SQLite driver fails at run time.
            env: { ...process.env, CGO_ENABLED: '1' },
            stdio: 'inherit',
        },
    )
    if (error) {
        throw new Error(`Cannot run go (${error.message}). Install Go and add it to PATH.`)
    }
    if (status !== 0) {
        throw new Error(`go build exited with status ${status}. It needs Go and a C compiler.`)
    }
}

/** The server's settings for development and tests. */
export function createServerEnvironment(port: number, dataDirectory: string) {
    return {
        RIPLINE_ADDRESS: `127.0.0.1:${port}`,
        RIPLINE_PUBLIC_URL: `http://127.0.0.1:${port}`,
        RIPLINE_DATA_DIRECTORY: dataDirectory,
        RIPLINE_JWT_SECRET: 'development-only-secret-0123456789abcdef',
        RIPLINE_OPERATOR_TOKEN: OPERATOR_TOKEN,
    }
}
