/** Constants of the BeyBattle Pass (BX-09) protocol, which docs/sensor.md describes. */

export const DEVICE_NAME_PREFIX = 'BEYBLADE_TOOL'
export const SERVICE_UUID = '55c40000-f8eb-11ec-b939-0242ac120002'
export const WRITE_CHARACTERISTIC_UUID = '55c4f001-f8eb-11ec-b939-0242ac120002'
export const NOTIFY_CHARACTERISTIC_UUID = '55c4f002-f8eb-11ec-b939-0242ac120002'

/** The only bytes that may be written. Others erase the history or power the sensor off. */
export const COMMAND_BYTES = { readStatus: 0x51, readHistory: 0x74 } as const
export type CommandName = keyof typeof COMMAND_BYTES

export const FRAME_LENGTH = 17

/** The values of a frame's first byte. */
export const FRAME_TYPES = {
    firstCurvePage: 0x70,
    lastCurvePage: 0x73,
    status: 0xa0,
    firstHistoryPage: 0xb0,
    lastHistoryPage: 0xb6,
    checksum: 0xb7,
} as const
