import memoize from 'lodash/memoize'
import { StyleSheet } from 'react-native'

import type { Theme } from './themes'
import { useTheme } from './useTheme'

/** Returns a hook for a themed style sheet. `buildStyles` runs once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (theme: Theme) => Styles,
): () => Styles {
    const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)))
    return function useStyles() {
        return getStyles(useTheme())
    }
}
