import type { ApiClient, RequestContext, Tokens } from '@ripline/types/api'

export const CREDENTIALS = { email: 'kai@ripline.test', password: 'let-it-rip' }
export const SIGN_UP_REQUEST = { ...CREDENTIALS, displayName: 'Kai' }

export interface Backend {
    apiClient: ApiClient
    readResetCode(email: string): Promise<string>
    stop(): Promise<void>
    dispose(): Promise<void>
}

export interface ContractSubject extends Backend {
    tokens: Tokens
    context: RequestContext
}

/** Returns an object that holds a new backend with one account during each test. */
export function createContractSubject(createBackend: () => Promise<Backend>): ContractSubject {
    const subject = {} as ContractSubject
    beforeEach(async () => {
        Object.assign(subject, await createBackend())
        subject.tokens = await subject.apiClient.signUp(SIGN_UP_REQUEST)
        subject.context = { accessToken: subject.tokens.accessToken }
    })
    afterEach(() => subject.dispose())
    return subject
}
