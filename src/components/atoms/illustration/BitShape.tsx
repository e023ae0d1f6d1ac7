import { Path, Rect } from 'react-native-svg'

import { METAL_EDGE_COLOR, type ShapeProps } from './appearance'

const TIP_PATHS: Record<ShapeProps['style'], string> = {
    attack: 'M33 58H67L62 72V88H38V72Z',
    defense: 'M33 58H67L51.5 91H48.5Z',
    stamina: 'M33 58H67L61 72V79A11 11 0 0 1 39 79V72Z',
    balance: 'M33 58H67L56 86H44Z',
}

/** A side view. The highest rating selects a flat, needle or ball tip; a tie gives a taper. */
export default function BitShape({ style, colors, metalPaint }: ShapeProps) {
    return (
        <>
            <Path
                d="M43 9H57V18H54V23H57V40H43V23H46V18H43Z"
                fill={metalPaint}
                stroke={METAL_EDGE_COLOR}
                strokeWidth={0.8}
            />
            <Path
                d={TIP_PATHS[style]}
                fill={colors.base}
                stroke={colors.dark}
                strokeLinejoin="round"
            />
            <Rect x={30} y={47} width={40} height={15} rx={2} fill={colors.dark} />
            <Path
                d="M35 49V60M41 49V60M47 49V60M53 49V60M59 49V60M65 49V60"
                stroke={colors.base}
                strokeWidth={3}
            />
            <Rect
                x={16}
                y={37}
                width={68}
                height={11}
                rx={5.5}
                fill={colors.light}
                stroke={colors.dark}
            />
        </>
    )
}
