import { fireEvent, render, screen } from '@testing-library/react-native'

import ErrorBoundary from '@ripline/components/molecules/ErrorBoundary'
import Text from '@ripline/components/atoms/Text'

afterEach(() => jest.restoreAllMocks())

it('mounts the subtree again on Retry', () => {
    jest.spyOn(console, 'error').mockImplementation()
    let shouldThrow = true
    function Content() {
        if (shouldThrow) {
            throw new Error('render failed')
        }
        return <Text>Recovered</Text>
    }
    render(
        <ErrorBoundary>
            <Content />
        </ErrorBoundary>,
    )

    shouldThrow = false
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

    expect(screen.getByText('Recovered')).toBeOnTheScreen()
})
