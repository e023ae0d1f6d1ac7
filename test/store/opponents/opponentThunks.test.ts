import { createMatchDraft } from '@ripline/domain/matches/matchDraft'
import { selectUnfinishedMatch } from '@ripline/store/matches/matchEditorSelectors'
import { selectMatches } from '@ripline/store/matches/matchSelectors'
import { storeUnfinishedMatch } from '@ripline/store/matches/matchThunks'
import { selectOpponents } from '@ripline/store/opponents/opponentSelectors'
import {
    addOpponent,
    mergeOpponents,
    renameOpponent,
    saveOpponentAnalysis,
} from '@ripline/store/opponents/opponentThunks'

import { matchFactory } from '../../factories/records'
import { createSecondPhone, createSignedInPhone } from '../../support/phones'

it.each([' kai ', 'KAI', 'Ｋａｉ'])('treats "Kai" and "%s" as one opponent', async name => {
    const phone = await createSignedInPhone()

    await Promise.all([phone.dispatch(addOpponent('Kai')), phone.dispatch(addOpponent(name))])

    expect(phone.select(selectOpponents)).toMatchObject([{ name: 'Kai' }])
})

it('keeps notes that were saved after the renamed version was read', async () => {
    const phone = await createSignedInPhone()
    const opponent = await phone.dispatch(addOpponent('Kai'))
    await phone.dispatch(saveOpponentAnalysis(opponent, 'Launches soft'))

    await phone.dispatch(renameOpponent(opponent, ' Kai  H. '))

    expect(phone.select(selectOpponents)).toMatchObject([
        { name: 'Kai H.', analysis: 'Launches soft' },
    ])
})

it('shows a merge on another phone with every match', async () => {
    const phone = await createSignedInPhone()
    const source = await phone.dispatch(addOpponent('Jordy'))
    const target = await phone.dispatch(addOpponent('Jordan'))
    await phone.storeRecords({ matches: matchFactory.buildList(2, { opponentId: source.id }) })

    await phone.dispatch(mergeOpponents(source, target, 'Joined'))
    await phone.sync()

    const secondPhone = await createSecondPhone(phone)
    expect(secondPhone.select(selectOpponents)).toMatchObject([
        { name: 'Jordan', analysis: 'Joined' },
    ])
    expect(secondPhone.select(selectMatches).map(match => match.opponentId)).toEqual([
        target.id,
        target.id,
    ])
})

it('moves the unfinished match to the opponent that a merge keeps', async () => {
    const phone = await createSignedInPhone()
    const source = await phone.dispatch(addOpponent('Jordy'))
    const target = await phone.dispatch(addOpponent('Jordan'))
    await phone.dispatch(storeUnfinishedMatch(createMatchDraft({ date: '2027-01-09' }, source.id)))

    await phone.dispatch(mergeOpponents(source, target, ''))

    expect(phone.select(selectUnfinishedMatch)).toMatchObject({ opponentId: target.id })
})
