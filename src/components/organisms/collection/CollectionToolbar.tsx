import countBy from 'lodash/countBy'

import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import SearchBar from '@ripline/components/molecules/SearchBar'
import { formatCount, formatInteger } from '@ripline/domain/format'
import { PART_TYPE_LABELS, PART_TYPES } from '@ripline/domain/partTypes'
import type { CollectionQuery } from '@ripline/hooks/collection/useCollectionQuery'

interface CollectionToolbarProps {
    query: CollectionQuery
}

export default function CollectionToolbar({ query }: CollectionToolbarProps) {
    const countsByType = countBy(query.entries, entry => entry.type)
    const offeredTypes = PART_TYPES.filter(type => type in countsByType || type === query.type)
    return (
        <>
            <SearchBar
                placeholder={`Search ${formatCount(query.entries.length, 'part')}`}
                accessibilityLabel="Search your parts"
                value={query.searchText}
                onChangeText={query.setSearchText}
            />
            <ChipRow>
                <Chip
                    variant="choice"
                    label="All"
                    selected={query.type === null}
                    onPress={() => query.setType(null)}
                />
                {offeredTypes.map(type => (
                    <Chip
                        key={type}
                        variant="choice"
                        label={`${PART_TYPE_LABELS[type].plural} ${formatInteger(
                            countsByType[type] ?? 0,
                        )}`}
                        selected={type === query.type}
                        onPress={() => query.setType(type)}
                    />
                ))}
            </ChipRow>
        </>
    )
}
