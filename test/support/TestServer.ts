import { type ChildProcess, execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { createServerEnvironment, SERVER_BINARY_PATH } from '../../dev/goServer'
import { type Mail, type MailCatcher, startMailCatcher } from '../../dev/mailCatcher'
import { probePort, waitUntilReady } from '../../dev/ports'

const MAIL_TIMEOUT_MS = 10_000

/**
 * The real Go server on a free loopback port, with a temporary data directory and an SMTP catcher.
 * The test runner's global setup builds the binary.
 */
export class TestServer {
    readonly url: string
    /** Everything that the server has written to stdout and stderr. */
    log = ''

    private serverProcess: ChildProcess | null = null

    private constructor(
        readonly dataDirectory: string,
        private readonly environment: Record<string, string>,
        private readonly mailCatcher: MailCatcher,
        private readonly unreadMails: Mail[],
    ) {
        this.url = `http://${environment.RIPLINE_ADDRESS}`
    }

    /** Creates and starts a server. `settings` adds or overrides `RIPLINE_*` variables. */
    static async create(settings: Record<string, string> = {}): Promise<TestServer> {
        const dataDirectory = await mkdtemp(path.join(tmpdir(), 'ripline-test-'))
        const mails: Mail[] = []
        const mailCatcher = await startMailCatcher(mail => mails.push(mail))
        const environment = {
            ...createServerEnvironment(await probePort(0), dataDirectory),
            ...mailCatcher.environment,
            ...settings,
        }
        const server = new TestServer(dataDirectory, environment, mailCatcher, mails)
        await server.start().catch(async error => {
            await server.dispose()
            throw new Error(`${error.message}\n${server.log}`)
        })
        return server
    }

    /** Starts again after `stop`, on the same port and data. */
    async start(): Promise<void> {
        const serverProcess = spawn(SERVER_BINARY_PATH, { env: this.environment })
        this.serverProcess = serverProcess
        serverProcess.stdout.on('data', chunk => (this.log += chunk))
        serverProcess.stderr.on('data', chunk => (this.log += chunk))
        serverProcess.on('exit', () => (this.serverProcess = null))
        await waitUntilReady(`${this.url}/health`, () => this.serverProcess !== null)
    }

    /** `SIGTERM` shuts down gracefully; `SIGKILL` simulates a crash. */
    async stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM'): Promise<void> {
        if (this.serverProcess) {
            this.serverProcess.kill(signal)
            await once(this.serverProcess, 'exit')
        }
    }

    /** Runs an operator's command, such as `backup FILE`, on this server's data. */
    runCommand(...commandArguments: string[]): void {
        execFileSync(SERVER_BINARY_PATH, commandArguments, { env: this.environment })
    }

    async dispose(): Promise<void> {
        await this.stop('SIGKILL')
        await this.mailCatcher.stop()
        await rm(this.dataDirectory, { recursive: true })
    }

    /** Waits for the next unread mail to `email`. */
    async readMail(email: string): Promise<Mail> {
        const deadline = Date.now() + MAIL_TIMEOUT_MS
        while (Date.now() < deadline) {
            const index = this.unreadMails.findIndex(mail => mail.recipients.includes(email))
            if (index >= 0) {
                return this.unreadMails.splice(index, 1)[0]!
            }
            await new Promise(resolve => setTimeout(resolve, 25))
        }
        throw new Error(`No mail to ${email} arrived within ${MAIL_TIMEOUT_MS} ms`)
    }

    async readResetCode(email: string): Promise<string> {
        const { text } = await this.readMail(email)
        const code = text.match(/\b\d{4}[ -]?\d{4}\b/)?.[0]
        if (!code) {
            throw new Error(`The mail to ${email} holds no code of 8 digits: ${text}`)
        }
        return code
    }
}
