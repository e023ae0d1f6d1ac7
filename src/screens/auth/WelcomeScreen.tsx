import Screen from '@ripline/components/molecules/Screen'

export default function WelcomeScreen() {
    return (
        <Screen title="Ripline" navigationButton="back">
            {null}
        </Screen>
    )
}
