import { useState } from 'react'

import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'

/** Returns the opponent or, after a delete, its version at mount, so that typed text survives. */
export function useEditedOpponent(opponentId: string) {
    const opponent = useAppSelector(state => selectRecordById(state, 'opponents', opponentId))
    const [initialOpponent] = useState(opponent)
    return opponent ?? initialOpponent
}
