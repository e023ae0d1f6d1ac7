import { Path } from 'react-native-svg'

import type { ShapeProps } from './appearance'
import { buildSegmentPath, buildToothedPath } from './geometry'

const HOLE_PATH = 'M50 23a27 27 0 1 0 .01 0Z'

/** The shape of a part of type `other`. */
export default function RingShape({ seed, attack, colors }: ShapeProps) {
    const count = 4 + (seed % 5)
    return (
        <>
            <Path
                d={buildToothedPath({ count, radius: 45, depth: 2 + attack * 0.6 }) + HOLE_PATH}
                fillRule="evenodd"
                fill={colors.base}
                stroke={colors.dark}
            />
            <Path
                d={buildSegmentPath({
                    count,
                    radii: [30, 36],
                    coverage: 0.5,
                    offsetDegrees: 10,
                    skewDegrees: 8,
                })}
                fill={colors.light}
            />
        </>
    )
}
