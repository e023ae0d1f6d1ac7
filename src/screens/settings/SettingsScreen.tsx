import Screen from '@ripline/components/molecules/Screen'

export default function SettingsScreen() {
    return (
        <Screen title="Settings" navigationButton="menu">
            {null}
        </Screen>
    )
}
