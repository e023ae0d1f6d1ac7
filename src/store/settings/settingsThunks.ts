import { readValue, writeValue } from '@ripline/services/local/keyValueQueries'
import type { AppThunk } from '@ripline/store/types'

import { type Settings, settingsChanged } from './settingsSlice'

const SETTINGS_KEY = 'settings'

export const loadSettings =
    (): AppThunk<Promise<void>> =>
    async (dispatch, _, { dependencies }) => {
        const settings = await readValue<Settings>(dependencies.keyValueStore, SETTINGS_KEY)
        dispatch(settingsChanged(settings ?? {}))
    }

export const saveSettings =
    (changes: Partial<Settings>): AppThunk<Promise<void>> =>
    async (dispatch, getState, { dependencies }) => {
        const settings = { ...getState().settings, ...changes }
        await writeValue(dependencies.keyValueStore, SETTINGS_KEY, settings)
        dispatch(settingsChanged(changes))
    }
