import fc from 'fast-check'
import range from 'lodash/range'

import { LaunchDecoder } from '@ripline/services/sensor/LaunchDecoder'

import {
    buildCurveFrames,
    buildHistoryFrames,
    buildLaunchFrames,
    buildStatusFrame,
    omitFrame,
} from '../../factories/sensorFrames'

const PROPERTY_OPTIONS = { seed: 909, numRuns: 300 }

function decodeRpms(decoder, frames) {
    return frames
        .flatMap(frame => decoder.decodeFrame(frame))
        .filter(event => event.type === 'launch')
        .map(event => event.rpm)
}

function createDecoderWithBaseline(state) {
    const decoder = new LaunchDecoder()
    decodeRpms(decoder, buildHistoryFrames(state))
    return decoder
}

describe('the first history set', () => {
    const state = { rpms: [7000, 8000, 9000] }

    it.each([
        ['alone', buildHistoryFrames(state)],
        ['after a status frame', [buildStatusFrame(3), ...buildHistoryFrames(state)]],
        ['before curve pages', [...buildHistoryFrames(state), ...buildCurveFrames()]],
        [
            'after a status frame with another counter',
            [buildStatusFrame(2), ...buildLaunchFrames(state).slice(1)],
        ],
    ])('yields no launch when it arrives %s', (_, frames) => {
        expect(decodeRpms(new LaunchDecoder(), frames)).toEqual([])
    })

    it('yields only its newest entry when it is a live launch', () => {
        expect(decodeRpms(new LaunchDecoder(), buildLaunchFrames(state))).toEqual([9000])
    })

    it("is not confirmed by a later launch's curve pages", () => {
        const frames = [
            buildStatusFrame(3),
            ...buildHistoryFrames(state),
            ...buildLaunchFrames({ rpms: [7000, 8000, 9000, 6000] }),
        ]
        expect(decodeRpms(new LaunchDecoder(), frames)).toEqual([6000])
    })

    it("is not confirmed by the next connection's curve pages", () => {
        const decoder = new LaunchDecoder()
        decodeRpms(decoder, [buildStatusFrame(3), ...buildHistoryFrames(state)])
        decoder.startConnection()
        expect(decodeRpms(decoder, buildCurveFrames())).toEqual([])
    })
})

describe('after the baseline', () => {
    it('yields a launch without waiting for its curve pages', () => {
        const decoder = createDecoderWithBaseline({ rpms: [] })
        expect(decodeRpms(decoder, buildHistoryFrames({ rpms: [8200] }))).toEqual([8200])
    })

    it.each([1, 8, 9, 40, 48, 49, 50, 51, 300])('reads launch number %i', launchNumber => {
        const rpms = range(1000, 999 + launchNumber)
        const decoder = createDecoderWithBaseline({ rpms })
        expect(decodeRpms(decoder, buildLaunchFrames({ rpms: [...rpms, 9541] }))).toEqual([9541])
    })

    it('yields a launch when the counter wraps to 0', () => {
        const decoder = createDecoderWithBaseline({ rpms: [7000], counter: 65535 })
        const frames = buildLaunchFrames({ rpms: [7000, 8000], counter: 0 })
        expect(decodeRpms(decoder, frames)).toEqual([8000])
    })

    it('yields the 50 stored launches when more were missed', () => {
        const decoder = createDecoderWithBaseline({ rpms: [] })
        const frames = buildHistoryFrames({ rpms: range(1000, 1060) })
        expect(decodeRpms(decoder, frames)).toEqual(range(1010, 1060))
    })

    it('takes a new baseline when the sensor was cleared', () => {
        const decoder = createDecoderWithBaseline({ rpms: range(1000, 1030) })
        const frames = [
            ...buildHistoryFrames({ rpms: [5000, 6000] }),
            ...buildLaunchFrames({ rpms: [5000, 6000, 7000] }),
        ]
        expect(decodeRpms(decoder, frames)).toEqual([7000])
    })

    it('passes on a value outside the valid rpm range', () => {
        const decoder = createDecoderWithBaseline({ rpms: [] })
        expect(decodeRpms(decoder, buildLaunchFrames({ rpms: [45000] }))).toEqual([45000])
    })

    it('accepts a set in which every page is repeated', () => {
        const decoder = createDecoderWithBaseline({ rpms: [] })
        const frames = buildLaunchFrames({ rpms: [8200] }).flatMap(frame => [frame, frame])
        expect(decodeRpms(decoder, frames)).toEqual([8200])
    })

    it('ignores frames of unknown types and lengths within a set', () => {
        const decoder = createDecoderWithBaseline({ rpms: [] })
        const frames = buildLaunchFrames({ rpms: [8200] })
        frames.splice(4, 0, new Uint8Array(17).fill(0xa1), Uint8Array.of(0xb0), new Uint8Array())
        expect(decodeRpms(decoder, frames)).toEqual([8200])
    })
})

