import { usePreventRemove } from '@react-navigation/native'

import Button from '@ripline/components/atoms/Button'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import EndedSession from '@ripline/components/organisms/launches/EndedSession'
import LiveSession from '@ripline/components/organisms/launches/LiveSession'
import SensorSearch from '@ripline/components/organisms/launches/SensorSearch'
import { useSensorController } from '@ripline/hooks/launches/useSensorController'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { isSessionLive } from '@ripline/services/sensor/sensorState'
import { selectCurrentRecording } from '@ripline/store/launches/liveSessionSlice'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function SensorScreen({ navigation, route }: RootScreenProps<'Sensor'>) {
    const { controller, state, batteryPercent } = useSensorController(route.params?.comboId)
    const recording = useAppSelector(selectCurrentRecording)

    // Android's back button and the iOS swipe act as "End session".
    usePreventRemove(isSessionLive(state), () => controller.endSession())

    if (isSessionLive(state) && recording) {
        return (
            <LiveSession
                state={state}
                recording={recording}
                batteryPercent={batteryPercent}
                onEnd={() => controller.endSession()}
            />
        )
    }
    if (state.phase === 'ended') {
        return (
            <EndedSession
                reason={state.reason}
                onConnectAgain={() => controller.startSearch()}
                onDone={() => navigation.goBack()}
            />
        )
    }
    return (
        <ScrollScreen
            title="Find your sensor"
            navigationButton="close"
            footer={
                <Button
                    variant="secondary"
                    label="Manual entry"
                    onPress={() => navigation.replace('ManualEntry', route.params)}
                />
            }
        >
            <SensorSearch
                state={state}
                onSearch={() => controller.startSearch()}
                onConnect={device => controller.connect(device)}
            />
        </ScrollScreen>
    )
}
