import Screen from '@ripline/components/molecules/Screen'

export default function ProfileScreen() {
    return (
        <Screen title="Profile" navigationButton="menu">
            {null}
        </Screen>
    )
}
