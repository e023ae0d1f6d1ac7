import Screen from '@ripline/components/molecules/Screen'

export default function SensorScreen() {
    return (
        <Screen title="Sensor" navigationButton="close">
            {null}
        </Screen>
    )
}
