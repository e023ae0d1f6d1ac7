import Screen from '@ripline/components/molecules/Screen'

export default function LaunchLogScreen() {
    return (
        <Screen title="Launch Log" navigationButton="menu">
            {null}
        </Screen>
    )
}
