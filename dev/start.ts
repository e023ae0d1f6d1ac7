import { mkdirSync } from 'node:fs'
import path from 'node:path'

import concurrently from 'concurrently'

import { createHttpApiClient } from '@ripline/services/network/httpApiClient'

import { DEMO_ACCOUNT } from './demo/demoAccount'
import { seedDemoAccount } from './demo/seedDemoAccount'
import { buildServer, createServerEnvironment, SERVER_BINARY_PATH } from './goServer'
import { type Mail, startMailCatcher } from './mailCatcher'
import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from './paths'
import { METRO_PORT_OFFSET, PREVIEW_PORT_OFFSET } from './portOffsets'
import { probePort, waitUntilReady } from './ports'

const DEFAULT_SERVER_PORT = 8080
const DATA_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'data')

const serverPort = Number(process.env.RIPLINE_DEV_PORT ?? DEFAULT_SERVER_PORT)
const metroPort = serverPort + METRO_PORT_OFFSET
const previewPort = serverPort + PREVIEW_PORT_OFFSET
const serverUrl = `http://127.0.0.1:${serverPort}`
const previewUrl = `http://127.0.0.1:${previewPort}`

async function assertPortIsFree(port: number, purpose: string) {
    await probePort(port).catch((error: Error) => {
        throw new Error(
            `Cannot use port ${port} for ${purpose} (${error.message}). Stop the process that ` +
                'holds it, or set RIPLINE_DEV_PORT to the first of three free ports.',
        )
    })
}

function printMail({ recipients, subject, text }: Mail) {
    console.log(`\n[mail] To: ${recipients.join(', ')}\n[mail] Subject: ${subject}\n\n${text}`)
}

function printAddresses(mailPort: number) {
    console.log(`
  Ripline is running. Ctrl-C stops it.

  Preview   ${previewUrl}/
  Sign in   ${DEMO_ACCOUNT.email} / ${DEMO_ACCOUNT.password}

  Server    ${serverUrl} (data in ${path.relative(PROJECT_DIRECTORY, DATA_DIRECTORY)})
  Metro     http://127.0.0.1:${metroPort} (for npm run android and npm run ios)
  Mail      SMTP on port ${mailPort}; mails are printed here
`)
}

function startProcesses(mailEnvironment: Record<string, string>) {
    const serverEnvironment = {
        ...createServerEnvironment(serverPort, DATA_DIRECTORY),
        ...mailEnvironment,
        RIPLINE_ALLOWED_ORIGINS: `${previewUrl},http://localhost:${previewPort}`,
    }
    return concurrently(
        [
            { name: 'server', command: `"${SERVER_BINARY_PATH}"`, env: serverEnvironment },
            {
                name: 'metro',
                command: `react-native start --no-interactive --host 127.0.0.1 --port ${metroPort}`,
            },
            {
                name: 'preview',
                command: `metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${previewPort}`,
            },
        ],
        { cwd: PROJECT_DIRECTORY, killOthersOn: ['success', 'failure'], prefixColors: 'auto' },
    )
}

async function runDevelopmentStack() {
    await assertPortIsFree(serverPort, 'the server')
    await assertPortIsFree(metroPort, 'Metro')
    await assertPortIsFree(previewPort, 'the preview')
    console.log('Building the server. The first build compiles SQLite and takes a minute or two.')
    buildServer()
    mkdirSync(DATA_DIRECTORY, { recursive: true })

    const mailCatcher = await startMailCatcher(printMail)
    const { commands, result } = startProcesses(mailCatcher.environment)
    const isRunning = () => commands.every(command => !command.exited)
    const stopped = result.catch(() => (process.exitCode = 1)).finally(mailCatcher.stop)
    try {
        await waitUntilReady(`${serverUrl}/health`, isRunning)
        await seedDemoAccount(createHttpApiClient(serverUrl))
        await waitUntilReady(previewUrl, isRunning)
        // The first bundle takes a while; requesting it now shortens the first page load.
        await fetch(`${previewUrl}/dev/index.bundle?platform=web`, { method: 'HEAD' })
        printAddresses(mailCatcher.port)
        await stopped
    } finally {
        commands.forEach(command => command.kill())
    }
}

runDevelopmentStack().catch((error: Error) => {
    console.error(error.message)
    process.exitCode = 1
})
