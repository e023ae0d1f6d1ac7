import { selectMatches } from '@ripline/store/matches/matchSelectors'
import { saveRecords } from '@ripline/store/userData/userDataThunks'

import { matchFactory } from '../factories/records'

export const addMatch = (phone, fields = {}) =>
    phone.createRecord('matches', matchFactory.build(fields))

export const editMatch = (phone, match, changes) =>
    phone.dispatch(saveRecords(transaction => transaction.update('matches', match, changes)))

export const removeMatch = (phone, match) =>
    phone.dispatch(saveRecords(transaction => transaction.remove('matches', match)))

export const listMatchNotes = phone => phone.select(selectMatches).map(match => match.notes)
