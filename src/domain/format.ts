/** Shown in place of a figure that cannot be calculated. */
export const NO_VALUE = '—'

/** Rounds and groups thousands: "10,412". */
export function formatInteger(value: number | null): string {
    return value === null ? NO_VALUE : String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',')
}

export function formatPercent(value: number | null): string {
    return value === null ? NO_VALUE : `${Math.round(value)}%`
}

/** Shows one decimal, or two when a measurement has them: "38.0 g", "34.85 g". */
export function formatWeight(weightG: number | null): string {
    return weightG === null ? NO_VALUE : `${weightG.toFixed(2).replace(/0$/, '')} g`
}

/** Formats "1 launch" or "1,284 launches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatInteger(count)} ${count === 1 ? singular : plural}`
}

export const formatLaunchCount = (count: number) => formatCount(count, 'launch', 'launches')

export const formatMatchCount = (count: number) => formatCount(count, 'match', 'matches')

/** Joins the present parts of a subtitle: "Basic Line · 34.9 g". */
export function joinDetails(details: (string | null | undefined | false)[]): string {
    return details.filter(Boolean).join(' · ')
}
