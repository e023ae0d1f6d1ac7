import Screen from '@ripline/components/molecules/Screen'

export default function ManualEntryScreen() {
    return (
        <Screen title="Manual entry" navigationButton="close">
            {null}
        </Screen>
    )
}
