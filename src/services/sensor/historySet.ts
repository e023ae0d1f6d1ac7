import { FRAME_LENGTH, FRAME_TYPES } from './protocol'

const PAGE_COUNT = FRAME_TYPES.lastHistoryPage - FRAME_TYPES.firstHistoryPage + 1
const PAYLOAD_LENGTH = FRAME_LENGTH - 1
const MAX_ENTRY_COUNT = 50

// Offsets into the concatenated payloads, which start with the 16-bit entries.
const COUNTER_OFFSET = 104
const ENTRY_COUNT_OFFSET = 106

/** The sensor's stored launches at one moment. */
export interface HistorySet {
    /** The number of launches since the sensor was last cleared, modulo 65536. */
    counter: number
    /** The most recent launches, oldest first. */
    rpms: number[]
}

/** Decodes `pagesByType`. Returns null for a missing page, a wrong `checksum` or a count above 50. */
export function decodeHistorySet(
    pagesByType: ReadonlyMap<number, Uint8Array>,
    checksum: number,
): HistorySet | null {
    // The checksum alone does not detect a lost page of zeros.
    if (pagesByType.size !== PAGE_COUNT) {
        return null
    }

    const payload = new Uint8Array(PAGE_COUNT * PAYLOAD_LENGTH)
    pagesByType.forEach((page, type) => {
        payload.set(page.subarray(1), (type - FRAME_TYPES.firstHistoryPage) * PAYLOAD_LENGTH)
    })
    const view = new DataView(payload.buffer)
    const entryCount = view.getUint8(ENTRY_COUNT_OFFSET)
    const payloadSum = payload.reduce((sum, byte) => sum + byte, 0)
    if (payloadSum % 256 !== checksum || entryCount > MAX_ENTRY_COUNT) {
        return null
    }

    return {
        counter: view.getUint16(COUNTER_OFFSET, true),
        rpms: Array.from({ length: entryCount }, (_, index) => view.getUint16(index * 2, true)),
    }
}
