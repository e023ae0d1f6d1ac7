import Screen from '@ripline/components/molecules/Screen'

export default function CatalogueScreen() {
    return (
        <Screen title="Catalogue" navigationButton="menu">
            {null}
        </Screen>
    )
}
