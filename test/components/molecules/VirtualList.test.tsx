import { render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import VirtualList from '@ripline/components/molecules/VirtualList'

jest.useFakeTimers()

const createList = names => (
    <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
)

function findLayoutHandler(element) {
    return element.props.onLayout ?? findLayoutHandler(element.parent)
}

it('ignores the layout event of a row that a search has removed', () => {
    render(createList(['Ball', 'Flat', 'Rush']))
    const reportLayout = findLayoutHandler(screen.getByText('Rush'))

    screen.rerender(createList(['Ball']))

    expect(() => reportLayout({ nativeEvent: { layout: { width: 1, height: 1 } } })).not.toThrow()
})
