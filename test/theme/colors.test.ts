import { darkColors, getTint, lightColors } from '@ripline/theme/colors'

const MIN_CONTRAST = 4.5
const TEXT_COLORS = [
    'text',
    'textMuted',
    'accent',
    'success',
    'error',
    'info',
    'warning',
    'weight',
] as const

function parseColor(color: string) {
    const [red, green, blue, alpha = 255] = (color.match(/\w\w/g) ?? []).map(hex =>
        parseInt(hex, 16),
    )
    return { channels: [red!, green!, blue!], opacity: alpha / 255 }
}

/** Returns the WCAG relative luminance of `color` composited over `backdrop`. */
function calculateLuminance(color: string, backdrop = color) {
    const { channels, opacity } = parseColor(color)
    const backdropChannels = parseColor(backdrop).channels
    return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
        const value = (channels[index]! * opacity + backdropChannels[index]! * (1 - opacity)) / 255
        return (
            luminance +
            weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
        )
    }, 0)
}

function calculateContrast(foreground: string, background: string, backdrop?: string) {
    const luminances = [calculateLuminance(foreground), calculateLuminance(background, backdrop)]
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
    ['dark', darkColors],
    ['light', lightColors],
])('%s colours', (_scheme, colors) => {
    it.each(TEXT_COLORS)('keeps %s readable on every surface', name => {
        for (const surface of [colors.background, colors.surface, colors.surfaceRaised]) {
            expect(calculateContrast(colors[name], surface)).toBeGreaterThanOrEqual(MIN_CONTRAST)
        }
    })

    it.each(TEXT_COLORS)('keeps %s readable on its own tint', name => {
        for (const surface of [colors.background, colors.surface]) {
            expect(
                calculateContrast(colors[name], getTint(colors[name]), surface),
            ).toBeGreaterThanOrEqual(MIN_CONTRAST)
        }
    })

    it('keeps labels readable on solid fills', () => {
        expect(calculateContrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(
            MIN_CONTRAST,
        )
        expect(calculateContrast(colors.onError, colors.error)).toBeGreaterThanOrEqual(MIN_CONTRAST)
    })
})
