import Screen from '@ripline/components/molecules/Screen'

export default function OpponentDetailScreen() {
    return (
        <Screen title="Opponent" navigationButton="back">
            {null}
        </Screen>
    )
}
