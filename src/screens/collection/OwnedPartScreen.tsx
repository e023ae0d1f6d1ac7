import Screen from '@ripline/components/molecules/Screen'

export default function OwnedPartScreen() {
    return (
        <Screen title="Part" navigationButton="back">
            {null}
        </Screen>
    )
}
