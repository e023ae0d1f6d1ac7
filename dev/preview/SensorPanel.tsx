import { random } from 'lodash'
import { type FormEvent, useState } from 'react'

import type { SensorAvailability } from '@ripline/types/sensor'

import { FAKE_SENSOR_DEVICE, type FakeSensorClient } from '../../test/fakes/FakeSensorClient'
import PanelSelect from './PanelSelect'
import PanelSwitch from './PanelSwitch'

const AVAILABILITY_LABELS: Record<SensorAvailability, string> = {
    ready: 'On and allowed',
    permissionDenied: 'Permission denied',
    bluetoothOff: 'Turned off',
    locationOff: 'Location turned off',
    unsupported: 'Not supported',
}

interface SensorPanelProps {
    sensor: FakeSensorClient
}

export default function SensorPanel({ sensor }: SensorPanelProps) {
    const [rpmText, setRpmText] = useState('9500')
    const [status, setStatus] = useState('In the app, open Launch Log and connect the sensor.')

    function sendReading(rpm: number) {
        setStatus(sensor.isConnected ? `Sent ${rpm} RPM.` : 'The app is not connected.')
        sensor.sendReading(rpm)
    }

    function handleSubmit(event: FormEvent) {
        event.preventDefault()
        sendReading(Number(rpmText))
    }

    return (
        <section>
            <h2>Launcher sensor</h2>
            <form onSubmit={handleSubmit}>
                <input
                    aria-label="Speed in RPM"
                    type="number"
                    required
                    value={rpmText}
                    onChange={event => setRpmText(event.target.value)}
                />
                <button className="primary">Send</button>
                <button type="button" onClick={() => sendReading(random(8000, 11500))}>
                    Random
                </button>
            </form>
            <p role="status">{status}</p>
            <PanelSelect
                label="Bluetooth"
                options={AVAILABILITY_LABELS}
                onChange={availability => sensor.setAvailability(availability)}
            />
            <PanelSwitch
                label="Hide the sensor from scans"
                onChange={isHidden => sensor.setNearbyDevices(isHidden ? [] : [FAKE_SENSOR_DEVICE])}
            />
            <PanelSwitch
                label="Fail connections"
                onChange={shouldFail => sensor.setShouldFailConnections(shouldFail)}
            />
            <button onClick={() => sensor.dropLink()}>Drop the link</button>
        </section>
    )
}
