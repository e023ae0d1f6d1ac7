import { Path } from 'react-native-svg'

import { getInitials, METAL_EDGE_COLOR, type ShapeProps } from './appearance'
import { buildSegmentPath, buildToothedPath } from './geometry'
import Hub from './Hub'

/** Attack blades have few deep teeth, defense blades many, and stamina blades a nearly round rim. */
export default function BladeShape({ name, seed, attack, style, colors, metalPaint }: ShapeProps) {
    const count = {
        attack: 3 + (seed % 2),
        defense: 6 + (seed % 3),
        stamina: 4 + (seed % 2),
        balance: 4 + (seed % 2),
    }[style]
    const depth = 2 + attack * 1.05
    const offsetDegrees = seed % 90
    return (
        <>
            <Path
                d={buildToothedPath({ count, radius: 48, depth, offsetDegrees })}
                fill={metalPaint}
                stroke={METAL_EDGE_COLOR}
                strokeWidth={0.8}
                strokeLinejoin="round"
            />
            <Path
                d={buildSegmentPath({
                    count,
                    radii: [33, 36.5],
                    coverage: 0.5,
                    offsetDegrees: offsetDegrees + 30,
                    skewDegrees: 8,
                })}
                fill="#4A5461"
                fillOpacity={0.55}
            />
            <Path
                d={buildToothedPath({
                    count,
                    radius: 32,
                    depth: depth * 0.45,
                    offsetDegrees: offsetDegrees + 14,
                })}
                fill={colors.base}
                stroke={colors.dark}
            />
            <Path
                d={buildSegmentPath({
                    count,
                    radii: [19, 26],
                    coverage: 0.55,
                    offsetDegrees,
                    skewDegrees: 16,
                })}
                fill={colors.light}
            />
            <Hub
                radius={15.5}
                label={getInitials(name)}
                labelColor={colors.light}
                metalPaint={metalPaint}
            />
        </>
    )
}
