import { createSelector } from '@reduxjs/toolkit'

import { indexById } from '@ripline/domain/indexById'
import { compareOldestFirst } from '@ripline/domain/records/recordOrder'
import { createSortedRecordsSelector } from '@ripline/store/userData/userDataSelectors'

export const selectOpponents = createSortedRecordsSelector('opponents', compareOldestFirst)

export const selectOpponentsById = createSelector(selectOpponents, opponents =>
    indexById(opponents),
)
