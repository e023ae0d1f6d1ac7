import { Circle, Text } from 'react-native-svg'

import { fonts } from '@ripline/theme'

interface HubProps {
    radius: number
    label: string
    labelColor: string
    metalPaint: string
}

const FONT_SIZE = 15

/** The labelled centre of a blade or a ratchet. */
export default function Hub({ radius, label, labelColor, metalPaint }: HubProps) {
    return (
        <>
            <Circle
                cx={50}
                cy={50}
                r={radius}
                fill="#11161D"
                stroke={metalPaint}
                strokeWidth={2.4}
            />
            <Text
                x={50}
                y={50 + FONT_SIZE * 0.35}
                textAnchor="middle"
                fontFamily={fonts.display}
                fontSize={FONT_SIZE}
                fill={labelColor}
            >
                {label}
            </Text>
        </>
    )
}
