import { decodeHistorySet, type HistorySet } from './historySet'
import { FRAME_LENGTH, FRAME_TYPES } from './protocol'

const STATUS_BATTERY_OFFSET = 4
const STATUS_COUNTER_OFFSET = 9
const CHECKSUM_OFFSET = 16
const MAX_BATTERY_LEVEL = 255
const COUNTER_MODULUS = 0x10000

export type DecoderEvent =
    | { type: 'launch'; rpm: number }
    | { type: 'battery'; percent: number }
    | { type: 'historyAccepted' }
    | { type: 'historyRejected' }
    /** A status frame's counter differs from that of the last accepted history set. */
    | { type: 'historyOutdated' }

/** Returns the launches of `history` that happened after `baselineCounter`, oldest first. */
function listNewRpms({ counter, rpms }: HistorySet, baselineCounter: number): number[] {
    const newLaunchCount = (counter - baselineCounter + COUNTER_MODULUS) % COUNTER_MODULUS
    if (newLaunchCount <= rpms.length) {
        return rpms.slice(rpms.length - newLaunchCount)
    }
    const wasSensorCleared = counter < baselineCounter
    return wasSensorCleared ? [] : rpms
}

/**
 * Turns the frames of one session with one sensor into events. It has no I/O and no timers.
 * A launch is identified by the sensor's counter, never by its value.
 */
export class LaunchDecoder {
    private readonly pagesByType = new Map<number, Uint8Array>()
    private baselineCounter: number | null = null
    private statusCounter: number | null = null
    /** The newest entry of the first history set: a live launch only if a curve page follows. */
    private unconfirmedRpm: number | null = null

    /** Never throws. A frame of an unknown type or length yields no events. */
    decodeFrame(frame: Uint8Array): DecoderEvent[] {
        if (frame.length !== FRAME_LENGTH) {
            return []
        }
        const view = new DataView(frame.buffer, frame.byteOffset, frame.length)
        const type = view.getUint8(0)

        if (type === FRAME_TYPES.status) {
            return this.decodeStatus(view)
        }
        if (type === FRAME_TYPES.checksum) {
            return this.completeHistorySet(view.getUint8(CHECKSUM_OFFSET))
        }
        if (type >= FRAME_TYPES.firstCurvePage && type <= FRAME_TYPES.lastCurvePage) {
            return this.confirmFirstLaunch()
        }
        if (type >= FRAME_TYPES.firstHistoryPage && type <= FRAME_TYPES.lastHistoryPage) {
            this.storeHistoryPage(type, frame)
        }
        return []
    }

    /** Discards the previous connection's frames. The baseline stays, so missed launches are found. */
    startConnection(): void {
        this.pagesByType.clear()
        this.statusCounter = null
        this.unconfirmedRpm = null
    }

    private decodeStatus(view: DataView): DecoderEvent[] {
        const batteryLevel = view.getUint8(STATUS_BATTERY_OFFSET)
        const events: DecoderEvent[] = [
            { type: 'battery', percent: Math.round((batteryLevel * 100) / MAX_BATTERY_LEVEL) },
        ]
        this.statusCounter = view.getUint16(STATUS_COUNTER_OFFSET, true)
        if (this.statusCounter !== this.baselineCounter) {
            this.unconfirmedRpm = null
            events.push({ type: 'historyOutdated' })
        }
        return events
    }

    private storeHistoryPage(type: number, frame: Uint8Array): void {
        if (type === FRAME_TYPES.firstHistoryPage) {
            this.pagesByType.clear()
        }
        this.pagesByType.set(type, frame)
        this.unconfirmedRpm = null
    }

    private completeHistorySet(checksum: number): DecoderEvent[] {
        const history = decodeHistorySet(this.pagesByType, checksum)
        this.pagesByType.clear()
        if (history === null) {
            return [{ type: 'historyRejected' }]
        }

        const events: DecoderEvent[] = [{ type: 'historyAccepted' }]
        if (this.baselineCounter !== null) {
            for (const rpm of listNewRpms(history, this.baselineCounter)) {
                events.push({ type: 'launch', rpm })
            }
        } else if (this.statusCounter === history.counter) {
            this.unconfirmedRpm = history.rpms.at(-1) ?? null
        }
        this.baselineCounter = history.counter
        return events
    }

    private confirmFirstLaunch(): DecoderEvent[] {
        // Curve pages follow the checksum, so any stored page belongs to a set that lost it.
        this.pagesByType.clear()
        const rpm = this.unconfirmedRpm
        this.unconfirmedRpm = null
        return rpm === null ? [] : [{ type: 'launch', rpm }]
    }
}
