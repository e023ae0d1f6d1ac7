import SegmentedControl from '@ripline/components/atoms/SegmentedControl'
import OptionSheet from '@ripline/components/molecules/OptionSheet'
import {
    type CatalogueSort,
    reverseDirection,
    type SortAttribute,
    type SortDirection,
} from '@ripline/domain/catalogue/catalogueSort'

interface CatalogueSortSheetProps {
    visible: boolean
    sort: CatalogueSort
    onChange: (sort: CatalogueSort) => void
    onClose: () => void
}

interface SortOption {
    label: string
    defaultDirection: SortDirection
    directionLabels: Record<SortDirection, string>
}

const ALPHABETICAL = {
    defaultDirection: 'asc',
    directionLabels: { asc: 'A to Z', desc: 'Z to A' },
} as const

const NUMERIC = {
    defaultDirection: 'desc',
    directionLabels: { desc: 'Highest first', asc: 'Lowest first' },
} as const

export const SORT_OPTIONS: Record<SortAttribute, SortOption> = {
    generation: {
        label: 'Generation',
        defaultDirection: 'desc',
        directionLabels: { desc: 'Newest first', asc: 'Oldest first' },
    },
    name: { label: 'Name', ...ALPHABETICAL },
    type: {
        label: 'Type',
        defaultDirection: 'asc',
        directionLabels: { asc: 'Blades first', desc: 'Blades last' },
    },
    series: { label: 'Series', ...ALPHABETICAL },
    attack: { label: 'Attack', ...NUMERIC },
    defense: { label: 'Defense', ...NUMERIC },
    stamina: { label: 'Stamina', ...NUMERIC },
    weight: {
        label: 'Weight',
        defaultDirection: 'desc',
        directionLabels: { desc: 'Heaviest first', asc: 'Lightest first' },
    },
}

const ATTRIBUTE_OPTIONS = (Object.keys(SORT_OPTIONS) as SortAttribute[]).map(attribute => ({
    value: attribute,
    label: SORT_OPTIONS[attribute].label,
}))

export default function CatalogueSortSheet({
    sort,
    onChange,
    ...sheetProps
}: CatalogueSortSheetProps) {
    const { defaultDirection, directionLabels } = SORT_OPTIONS[sort.attribute]
    const directions = [defaultDirection, reverseDirection(defaultDirection)]
    const selectAttribute = (attribute: SortAttribute) => {
        if (attribute !== sort.attribute) {
            onChange({ attribute, direction: SORT_OPTIONS[attribute].defaultDirection })
        }
    }
    return (
        <OptionSheet
            {...sheetProps}
            title="Sort"
            options={ATTRIBUTE_OPTIONS}
            selectedValue={sort.attribute}
            onSelect={selectAttribute}
        >
            <SegmentedControl
                label="Direction"
                options={directions.map(value => ({ value, label: directionLabels[value] }))}
                value={sort.direction}
                onChange={direction => onChange({ ...sort, direction })}
            />
        </OptionSheet>
    )
}
