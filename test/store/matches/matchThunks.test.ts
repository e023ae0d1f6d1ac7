import { getCalendarDate } from '@ripline/domain/dates'
import { convertMatchToDraft, createMatchDraft } from '@ripline/domain/matches/matchDraft'
import { selectUnfinishedMatch } from '@ripline/store/matches/matchEditorSelectors'
import { selectMatches } from '@ripline/store/matches/matchSelectors'
import {
    deleteMatch,
    prepareNewMatch,
    saveEditedMatch,
    saveNewMatch,
    storeUnfinishedMatch,
} from '@ripline/store/matches/matchThunks'
import { selectOpponents } from '@ripline/store/opponents/opponentSelectors'

import { comboFactory, matchFactory } from '../../factories/records'
import { editMatch, listMatchNotes } from '../../support/matchEdits'
import { createSecondPhone, createSignedInPhone } from '../../support/phones'

jest.useFakeTimers()

const buildDraft = (fields = {}) => ({
    ...createMatchDraft({ date: '2027-01-09' }),
    newOpponentName: 'Kai',
    myPoints: 4,
    ...fields,
})

let phone

beforeEach(async () => {
    phone = await createSignedInPhone()
})

describe('prepareNewMatch', () => {
    const today = getCalendarDate(Date.now())
    const combo = comboFactory.build()
    const eventFields = { eventName: 'Winter Open', myComboId: combo.id }

    it("takes the event and the combo from today's previous match", async () => {
        const matches = [
            matchFactory.build({ date: today, eventName: 'Warm-up' }),
            matchFactory.build({ date: today, ...eventFields }),
        ]
        await phone.storeRecords({ combos: [combo], matches })

        expect(phone.dispatch(prepareNewMatch())).toMatchObject({ date: today, ...eventFields })
    })

    it('takes nothing from an earlier day', async () => {
        const match = matchFactory.build({ date: '2020-01-01', ...eventFields })
        await phone.storeRecords({ combos: [combo], matches: [match] })

        expect(phone.dispatch(prepareNewMatch())).toMatchObject({ eventName: '', myComboId: null })
    })

    it('does not take a combo that no longer exists', async () => {
        await phone.storeRecords({ matches: [matchFactory.build({ date: today, ...eventFields })] })

        expect(phone.dispatch(prepareNewMatch()).myComboId).toBeNull()
    })
})

describe('saveNewMatch', () => {
    it('keeps one match after a double save and a retried upload', async () => {
        const draft = buildDraft()
        await Promise.all([
            phone.dispatch(saveNewMatch(draft)),
            phone.dispatch(saveNewMatch(draft)),
        ])
        phone.apiClient.failNextRequest('pushRecords', 'timeoutAfterCommit')

        await phone.sync()
        await phone.sync()

        expect(phone.apiClient.pushedRecordSets).toHaveLength(2)
        expect((await createSecondPhone(phone)).select(selectMatches)).toHaveLength(1)
    })

    it('treats "Kai" and " kai " as one opponent', async () => {
        await phone.dispatch(saveNewMatch(buildDraft({ newOpponentName: 'Kai' })))
        await phone.dispatch(saveNewMatch(buildDraft({ newOpponentName: ' kai ' })))

        const opponents = phone.select(selectOpponents)
        expect(opponents).toMatchObject([{ name: 'Kai' }])
        expect(phone.select(selectMatches)).toMatchObject([
            { opponentId: opponents[0].id },
            { opponentId: opponents[0].id },
        ])
    })

    it('stores the match, its opponent and the cleared draft in one write', async () => {
        const draft = buildDraft()
        await phone.dispatch(storeUnfinishedMatch(draft))
        const setMany = jest.spyOn(phone.keyValueStore, 'setMany')

        await phone.dispatch(saveNewMatch(draft))

        expect(setMany).toHaveBeenCalledTimes(1)
        expect(phone.select(selectUnfinishedMatch)).toBeNull()
    })

    it('keeps the unfinished match when the write fails', async () => {
        const draft = buildDraft()
        await phone.dispatch(storeUnfinishedMatch(draft))
        phone.keyValueStore.isWriteFailing = true

        await expect(phone.dispatch(saveNewMatch(draft))).rejects.toThrow('storage write failed')

        expect(phone.select(selectUnfinishedMatch)).toEqual(draft)
    })

    it('neither lists nor rewrites the other matches', async () => {
        await phone.storeRecords({ matches: matchFactory.buildList(200) })
        const setMany = jest.spyOn(phone.keyValueStore, 'setMany')
        selectMatches.resetRecomputations()

        await phone.dispatch(saveNewMatch(buildDraft()))

        const matchKeys = Object.keys(setMany.mock.calls[0][0]).filter(key =>
            key.includes('/matches/'),
        )
        expect(matchKeys).toHaveLength(1)
        expect(selectMatches.recomputations()).toBe(0)
    })
})

describe('saveEditedMatch', () => {
    function saveEdit(match, changes = {}) {
        const initialDraft = convertMatchToDraft(match)
        return phone.dispatch(saveEditedMatch(initialDraft, { ...initialDraft, ...changes }))
    }

    it("keeps the order of one day's matches on both phones", async () => {
        const savedMatches = []
        for (const notes of ['first', 'second', 'third']) {
            phone.clockOffsetMs += 60_000
            savedMatches.push(await phone.dispatch(saveNewMatch(buildDraft({ notes }))))
        }
        await phone.sync()
        const secondPhone = await createSecondPhone(phone)
        phone.clockOffsetMs += 60_000

        await saveEdit(savedMatches[0], { notes: 'edited' })
        await phone.sync()
        await secondPhone.sync()

        expect(listMatchNotes(phone)).toEqual(['third', 'second', 'edited'])
        expect(listMatchNotes(secondPhone)).toEqual(['third', 'second', 'edited'])
    })

    it('keeps a field that changed after the edit began', async () => {
        const match = await phone.dispatch(saveNewMatch(buildDraft()))
        await editMatch(phone, match, { eventName: 'Winter Open' })

        await saveEdit(match, { notes: 'typed' })

        expect(phone.select(selectMatches)).toMatchObject([
            { eventName: 'Winter Open', notes: 'typed' },
        ])
    })

    it('queues a rejected match again without a change', async () => {
        const match = await phone.dispatch(saveNewMatch(buildDraft()))
        phone.apiClient.findRejection = () => ({ field: 'notes', message: 'is invalid' })
        await phone.sync()

        await saveEdit(match)

        expect(phone.select(selectMatches)[0]).not.toHaveProperty('rejection')
    })

    it('leaves the unfinished match in place', async () => {
        const match = await phone.dispatch(saveNewMatch(buildDraft()))
        const unfinishedMatch = buildDraft()
        await phone.dispatch(storeUnfinishedMatch(unfinishedMatch))

        await saveEdit(match, { notes: 'typed' })

        expect(phone.select(selectUnfinishedMatch)).toEqual(unfinishedMatch)
    })

    it('restores a match that was deleted during the edit', async () => {
        const match = await phone.dispatch(saveNewMatch(buildDraft()))
        await phone.dispatch(deleteMatch(match.id))

        await saveEdit(match, { notes: 'typed' })

        expect(listMatchNotes(phone)).toEqual(['typed'])
    })
})
