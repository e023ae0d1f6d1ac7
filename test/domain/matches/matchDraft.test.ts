import {
    buildMatchFields,
    convertMatchToDraft,
    createMatchDraft,
    findContradictedResult,
    getDraftResult,
    validateMatchDraft,
} from '@ripline/domain/matches/matchDraft'

import { battleFactory, matchFactory } from '../../factories/records'

const buildDraft = (fields = {}) => ({
    ...createMatchDraft({ date: '2027-01-09' }, 'jordan'),
    myPoints: 4,
    ...fields,
})

describe('result', () => {
    it.each([
        [4, 1, 'win'],
        [0, 1, 'loss'],
        [3, 3, 'draw'],
        [0, 0, null],
    ])('follows a score of %d–%d as %s', (myPoints, theirPoints, expectedResult) => {
        expect(getDraftResult(buildDraft({ myPoints, theirPoints }))).toBe(expectedResult)
    })

    it('reports the result of the score when the player chose another', () => {
        expect(findContradictedResult(buildDraft({ chosenResult: 'loss' }))).toBe('win')
    })

    it('sees no contradiction in a result without points', () => {
        expect(findContradictedResult(buildDraft({ myPoints: 0, chosenResult: 'win' }))).toBeNull()
    })
})

describe('validateMatchDraft', () => {
    it('requires an opponent and a result', () => {
        expect(validateMatchDraft(createMatchDraft({ date: '2027-01-09' }))).toEqual({
            opponentId: 'Choose an opponent',
            chosenResult: 'Pick the points or the result',
        })
    })

    it('limits the opposing combo of each battle', () => {
        const battles = [battleFactory.build({ opponentComboText: 'x'.repeat(81) })]

        expect(validateMatchDraft(buildDraft({ battles }))).toEqual({
            opponentComboText: 'Use at most 80 characters (1 too many)',
        })
    })

    it.each([
        ['eventName', 80, 'Use at most 80 characters (1 too many)'],
        ['opponentComboText', 80, 'Use at most 80 characters (1 too many)'],
        ['notes', 2000, 'Use at most 2,000 characters (1 too many)'],
    ])('limits %s to %d code points', (field, maxLength, expectedMessage) => {
        expect(validateMatchDraft(buildDraft({ [field]: '🌀'.repeat(maxLength) }))).toEqual({})
        expect(validateMatchDraft(buildDraft({ [field]: '🌀'.repeat(maxLength + 1) }))).toEqual({
            [field]: expectedMessage,
        })
    })
})

describe('buildMatchFields', () => {
    it('cleans the typed text', () => {
        const draft = buildDraft({
            eventName: '  ',
            opponentComboText: ' Wizard   Rod ',
            battles: [battleFactory.build({ opponentComboText: ' Wizard   Rod ' })],
            notes: ' Close.\nRematch. ',
        })

        expect(buildMatchFields(draft, 'jordan')).toMatchObject({
            eventName: null,
            opponentComboText: 'Wizard Rod',
            battles: [{ opponentComboText: 'Wizard Rod' }],
            notes: 'Close.\nRematch.',
        })
    })

    it.each([
        ['a forfeit', { result: 'loss', myPoints: 3, theirPoints: 0 }],
        ['a draw without points', { result: 'draw', myPoints: 0, theirPoints: 0 }],
        ['a deleted combo', { isComboDeleted: true }],
        ['battles', { targetPoints: 5, battles: battleFactory.buildList(2) }],
    ])('leaves an unedited match with %s unchanged', (_description, fields) => {
        const match = matchFactory.build(fields)

        expect(match).toMatchObject(buildMatchFields(convertMatchToDraft(match), match.opponentId))
    })
})
