import { DEMO_ACCOUNT } from '../demo/demoAccount'
import type { FakeApiClient, FakeFailure } from '../FakeApiClient'
import PanelSelect from './PanelSelect'
import PanelSwitch from './PanelSwitch'

const FAILURE_LABELS: Record<FakeFailure | 'none', string> = {
    none: 'Succeed',
    unreachable: 'Unreachable',
    timeout: 'Time out',
    timeoutAfterCommit: 'Commit, then time out',
    serverError: 'Answer 500',
    rateLimited: 'Answer 429',
}

const REJECTION = { field: 'id', message: 'refused by the preview panel' }

interface ApiPanelProps {
    fakeApi: FakeApiClient | null
}

export default function ApiPanel({ fakeApi }: ApiPanelProps) {
    return (
        <section>
            <h2>{fakeApi ? 'In-memory server' : 'Server'}</h2>
            <p>
                Sign in as <code>{DEMO_ACCOUNT.email}</code> with the password{' '}
                <code>{DEMO_ACCOUNT.password}</code>.
            </p>
            {fakeApi ? (
                <>
                    <PanelSelect
                        label="Requests"
                        options={FAILURE_LABELS}
                        onChange={failure =>
                            (fakeApi.failure = failure === 'none' ? null : failure)
                        }
                    />
                    <PanelSwitch
                        label="Refuse uploaded records"
                        onChange={shouldRefuse =>
                            (fakeApi.findRejection = () => (shouldRefuse ? REJECTION : null))
                        }
                    />
                    <a href="/">Use the real server</a>
                </>
            ) : (
                <a href="/?api=fake">Use an in-memory server that can fail</a>
            )}
        </section>
    )
}
