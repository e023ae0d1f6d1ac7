import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'

import { useAppDispatch } from '@ripline/hooks/storeHooks'
import { useDependencies } from '@ripline/hooks/useDependencies'
import { SensorController } from '@ripline/services/sensor/SensorController'
import type { SensorState } from '@ripline/services/sensor/sensorState'
import {
    recordReading,
    restartLiveSession,
    startLiveSession,
} from '@ripline/store/launches/liveSessionThunks'

/** Searches for the sensor on mount, records its readings, and disconnects on blur or unmount. */
export function useSensorController(initialComboId: string | undefined) {
    const dependencies = useDependencies()
    const dispatch = useAppDispatch()
    const isFocused = useIsFocused()
    const [state, setState] = useState<SensorState>({ phase: 'checkingAccess' })
    const [batteryPercent, setBatteryPercent] = useState<number | null>(null)
    const hasConnectedRef = useRef(false)
    const [controller] = useState(
        () =>
            new SensorController(dependencies, {
                onStateChange: setState,
                onSessionStart: device => {
                    dispatch(
                        hasConnectedRef.current
                            ? restartLiveSession(device)
                            : startLiveSession(device, { comboId: initialComboId }),
                    )
                    hasConnectedRef.current = true
                },
                onReading: rpm => dispatch(recordReading(rpm)),
                onBattery: setBatteryPercent,
            }),
    )

    useEffect(() => {
        controller.start()
        return () => controller.stop()
    }, [controller])

    useEffect(() => controller.setScreenFocused(isFocused), [controller, isFocused])

    return { controller, state, batteryPercent }
}
