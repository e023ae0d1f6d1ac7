import SegmentedControl from '@ripline/components/atoms/SegmentedControl'
import Section from '@ripline/components/molecules/Section'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useSave } from '@ripline/hooks/useSave'
import { selectThemePreference } from '@ripline/store/settings/settingsSlice'
import { saveSettings } from '@ripline/store/settings/settingsThunks'

const THEME_OPTIONS = [
    { value: 'system', label: 'System' },
    { value: 'dark', label: 'Dark' },
    { value: 'light', label: 'Light' },
] as const

export default function ThemeSection() {
    const save = useSave()
    return (
        <Section title="Theme">
            <SegmentedControl
                label="Theme"
                options={THEME_OPTIONS}
                value={useAppSelector(selectThemePreference)}
                onChange={themePreference => save(saveSettings({ themePreference }))}
            />
        </Section>
    )
}
