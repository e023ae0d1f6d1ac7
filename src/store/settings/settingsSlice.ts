import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

/** Settings of the phone, shared by its users. */
export interface Settings {
    themePreference: 'system' | 'dark' | 'light'
}

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: { themePreference: 'system' } as Settings,
    reducers: {
        settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
            ...state,
            ...action.payload,
        }),
    },
    selectors: { selectThemePreference: state => state.themePreference },
})

export const { settingsChanged } = settingsSlice.actions
export const { selectThemePreference } = settingsSlice.selectors
