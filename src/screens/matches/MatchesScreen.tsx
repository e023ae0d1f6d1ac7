import Screen from '@ripline/components/molecules/Screen'

export default function MatchesScreen() {
    return (
        <Screen title="Matches" navigationButton="menu">
            {null}
        </Screen>
    )
}
