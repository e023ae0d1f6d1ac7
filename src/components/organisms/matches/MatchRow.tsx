import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'

import Icon from '@ripline/components/atoms/Icon'
import ResultBadge from '@ripline/components/atoms/ResultBadge'
import SyncMark from '@ripline/components/atoms/SyncMark'
import Text from '@ripline/components/atoms/Text'
import ListRow from '@ripline/components/molecules/ListRow'
import { formatDay } from '@ripline/domain/dates'
import { joinDetails } from '@ripline/domain/format'
import { formatMatchup, formatScore, getOpponentLabel } from '@ripline/domain/matches/matchLabels'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'
import { selectOpponentsById } from '@ripline/store/opponents/opponentSelectors'
import type { Local, Match } from '@ripline/types/records'

interface MatchRowProps {
    match: Local<Match>
    /** `date` shows the day and the event, for a list of one opponent's matches. */
    titleField?: 'opponent' | 'date'
    /** Shows the start of the notes under the combos, instead of an icon. */
    showsNotes?: boolean
    isFirst?: boolean
    isLast?: boolean
}

/** Opens the match in the editor. */
function MatchRow({ match, titleField = 'opponent', showsNotes, isFirst, isLast }: MatchRowProps) {
    const navigation = useNavigation()
    const combosById = useAppSelector(selectAssembledCombosById)
    const opponentsById = useAppSelector(selectOpponentsById)
    const hasNotes = match.notes !== ''
    return (
        <ListRow
            isFirst={isFirst}
            isLast={isLast}
            leading={<ResultBadge result={match.result} />}
            title={
                titleField === 'opponent'
                    ? getOpponentLabel(opponentsById, match.opponentId)
                    : joinDetails([formatDay(match.date), match.eventName])
            }
            badge={
                <>
                    {hasNotes && !showsNotes && <Icon name="note-text-outline" size={16} />}
                    <SyncMark synced={match.synced} rejection={match.rejection} />
                </>
            }
            subtitle={formatMatchup(combosById, match)}
            value={formatScore(match)}
            onPress={() => navigation.navigate('MatchEditor', { matchId: match.id })}
        >
            {hasNotes && showsNotes && (
                <Text variant="secondary" color="text" numberOfLines={2}>
                    {match.notes}
                </Text>
            )}
        </ListRow>
    )
}

export default memo(MatchRow)
