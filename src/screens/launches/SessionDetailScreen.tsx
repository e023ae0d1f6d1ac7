import Screen from '@ripline/components/molecules/Screen'

export default function SessionDetailScreen() {
    return (
        <Screen title="Session" navigationButton="back">
            {null}
        </Screen>
    )
}
