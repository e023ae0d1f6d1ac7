import { type ReactElement, useMemo } from 'react'

import SectionHeader from '@ripline/components/molecules/SectionHeader'
import VirtualList from '@ripline/components/molecules/VirtualList'
import { formatInteger } from '@ripline/domain/format'
import type { SessionSummary } from '@ripline/domain/launches/sessionSummary'
import type { TechniqueComparison } from '@ripline/domain/launches/techniques'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'

import SessionRow from './SessionRow'
import TechniqueRow from './TechniqueRow'

interface LaunchLogListProps {
    header: ReactElement
    techniques: readonly TechniqueComparison[]
    summaries: readonly SessionSummary[]
    onOpenSession: (sessionId: string) => void
}

type ListItem = { key: string } & (
    | { type: 'header'; title: string; detail: string }
    | { type: 'technique'; technique: TechniqueComparison }
    | { type: 'session'; summary: SessionSummary }
)

function buildSection(title: string, detail: string, rows: ListItem[]): ListItem[] {
    return rows.length === 0 ? [] : [{ type: 'header', key: title, title, detail }, ...rows]
}

function buildItems(
    techniques: readonly TechniqueComparison[],
    summaries: readonly SessionSummary[],
): ListItem[] {
    const techniqueRows = techniques.map<ListItem>(technique => ({
        type: 'technique',
        key: `technique/${technique.label}`,
        technique,
    }))
    const sessionRows = summaries.map<ListItem>(summary => ({
        type: 'session',
        key: summary.session.id,
        summary,
    }))
    const hasLabels = techniques.some(({ label }) => label !== '')
    return [
        ...buildSection('Techniques', 'Consistency', hasLabels ? techniqueRows : []),
        ...buildSection('Sessions', `${formatInteger(summaries.length)} in total`, sessionRows),
    ]
}

export default function LaunchLogList({
    header,
    techniques,
    summaries,
    onOpenSession,
}: LaunchLogListProps) {
    const pullToRefresh = usePullToRefresh()
    const items = useMemo(() => buildItems(techniques, summaries), [techniques, summaries])
    const renderItem = ({ item, index }: { item: ListItem; index: number }) => {
        const position = {
            isFirst: items[index - 1]?.type !== item.type,
            isLast: items[index + 1]?.type !== item.type,
        }
        switch (item.type) {
            case 'header':
                return <SectionHeader title={item.title} detail={item.detail} />
            case 'technique':
                return <TechniqueRow {...position} technique={item.technique} />
            case 'session':
                return (
                    <SessionRow
                        {...position}
                        summary={item.summary}
                        onPress={() => onOpenSession(item.summary.session.id)}
                    />
                )
        }
    }
    return (
        <VirtualList
            {...pullToRefresh}
            data={items}
            keyExtractor={item => item.key}
            getItemType={item => item.type}
            renderItem={renderItem}
            ListHeaderComponent={header}
            tabIndex={0}
        />
    )
}
