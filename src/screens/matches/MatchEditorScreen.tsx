import Screen from '@ripline/components/molecules/Screen'

export default function MatchEditorScreen() {
    return (
        <Screen title="Match" navigationButton="close">
            {null}
        </Screen>
    )
}
