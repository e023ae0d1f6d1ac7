import Screen from '@ripline/components/molecules/Screen'

export default function OpponentsScreen() {
    return (
        <Screen title="Opponents" navigationButton="menu">
            {null}
        </Screen>
    )
}
