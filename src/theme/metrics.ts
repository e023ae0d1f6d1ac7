export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const

export const radii = { badge: 8, tile: 12, control: 14, card: 16, sheet: 24, pill: 999 } as const

export const sizes = {
    touchTarget: 44,
    button: 52,
    field: 56,
    /** Bottom padding that lets a list scroll clear of the floating button. */
    floatingButtonClearance: 88,
} as const

export const ANIMATION_DURATION_MS = 200
