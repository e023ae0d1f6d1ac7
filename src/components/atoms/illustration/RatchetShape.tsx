import { Circle, Path } from 'react-native-svg'

import { getInitials, type ShapeProps } from './appearance'
import { buildSegmentPath } from './geometry'
import Hub from './Hub'

const GEAR_PATH = buildSegmentPath({ count: 18, radii: [26, 31], coverage: 0.5 })
const MAX_LABEL_LENGTH = 4

/** A name such as "9-60" gives the tab count and the label. */
export default function RatchetShape({ name, seed, colors, metalPaint }: ShapeProps) {
    const count = Math.max(1, Number(/^(\d)-/.exec(name)?.[1] ?? 2 + (seed % 5)))
    return (
        <>
            <Path
                d={buildSegmentPath({
                    count,
                    radii: [33, 45],
                    coverage: Math.min(0.5, count * 0.16),
                    offsetDegrees: seed % 60,
                    skewDegrees: 5,
                })}
                fill={colors.light}
                stroke={colors.dark}
                strokeLinejoin="round"
            />
            <Circle cx={50} cy={50} r={36} fill={colors.base} stroke={colors.dark} />
            <Path d={GEAR_PATH} fill={colors.dark} fillOpacity={0.7} />
            <Hub
                radius={21}
                label={name.length <= MAX_LABEL_LENGTH ? name : getInitials(name)}
                labelColor={colors.light}
                metalPaint={metalPaint}
            />
        </>
    )
}
