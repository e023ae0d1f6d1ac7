import { describeAccountError } from '@ripline/hooks/account/accountErrors'
import { ApiError } from '@ripline/services/network/ApiError'

it.each([
    [1, '1 second'],
    [60, '1 minute'],
    [61, '2 minutes'],
    [undefined, 'a moment'],
])('reads a Retry-After of %s as "%s"', (retryAfterSeconds, expectedWait) => {
    const error = new ApiError('response', { status: 429, retryAfterSeconds })

    expect(describeAccountError(error).message).toBe(
        `Too many attempts. Try again in ${expectedWait}.`,
    )
})

it('says that the server cannot send mail', () => {
    const error = new ApiError('response', { status: 503, code: 'mail_unavailable' })

    expect(describeAccountError(error)).toEqual({
        message: 'The server cannot send e-mail right now. Try again later.',
    })
})

it('assigns an invalid request to the field that the server names', () => {
    const error = new ApiError('response', { status: 400, code: 'invalid_request', field: 'email' })

    expect(describeAccountError(error).field).toBe('email')
})

it('attributes any other error to the storage of the phone', () => {
    expect(describeAccountError(new Error('keychain write failed')).message).toBe(
        'Could not save to this phone. Check its free space and try again.',
    )
})
