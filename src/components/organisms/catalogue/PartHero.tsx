import type { ComponentProps } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Glow from '@ripline/components/atoms/Glow'
import PartPicture from '@ripline/components/molecules/PartPicture'

interface PartHeroProps {
    part: ComponentProps<typeof PartPicture>['part']
    /** The picture's size as a share of the window height. */
    heightRatio: number
}

const GLOW_RATIO = 1.12

/** A part's large picture, sized so that the content under it starts on the first screen. */
export default function PartHero({ part, heightRatio }: PartHeroProps) {
    const size = Math.round(useWindowDimensions().height * heightRatio)
    return (
        <View style={[styles.hero, { width: size * GLOW_RATIO, height: size * GLOW_RATIO }]}>
            <Glow />
            <PartPicture part={part} size={size} tile={false} />
        </View>
    )
}

const styles = StyleSheet.create({
    hero: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
})