describe('an invalid history set', () => {
    const frames = buildHistoryFrames({ rpms: [8200] })

    it.each([
        ['a wrong checksum', frames.with(0, frames[0].with(1, 0xff))],
        ['a missing page of zeros', omitFrame(frames, 0xb3)],
        ['an entry count of 51', buildHistoryFrames({ rpms: [8200] }, 51)],
        [
            'a page of a set that lost its checksum',
            [...omitFrame(frames, 0xb7), ...omitFrame(frames, 0xb3)],
        ],
    ])('is rejected for %s', (_, invalidFrames) => {
        const decoder = createDecoderWithBaseline({ rpms: [] })
        expect(invalidFrames.flatMap(frame => decoder.decodeFrame(frame))).toEqual([
            { type: 'historyRejected' },
        ])
    })

    it('is not completed by pages of the previous connection', () => {
        const decoder = createDecoderWithBaseline({ rpms: [] })
        decodeRpms(decoder, frames.slice(0, 4))
        decoder.startConnection()
        expect(decodeRpms(decoder, frames.slice(4))).toEqual([])
    })
})

describe('a status frame', () => {
    it('reports the battery as a percentage of 255', () => {
        const decoder = createDecoderWithBaseline({ rpms: [] })
        expect(decoder.decodeFrame(buildStatusFrame(0, 245))).toEqual([
            { type: 'battery', percent: 96 },
        ])
    })

    it('marks the history as outdated when its counter differs from the baseline', () => {
        const decoder = createDecoderWithBaseline({ rpms: [] })
        expect(decoder.decodeFrame(buildStatusFrame(1))).toContainEqual({ type: 'historyOutdated' })
    })
})

describe('properties', () => {
    it('never throws on any bytes', () => {
        const knownTypeFrame = fc
            .tuple(
                fc.constantFrom(0xa0, 0x70, 0x73, ...range(0xb0, 0xb8)),
                fc.uint8Array({ minLength: 16, maxLength: 16 }),
            )
            .map(([type, payload]) => Uint8Array.of(type, ...payload))
        const validChecksumSet = fc
            .tuple(fc.array(fc.nat(65535)), fc.nat(65535), fc.nat(255))
            .map(([rpms, counter, entryCount]) => buildHistoryFrames({ rpms, counter }, entryCount))
        const frameGroup = fc.oneof(
            fc.array(fc.uint8Array({ maxLength: 40 })),
            fc.array(knownTypeFrame),
            validChecksumSet,
        )

        fc.assert(
            fc.property(fc.array(frameGroup, { maxLength: 30 }), frameGroups => {
                expect(() => decodeRpms(new LaunchDecoder(), frameGroups.flat())).not.toThrow()
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('yields every launch once and in order, whichever frames are lost or repeated', () => {
        const launch = fc.record({
            rpm: fc.integer({ min: 1, max: 30000 }),
            lostFrameIndexes: fc.array(fc.nat(12), { maxLength: 2 }),
            transmissionCount: fc.nat(2),
        })

        fc.assert(
            fc.property(fc.array(launch, { maxLength: 50, size: 'max' }), launches => {
                const storedRpms = range(1000, 1020)
                const decoder = createDecoderWithBaseline({ rpms: storedRpms })
                const frames = launches.flatMap(({ rpm, lostFrameIndexes, transmissionCount }) => {
                    storedRpms.push(rpm)
                    const deliveredFrames = buildLaunchFrames({ rpms: storedRpms }).filter(
                        (_, frameIndex) => !lostFrameIndexes.includes(frameIndex),
                    )
                    return range(transmissionCount).flatMap(() => deliveredFrames)
                })
                frames.push(...buildHistoryFrames({ rpms: storedRpms }))

                expect(decodeRpms(decoder, frames)).toEqual(launches.map(({ rpm }) => rpm))
            }),
            PROPERTY_OPTIONS,
        )
    })
})
