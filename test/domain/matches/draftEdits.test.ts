import {
    addBattle,
    setBattleCombos,
    setMatchCombos,
    setNextBattleCombos,
    undoBattle,
} from '@ripline/domain/matches/draftEdits'
import { createMatchDraft, getDraftResult } from '@ripline/domain/matches/matchDraft'

const createDraft = (defaults = {}) => createMatchDraft({ date: '2027-01-09', ...defaults })
const win = (draft, finish = 'spin') => addBattle(draft, { winner: 'me', finish })
const lose = (draft, finish = 'spin') => addBattle(draft, { winner: 'opponent', finish })
const listComboIds = draft => draft.battles.map(battle => battle.myComboId)

describe('addBattle', () => {
    it.each([
        ['spin', 1],
        ['over', 2],
        ['burst', 2],
        ['xtreme', 3],
    ])('scores a %s finish as %d', (finish, points) => {
        expect(lose(createDraft(), finish)).toMatchObject({ myPoints: 0, theirPoints: points })
    })

    it('ignores a battle after a side has reached the target', () => {
        const decidedDraft = win(win(createDraft(), 'xtreme'), 'over')

        expect(lose(decidedDraft)).toMatchObject({ myPoints: 5, theirPoints: 0 })
    })

    it('stores 7–5 with every battle when an Xtreme finish ends a first to 7 at 6–5', () => {
        const sixToNil = win(win(createDraft({ targetPoints: 7 }), 'xtreme'), 'xtreme')
        const sixToFive = lose(lose(sixToNil, 'xtreme'), 'over')

        const draft = win(sixToFive, 'xtreme')

        expect(draft).toMatchObject({ myPoints: 7, theirPoints: 5 })
        expect(getDraftResult(draft)).toBe('win')
        expect(draft.battles).toHaveLength(5)
    })

    it('replaces a result that the player chose earlier', () => {
        expect(getDraftResult(win({ ...createDraft(), chosenResult: 'loss' }))).toBe('win')
    })
})

describe('combos of battles', () => {
    const firstBattleWithA = win(createDraft({ myComboId: 'a' }))
    const battlesWithAAndB = win(setNextBattleCombos(firstBattleWithA, { myComboId: 'b' }))

    it('gives the match the combo that fought every battle', () => {
        expect(lose(firstBattleWithA).myComboId).toBe('a')
    })

    it('gives the match no combo when the player changed it', () => {
        expect(battlesWithAAndB.myComboId).toBeNull()
        expect(listComboIds(battlesWithAAndB)).toEqual(['a', 'b'])
    })

    it('does not count a combo that was picked but never fought', () => {
        expect(setNextBattleCombos(firstBattleWithA, { myComboId: 'b' }).myComboId).toBe('a')
    })

    it('restores the single combo when the other battle is undone', () => {
        expect(undoBattle(battlesWithAAndB).myComboId).toBe('a')
    })

    it('restores the single combo when the other battle is corrected', () => {
        expect(setBattleCombos(battlesWithAAndB, 0, { myComboId: 'b' }).myComboId).toBe('b')
    })

    it('applies the first combo named to the earlier battles', () => {
        const draft = setNextBattleCombos(win(createDraft()), { myComboId: 'a' })

        expect(listComboIds(win(draft))).toEqual(['a', 'a'])
    })

    it('applies the combo of the match to its battles', () => {
        expect(listComboIds(setMatchCombos(firstBattleWithA, { myComboId: 'b' }))).toEqual(['b'])
    })

    it.each([
        ['wizardrod', 'Wizard Rod'],
        ['Shark Edge', ''],
    ])('after Wizard Rod and "%s", sets the opposing combo to "%s"', (secondText, expectedText) => {
        const first = win(setMatchCombos(createDraft(), { opponentComboText: 'Wizard Rod' }))

        const second = win(setNextBattleCombos(first, { opponentComboText: secondText }))

        expect(second.opponentComboText).toBe(expectedText)
    })
})
