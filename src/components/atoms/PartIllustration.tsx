import { memo, useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg'

import { getPartAppearance, type IllustratedPart } from './illustration/appearance'
import BitShape from './illustration/BitShape'
import BladeShape from './illustration/BladeShape'
import RatchetShape from './illustration/RatchetShape'
import RingShape from './illustration/RingShape'

interface PartIllustrationProps extends IllustratedPart {
    size: number
}

const SHAPES = { blade: BladeShape, ratchet: RatchetShape, bit: BitShape, other: RingShape }

/** An original drawing, computed from the part's type, name and ratings. */
function PartIllustration({ size, ...part }: PartIllustrationProps) {
    const gradientId = useId()
    const Shape = SHAPES[part.type]
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                        <Stop offset={0} stopColor="#F4F7FA" />
                        <Stop offset={0.35} stopColor="#A9B4C0" />
                        <Stop offset={0.55} stopColor="#E3E9EF" />
                        <Stop offset={1} stopColor="#77828F" />
                    </LinearGradient>
                </Defs>
                <Shape {...getPartAppearance(part)} metalPaint={`url(#${gradientId})`} />
            </Svg>
        </View>
    )
}

export default memo(PartIllustration)
