import Screen from '@ripline/components/molecules/Screen'

export default function CombosScreen() {
    return (
        <Screen title="Combos" navigationButton="menu">
            {null}
        </Screen>
    )
}
