import Screen from '@ripline/components/molecules/Screen'

export default function ComboEditorScreen() {
    return (
        <Screen title="Combo" navigationButton="back">
            {null}
        </Screen>
    )
}
