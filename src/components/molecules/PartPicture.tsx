import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import noop from 'lodash/noop'
import ScalableImage from 'react-native-scalable-image'

import type { IllustratedPart } from '@ripline/components/atoms/illustration/appearance'
import PartIllustration from '@ripline/components/atoms/PartIllustration'
import { createStylesHook, radii } from '@ripline/theme'

interface PartPictureProps {
    part: IllustratedPart & { imageUrl?: string | null }
    size?: number
    /** Set to false to omit the tile behind the picture. */
    tile?: boolean
}

const TILE_CONTENT_RATIO = 0.86

/** Shows the part's photo once it has loaded, and its illustration until then or without one. */
export default function PartPicture({ part, size = 52, tile = true }: PartPictureProps) {
    const styles = useStyles()
    const [loadedUrl, setLoadedUrl] = useState<string | null>(null)
    const { name, type, attack, defense, stamina, imageUrl } = part
    const contentSize = tile ? Math.round(size * TILE_CONTENT_RATIO) : size
    const isPhotoLoaded = loadedUrl !== null && loadedUrl === imageUrl
    return (
        <View
            aria-hidden
            style={[styles.centered, tile && styles.tile, { width: size, height: size }]}
        >
            {!isPhotoLoaded && (
                <PartIllustration
                    name={name}
                    type={type}
                    attack={attack}
                    defense={defense}
                    stamina={stamina}
                    size={contentSize}
                />
            )}
            {imageUrl ? (
                <View style={[StyleSheet.absoluteFill, styles.centered]}>
                    {/* ScalableImage ignores a changed `source`, and React 19 ignores its default `onSize`. */}
                    <ScalableImage
                        key={imageUrl}
                        source={{ uri: imageUrl }}
                        width={contentSize}
                        height={contentSize}
                        style={styles.photo}
                        onSize={noop}
                        onLoad={() => setLoadedUrl(imageUrl)}
                        onError={() => setLoadedUrl(null)}
                    />
                </View>
            ) : null}
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    centered: { alignItems: 'center', justifyContent: 'center' },
    photo: { borderRadius: radii.tile / 2 },
    tile: { borderRadius: radii.tile, backgroundColor: colors.surfaceRaised },
}))
