import type { ReactElement } from 'react'

import SectionHeader from '@ripline/components/molecules/SectionHeader'
import VirtualList from '@ripline/components/molecules/VirtualList'
import type { LaunchEntry } from '@ripline/domain/launches/launchEntries'
import { useDeleteLaunch } from '@ripline/hooks/launches/useDeleteLaunch'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'

import LaunchRow from './LaunchRow'

export interface LaunchSection {
    id: string
    title: string
    detail?: string
    entries: readonly LaunchEntry[]
}

interface LaunchListProps {
    sections: readonly LaunchSection[]
    header: ReactElement
    footer?: ReactElement | null
}

export default function LaunchList({ sections, header, footer }: LaunchListProps) {
    // The second tap of a double tap would hit the row that takes the deleted one's position.
    const deleteLaunch = useSingleSubmit(useDeleteLaunch())
    const items = sections.flatMap(section => [section, ...section.entries])
    const isEntryAt = (index: number) => 'launch' in (items[index] ?? {})
    return (
        <VirtualList
            data={items}
            keyExtractor={item => ('launch' in item ? item.launch.id : item.id)}
            getItemType={item => ('launch' in item ? 'launch' : 'header')}
            renderItem={({ item, index }) =>
                'launch' in item ? (
                    <LaunchRow
                        {...item}
                        isFirst={!isEntryAt(index - 1)}
                        isLast={!isEntryAt(index + 1)}
                        onDelete={deleteLaunch}
                    />
                ) : (
                    <SectionHeader title={item.title} detail={item.detail} />
                )
            }
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            tabIndex={0}
        />
    )
}
