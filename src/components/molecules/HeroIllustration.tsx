import { StyleSheet, View } from 'react-native'

import Glow from '@ripline/components/atoms/Glow'
import PartIllustration from '@ripline/components/atoms/PartIllustration'

interface HeroIllustrationProps {
    /** `orbit` is the square arrangement of the Welcome screen; `row` is for empty states. */
    layout?: 'orbit' | 'row'
    width?: number
}

export default function HeroIllustration({ layout = 'row', width = 272 }: HeroIllustrationProps) {
    const isOrbit = layout === 'orbit'
    return (
        <View style={[styles.container, { width }, isOrbit && styles.square]}>
            {isOrbit && <Glow />}
            <View style={[styles.ratchet, isOrbit && styles.orbitingRatchet]}>
                <PartIllustration
                    type="ratchet"
                    name="9-60"
                    size={width * (isOrbit ? 0.23 : 0.26)}
                />
            </View>
            <PartIllustration
                type="blade"
                name={isOrbit ? 'Phoenix Wing' : 'Dran Sword'}
                attack={9}
                size={width * (isOrbit ? 0.58 : 0.48)}
            />
            <View style={[styles.bit, isOrbit && styles.orbitingBit]}>
                <PartIllustration
                    type="bit"
                    name={isOrbit ? 'Flat' : 'Ball'}
                    attack={isOrbit ? 9 : 1}
                    stamina={8}
                    size={width * (isOrbit ? 0.23 : 0.26)}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        alignSelf: 'center',
    },
    square: { aspectRatio: 1 },
    ratchet: { transform: [{ rotate: '-14deg' }] },
    bit: { transform: [{ rotate: '16deg' }] },
    orbitingRatchet: { position: 'absolute', left: 0, bottom: '14%' },
    orbitingBit: { position: 'absolute', right: 0, top: '11%' },
})
