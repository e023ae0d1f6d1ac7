const darkPalette = {
    background: '#0D1015',
    surface: '#171C24',
    surfaceRaised: '#222A35',
    outline: '#2E3846',
    text: '#F2F5F8',
    textMuted: '#9AA7B6',
    primary: '#FFD83D',
    onPrimary: '#17130A',
    accent: '#FFD83D',
    success: '#4ADE8B',
    error: '#FF8585',
    onError: '#17130A',
    info: '#66B0FF',
    warning: '#FFA94D',
    weight: '#B9A6FF',
    scrim: '#000000B3',
}

const lightPalette: typeof darkPalette = {
    background: '#F3F5F8',
    surface: '#FFFFFF',
    surfaceRaised: '#E9EDF2',
    outline: '#D5DCE5',
    text: '#10151C',
    textMuted: '#536071',
    primary: '#FFD83D',
    onPrimary: '#17130A',
    accent: '#0B5FB3',
    success: '#086B3A',
    error: '#B42726',
    onError: '#FFFFFF',
    info: '#145FBA',
    warning: '#9A4C00',
    weight: '#6146C7',
    scrim: '#10151C80',
}

/** Adds a colour for each match result, rating and finish, named as its value in a record. */
function addGameColors(palette: typeof darkPalette) {
    return {
        ...palette,
        win: palette.success,
        loss: palette.error,
        draw: palette.textMuted,
        attack: palette.info,
        defense: palette.success,
        stamina: palette.warning,
        spin: palette.success,
        over: palette.info,
        burst: palette.error,
        xtreme: palette.warning,
    }
}

export const darkColors = addGameColors(darkPalette)
export const lightColors = addGameColors(lightPalette)

export type Colors = typeof darkColors
export type ColorName = keyof Colors

/** Returns a `#RRGGBB` colour at 15% opacity, the background of badges and tinted tiles. */
export function getTint(color: string): string {
    return `${color}26`
}
