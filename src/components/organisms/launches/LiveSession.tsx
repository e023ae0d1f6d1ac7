import Button from '@ripline/components/atoms/Button'
import Banner from '@ripline/components/molecules/Banner'
import Screen from '@ripline/components/molecules/Screen'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import { useDoubleTapGuard } from '@ripline/hooks/useDoubleTapGuard'
import { RECONNECT_ATTEMPT_COUNT, type SensorStateIn } from '@ripline/services/sensor/sensorState'
import { selectSessionLaunches } from '@ripline/store/launches/launchSelectors'
import type { Recording } from '@ripline/store/launches/liveSessionSlice'
import { changeLiveSetup } from '@ripline/store/launches/liveSessionThunks'

import LiveLaunches from './LiveLaunches'
import SensorStatus from './SensorStatus'
import SessionSetupChips from './SessionSetupChips'
import UnsavedLaunchesBanner from './UnsavedLaunchesBanner'

interface LiveSessionProps {
    state: SensorStateIn<'connected' | 'reconnecting'>
    recording: Recording
    batteryPercent: number | null
    onEnd: () => void
}

export default function LiveSession({ state, recording, batteryPercent, onEnd }: LiveSessionProps) {
    const dispatch = useAppDispatch()
    // "End session" lies under the button that closes the technique sheet.
    const doubleTapGuard = useDoubleTapGuard()
    const hasLaunches = useAppSelector(
        rootState => selectSessionLaunches(rootState, recording.sessionId).length > 0,
    )

    return (
        <Screen
            title="Live session"
            actions={
                <SensorStatus
                    isConnected={state.phase === 'connected'}
                    batteryPercent={batteryPercent}
                />
            }
            banner={
                <>
                    {state.phase === 'reconnecting' && (
                        <Banner
                            tone="warning"
                            message={`Connection lost. Reconnecting (${state.attemptNumber} of ${RECONNECT_ATTEMPT_COUNT})… Hold the sensor’s button until its light flashes.`}
                        />
                    )}
                    <UnsavedLaunchesBanner />
                </>
            }
            toolbar={
                <SessionSetupChips
                    setup={recording}
                    note={hasLaunches ? 'A change starts a new session.' : undefined}
                    onChange={changes => {
                        dispatch(changeLiveSetup(changes))
                        doubleTapGuard.activate()
                        return true
                    }}
                />
            }
            footer={
                <Button
                    label="End session"
                    icon="stop"
                    disabled={doubleTapGuard.isActive}
                    onPress={onEnd}
                />
            }
        >
            <LiveLaunches recording={recording} />
        </Screen>
    )
}
