import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'

import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

export interface Mail {
    recipients: string[]
    subject: string
    text: string
}

export interface MailCatcher {
    port: number
    /** The server settings that deliver mail here. */
    environment: Record<string, string>
    stop(): Promise<void>
}

/** Starts an SMTP server on a free loopback port that passes every mail to `onMail`. */
export async function startMailCatcher(onMail: (mail: Mail) => void): Promise<MailCatcher> {
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, session, acknowledge) {
            const recipients = session.envelope.rcptTo.map(recipient => recipient.address)
            buffer(stream)
                .then(rawMail => PostalMime.parse(rawMail))
                .then(({ subject = '', text = '' }) => onMail({ recipients, subject, text }))
                .then(() => acknowledge(), acknowledge)
        },
    })
    smtpServer.on('error', error => console.warn(`SMTP connection failed: ${error.message}`))
    const listener = smtpServer.listen(0, '127.0.0.1')
    await once(listener, 'listening')
    const { port } = listener.address() as AddressInfo
    return {
        port,
        environment: {
            RIPLINE_SMTP_HOST: '127.0.0.1',
            RIPLINE_SMTP_PORT: String(port),
            RIPLINE_SMTP_FROM: 'no-reply@ripline.test',
            RIPLINE_SMTP_TLS: 'none',
        },
        stop: () => new Promise(resolve => smtpServer.close(resolve)),
    }
}
