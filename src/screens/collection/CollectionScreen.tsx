import Screen from '@ripline/components/molecules/Screen'

export default function CollectionScreen() {
    return (
        <Screen title="Collection" navigationButton="menu">
            {null}
        </Screen>
    )
}
