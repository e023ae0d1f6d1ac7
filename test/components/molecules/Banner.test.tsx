import { render } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import Banner from '@ripline/components/molecules/Banner'

beforeEach(() => jest.clearAllMocks())

it('announces an error to VoiceOver', () => {
    render(<Banner tone="error" message="No connection" />)

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('No connection')
})

it('does not announce a status', () => {
    render(<Banner tone="offline" message="Offline" />)

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled()
})
