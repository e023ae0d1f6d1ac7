import { jwtDecode } from 'jwt-decode'

import { type ContractSubject, CREDENTIALS, SIGN_UP_REQUEST } from './contractSubject'

const INVALID_CREDENTIALS = { kind: 'response', status: 401, code: 'invalid_credentials' }
const INVALID_TOKEN = { kind: 'response', status: 401, code: 'invalid_token' }
const INVALID_RESET_CODE = { kind: 'response', status: 400, code: 'invalid_reset_code' }

export function describeAccountContract(subject: ContractSubject) {
    const refreshTokens = (refreshToken: string) => subject.apiClient.refreshTokens(refreshToken)

    describe('sign-up and sign-in', () => {
        it('issues an access token that expires in 15 minutes', () => {
            const { exp } = jwtDecode(subject.tokens.accessToken)

            expect((exp! - Date.now() / 1000) / 60).toBeCloseTo(15, 0)
        })

        it('refuses an e-mail address that is taken', async () => {
            await expect(subject.apiClient.signUp(SIGN_UP_REQUEST)).rejects.toMatchObject({
                status: 409,
                code: 'email_taken',
            })
        })

        it('names the field of a password that is too short', async () => {
            const request = { ...SIGN_UP_REQUEST, email: 'mika@ripline.test', password: 'short' }

            await expect(subject.apiClient.signUp(request)).rejects.toMatchObject({
                status: 400,
                code: 'invalid_request',
                field: 'password',
            })
        })

        it('ignores case and surrounding spaces in the e-mail address', async () => {
            const tokens = await subject.apiClient.signIn({
                ...CREDENTIALS,
                email: ' Kai@Ripline.test ',
            })

            expect(tokens.userId).toBe(subject.tokens.userId)
        })

        it.each([{ password: 'wrong-password' }, { email: 'nobody@ripline.test' }])(
            'refuses a sign-in with %j',
            async override => {
                await expect(
                    subject.apiClient.signIn({ ...CREDENTIALS, ...override }),
                ).rejects.toMatchObject(INVALID_CREDENTIALS)
            },
        )

        it('reports a stopped server as unreachable', async () => {
            await subject.stop()

            await expect(subject.apiClient.signIn(CREDENTIALS)).rejects.toMatchObject({
                kind: 'unreachable',
            })
        })
    })

    describe('refresh tokens', () => {
        it('accepts a token again while its successor is unused', async () => {
            await refreshTokens(subject.tokens.refreshToken)

            const tokens = await refreshTokens(subject.tokens.refreshToken)

            expect(tokens.userId).toBe(subject.tokens.userId)
        })

        it('refuses a token once its successor is used', async () => {
            const successor = await refreshTokens(subject.tokens.refreshToken)
            await refreshTokens(successor.refreshToken)

            await expect(refreshTokens(subject.tokens.refreshToken)).rejects.toMatchObject(
                INVALID_TOKEN,
            )
        })

        it('revokes the successor of a token at sign-out', async () => {
            const successor = await refreshTokens(subject.tokens.refreshToken)
            await subject.apiClient.signOut(subject.tokens.refreshToken)

            await expect(refreshTokens(successor.refreshToken)).rejects.toMatchObject(INVALID_TOKEN)
        })

        it('keeps another phone signed in at sign-out', async () => {
            const otherTokens = await subject.apiClient.signIn(CREDENTIALS)
            await subject.apiClient.signOut(subject.tokens.refreshToken)

            const tokens = await refreshTokens(otherTokens.refreshToken)

            expect(tokens.userId).toBe(subject.tokens.userId)
        })
    })

    describe('password reset', () => {
        const newCredentials = { ...CREDENTIALS, password: 'a-new-password' }
        const confirmReset = (code: string) =>
            subject.apiClient.confirmPasswordReset({ ...newCredentials, code })

        async function requestResetCode() {
            await subject.apiClient.requestPasswordReset(CREDENTIALS.email)
            return subject.readResetCode(CREDENTIALS.email)
        }

        it('sets the new password with the mailed code', async () => {
            await confirmReset(await requestResetCode())

            const tokens = await subject.apiClient.signIn(newCredentials)

            expect(tokens.userId).toBe(subject.tokens.userId)
        })

        it('revokes the refresh tokens', async () => {
            await confirmReset(await requestResetCode())

            await expect(refreshTokens(subject.tokens.refreshToken)).rejects.toMatchObject(
                INVALID_TOKEN,
            )
        })

        it('refuses a code that is used', async () => {
            const code = await requestResetCode()
            await confirmReset(code)

            await expect(confirmReset(code)).rejects.toMatchObject(INVALID_RESET_CODE)
        })

        it('refuses a code that was never requested', async () => {
            await expect(confirmReset('12345678')).rejects.toMatchObject(INVALID_RESET_CODE)
        })
    })

    describe('account deletion', () => {
        beforeEach(() => subject.apiClient.deleteAccount(subject.context))

        it('refuses a later sign-in', async () => {
            await expect(subject.apiClient.signIn(CREDENTIALS)).rejects.toMatchObject(
                INVALID_CREDENTIALS,
            )
        })

        it('tells a retry that the account is gone', async () => {
            await expect(subject.apiClient.deleteAccount(subject.context)).rejects.toMatchObject({
                status: 401,
                code: 'account_not_found',
            })
        })
    })
}
