/** Builds synthetic sensor frames from the layout in docs/sensor.md, without the decoder's code. */

export interface SensorState {
    /** Every launch since the sensor was cleared; the frames carry the last 50. */
    rpms: number[]
    /** Defaults to the length of `rpms`. */
    counter?: number
}

function encodeUint16(value: number): number[] {
    return [value % 256, Math.floor(value / 256)]
}

function buildFrame(type: number, payload: number[]): Uint8Array {
    const frame = new Uint8Array(17)
    frame.set([type, ...payload])
    return frame
}

export function buildStatusFrame(counter: number, batteryLevel = 255): Uint8Array {
    return buildFrame(0xa0, [0x3a, 0, 0, batteryLevel, 0, 0, 0, 0, ...encodeUint16(counter)])
}

/** Returns pages B0 to B7. `entryCount` overrides the count byte. */
export function buildHistoryFrames(
    { rpms, counter = rpms.length }: SensorState,
    entryCount = Math.min(rpms.length, 50),
): Uint8Array[] {
    const payload = new Uint8Array(112)
    payload.set(rpms.slice(-50).flatMap(encodeUint16))
    payload.set([...encodeUint16(Math.max(0, ...rpms)), ...encodeUint16(counter), entryCount], 102)
    const checksum = payload.reduce((sum, byte) => sum + byte, 0) % 256
    const pages = Array.from({ length: 7 }, (_, pageIndex) =>
        buildFrame(0xb0 + pageIndex, [...payload.subarray(pageIndex * 16, pageIndex * 16 + 16)]),
    )
    return [...pages, buildFrame(0xb7, [...new Uint8Array(15), checksum])]
}

export function buildCurveFrames(): Uint8Array[] {
    return [0x70, 0x71, 0x72, 0x73].map(type => buildFrame(type, encodeUint16(1000)))
}

/** Returns the 13 frames that the sensor sends for the last launch of `state`. */
export function buildLaunchFrames(state: SensorState): Uint8Array[] {
    return [
        buildStatusFrame(state.counter ?? state.rpms.length),
        ...buildHistoryFrames(state),
        ...buildCurveFrames(),
    ]
}

export function omitFrame(frames: Uint8Array[], type: number): Uint8Array[] {
    return frames.filter(frame => frame[0] !== type)
}
