import { fireEvent, render, screen } from '@testing-library/react-native'
import { Image } from 'react-native'

import PartPicture from '@ripline/components/molecules/PartPicture'

const PART = { name: 'Phoenix Wing', type: 'blade', imageUrl: 'https://example.com/a.png' } as const

// The picture is decorative, so it has no role or label to query.
const hasIllustration = () => screen.UNSAFE_queryByProps({ viewBox: '0 0 100 100' }) !== null

beforeEach(() => {
    jest.spyOn(Image, 'getSize').mockImplementation(async (_uri, onSuccess) => onSuccess(200, 200))
})

it('shows the illustration until the photo has loaded', () => {
    render(<PartPicture part={PART} />)
    expect(hasIllustration()).toBe(true)

    fireEvent(screen.UNSAFE_getByType(Image), 'load')

    expect(hasIllustration()).toBe(false)
})

it('shows the illustration again when recycled for another photo', () => {
    render(<PartPicture part={PART} />)
    fireEvent(screen.UNSAFE_getByType(Image), 'load')

    screen.rerender(<PartPicture part={{ ...PART, imageUrl: 'https://example.com/b.png' }} />)

    expect(hasIllustration()).toBe(true)
})
