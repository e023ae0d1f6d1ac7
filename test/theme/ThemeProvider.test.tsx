import { render, renderHook, screen } from '@testing-library/react-native'

import Text from '@ripline/components/atoms/Text'
import { createStylesHook, ThemeProvider } from '@ripline/theme'

it.each([
    ['dark', '#F2F5F8'],
    ['light', '#10151C'],
] as const)('applies the %s preference', (preference, expectedColor) => {
    render(
        <ThemeProvider preference={preference}>
            <Text>Ripline</Text>
        </ThemeProvider>,
    )

    expect(screen.getByText('Ripline')).toHaveStyle({ color: expectedColor })
})

it('builds a style sheet once per theme', () => {
    const buildStyles = jest.fn(() => ({ row: { flex: 1 } }))
    const useStyles = createStylesHook(buildStyles)

    renderHook(useStyles)
    renderHook(useStyles)

    expect(buildStyles).toHaveBeenCalledTimes(1)
})
