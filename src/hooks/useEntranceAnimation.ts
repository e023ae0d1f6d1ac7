import {
    type CSSAnimationKeyframes,
    type CSSAnimationProperties,
    useReducedMotion,
} from 'react-native-reanimated'

import { ANIMATION_DURATION_MS } from '@ripline/theme'

/** Returns the style that plays `keyframes` when an `Animated.View` mounts, unless motion is reduced. */
export function useEntranceAnimation(
    keyframes: CSSAnimationKeyframes,
): CSSAnimationProperties | undefined {
    return useReducedMotion()
        ? undefined
        : {
              animationName: keyframes,
              animationDuration: ANIMATION_DURATION_MS,
              animationTimingFunction: 'ease-out',
          }
}
