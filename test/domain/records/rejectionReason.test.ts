import { getRejectionReason } from '@ripline/domain/records/rejectionReason'

it.each([
    ['customWeightG', 'The server did not accept the weight.'],
    ['battles[2].finish', 'The server did not accept the battles.'],
    ['battles.2.finish', 'The server did not accept the battles.'],
    ['updatedAt', 'The server did not accept this change.'],
])('explains a rejection of %s', (field, expectedReason) => {
    expect(getRejectionReason(field)).toBe(expectedReason)
})
