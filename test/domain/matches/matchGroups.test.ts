import { buildMatchListItems, listEvents } from '@ripline/domain/matches/matchGroups'

import { matchFactory } from '../../factories/records'

const matches = [
    matchFactory.build({ id: 'a', date: '2027-01-09', eventName: 'Open', result: 'loss' }),
    matchFactory.build({ id: 'b', date: '2027-01-09' }),
    matchFactory.build({ id: 'c', date: '2027-01-09', eventName: 'open' }),
    matchFactory.build({ id: 'd', date: '2027-01-05', eventName: 'Open' }),
    matchFactory.build({ id: 'e', date: '2027-01-02', eventName: '2026' }),
]

it('groups matches by day and event, newest first', () => {
    const labels = buildMatchListItems(matches).map(item =>
        item.type === 'header'
            ? `${item.group.date} ${item.group.eventName}`.trim()
            : item.match.id,
    )

    expect(labels.join(', ')).toBe(
        '2027-01-09 Open, a, c, 2027-01-09, b, 2027-01-05 Open, d, 2027-01-02 2026, e',
    )
})

it('gives each group its own record', () => {
    const [firstHeader] = buildMatchListItems(matches)

    expect(firstHeader.group.resultCounts).toEqual({ winCount: 1, lossCount: 1, drawCount: 0 })
})

it('lists each named event once, the last played first', () => {
    expect(listEvents(matches).map(event => event.eventName)).toEqual(['Open', '2026'])
})
