import { usePreventRemove } from '@react-navigation/native'

import Button from '@ripline/components/atoms/Button'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import EndedSession from '@ripline/components/organisms/launches/EndedSession'
import LiveSession from '@ripline/components/organisms/launches/LiveSession'
import SensorSearch from '@ripline/components/organisms/launches/SensorSearch'
import { useSensorController } from '@ripline/hooks/launches/useSensorController'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { isSessionLive } from '@ripline/services/sensor/sensorState'
import { selectCurrentRecording } from '@ripline/store/launches/liveSessionSlice'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function SensorScreen({ navigation, route }: RootScreenProps<'Sensor'>) {
    const { controller, state, batteryPercent } = useSensorController(route.params?.comboId)
    const recording = useAppSelector(selectCurrentRecording)
    // The footers of the phases share a position, so a double tap would also press the next one.
    const runFooterAction = useSingleSubmit((action: () => void) => action())

    // Android's back button and the iOS swipe act as "End session".
    usePreventRemove(isSessionLive(state), () => controller.endSession())

    if (isSessionLive(state) && recording) {
        return (
            <LiveSession
                state={state}
                recording={recording}
                batteryPercent={batteryPercent}
                onEnd={() => runFooterAction(() => controller.endSession())}
            />
        )
    }
    if (state.phase === 'ended') {
        return (
            <EndedSession
                reason={state.reason}
                onConnectAgain={() => runFooterAction(() => controller.startSearch())}
                onDone={() => runFooterAction(() => navigation.goBack())}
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
                    onPress={() =>
                        runFooterAction(() => navigation.replace('ManualEntry', route.params))
                    }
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
