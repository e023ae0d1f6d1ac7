import type { Dayjs } from 'dayjs'
import { sumBy } from 'lodash'

import { LIMITS } from '@ripline/domain/limits.generated'
import type { Battle, Match, MatchResult } from '@ripline/types/records'

import { EVENTS, MATCH_NOTES } from './demoContent'
import { createMetadata, faker, pickByUsage } from './random'

interface ComboProfile {
    id: string
    strength: number
    usage: number
}

interface OpponentProfile {
    id: string
    combos: string[]
}

const FINISHES = [
    { finish: 'spin', points: 1, usage: 9 },
    { finish: 'over', points: 2, usage: 5 },
    { finish: 'burst', points: 2, usage: 2 },
    { finish: 'xtreme', points: 3, usage: 3 },
] as const

const DRAW = { result: 'draw', myPoints: 3, theirPoints: 3 } as const

/** Plays battles, rotating through both decks, until one side reaches `targetPoints`. */
function simulateBattles(myDeck: ComboProfile[], opponentDeck: string[], targetPoints: number) {
    const rounds: { battle: Battle; points: number }[] = []
    const sumPoints = (winner: Battle['winner']) =>
        sumBy(rounds, ({ battle, points }) => (battle.winner === winner ? points : 0))
    while (Math.max(sumPoints('me'), sumPoints('opponent')) < targetPoints) {
        const combo = myDeck[rounds.length % myDeck.length]!
        const { finish, points } = pickByUsage([...FINISHES])
        const battle: Battle = {
            winner: faker.datatype.boolean(combo.strength) ? 'me' : 'opponent',
            finish,
            myComboId: combo.id,
            opponentComboText: opponentDeck[rounds.length % opponentDeck.length]!,
        }
        rounds.push({ battle, points })
    }
    const result: MatchResult = sumPoints('me') >= targetPoints ? 'win' : 'loss'
    return {
        battles: rounds.map(round => round.battle),
        result,
        myPoints: Math.min(sumPoints('me'), LIMITS.Match.myPoints.maximum),
        theirPoints: Math.min(sumPoints('opponent'), LIMITS.Match.theirPoints.maximum),
    }
}

function createMatch(
    event: (typeof EVENTS)[number],
    time: Dayjs,
    combos: ComboProfile[],
    opponent: OpponentProfile,
): Match {
    const isDeckMatch = event.scoring === 'deck'
    const isResultOnly = event.scoring === 'result'
    const myDeck = isDeckMatch ? faker.helpers.shuffle(combos.slice(0, 3)) : [pickByUsage(combos)]
    const opponentDeck = faker.helpers.arrayElements(opponent.combos, myDeck.length)
    const targetPoints = isDeckMatch ? 5 : 4
    const { battles, ...simulatedScore } = simulateBattles(myDeck, opponentDeck, targetPoints)
    const score = isResultOnly && faker.datatype.boolean(0.1) ? DRAW : simulatedScore
    return {
        ...createMetadata(time),
        ...score,
        date: time.format('YYYY-MM-DD'),
        eventName: event.name,
        opponentId: opponent.id,
        myComboId: isDeckMatch ? null : myDeck[0]!.id,
        isComboDeleted: false,
        opponentComboText: isDeckMatch ? '' : opponentDeck[0]!,
        targetPoints: isResultOnly ? null : targetPoints,
        battles: isResultOnly ? [] : battles,
        notes: faker.datatype.boolean(0.25)
            ? faker.helpers.arrayElement(MATCH_NOTES[score.result])
            : '',
    }
}

export function createDemoMatches(
    today: Dayjs,
    combos: ComboProfile[],
    opponents: OpponentProfile[],
): Match[] {
    return EVENTS.flatMap(event => {
        const startTime = today.subtract(event.daysAgo, 'day').hour(14)
        return faker.helpers
            .arrayElements(opponents, event.matchCount)
            .map((opponent, index) =>
                createMatch(event, startTime.add(index * 25, 'minute'), combos, opponent),
            )
    })
}
