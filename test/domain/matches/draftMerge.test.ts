import { addBattle } from '@ripline/domain/matches/draftEdits'
import { mergeDraftChanges } from '@ripline/domain/matches/draftMerge'
import { createMatchDraft } from '@ripline/domain/matches/matchDraft'

const initial = { ...createMatchDraft({ date: '2027-01-09', myComboId: 'a' }), myPoints: 4 }

const mergeChanges = (editedFields, storedFields) =>
    mergeDraftChanges({
        initial,
        edited: { ...initial, ...editedFields },
        stored: { ...initial, ...storedFields },
    })

it('keeps changes to different fields from both versions', () => {
    expect(mergeChanges({ myComboId: 'b' }, { opponentId: 'merged', myPoints: 5 })).toMatchObject({
        myComboId: 'b',
        opponentId: 'merged',
        myPoints: 5,
    })
})

it('prefers the edited value of a field that both versions changed', () => {
    expect(mergeChanges({ notes: 'here' }, { notes: 'there' }).notes).toBe('here')
})

it('takes the points and the result from one version', () => {
    expect(mergeChanges({ theirPoints: 2 }, { myPoints: 0, chosenResult: 'loss' })).toMatchObject({
        myPoints: 4,
        theirPoints: 2,
        chosenResult: null,
    })
})

it('keeps stored battles when only the notes were edited', () => {
    const scoredDraft = addBattle(initial, { winner: 'me', finish: 'over' })

    expect(mergeChanges({ notes: 'here' }, scoredDraft)).toEqual({ ...scoredDraft, notes: 'here' })
})

it('takes the combos from the version whose battles it takes', () => {
    const scoredDraft = addBattle(initial, { winner: 'me', finish: 'over' })

    expect(mergeChanges(scoredDraft, { myComboId: 'b' })).toEqual(scoredDraft)
})
