import uniq from 'lodash/uniq'
import { StyleSheet, View } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import Card from '@ripline/components/atoms/Card'
import SegmentedControl from '@ripline/components/atoms/SegmentedControl'
import BottomSheet from '@ripline/components/molecules/BottomSheet'
import LabelledSlider from '@ripline/components/molecules/LabelledSlider'
import Section from '@ripline/components/molecules/Section'
import TextField from '@ripline/components/molecules/TextField'
import {
    type CatalogueFilters,
    EMPTY_FILTERS,
    listSeriesChoices,
    OWNERSHIP_LABELS,
    validateMaxWeight,
} from '@ripline/domain/catalogue/catalogueFilters'
import { MAX_RATING, RATING_LABELS, RATING_NAMES } from '@ripline/domain/catalogue/ratings'
import { formatCount } from '@ripline/domain/format'
import { PART_TYPE_LABELS, PART_TYPES } from '@ripline/domain/partTypes'
import { validateWeightFormat } from '@ripline/domain/weight'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectCatalogueSeries } from '@ripline/store/catalogue/catalogueSelectors'
import { spacing } from '@ripline/theme'

import FilterChipSection from './FilterChipSection'

interface CatalogueFilterSheetProps {
    visible: boolean
    filters: CatalogueFilters
    resultCount: number
    onChange: (changes: Partial<CatalogueFilters>) => void
    onClose: () => void
}

const OWNERSHIP_OPTIONS = (['all', 'owned', 'missing'] as const).map(value => ({
    value,
    label: OWNERSHIP_LABELS[value],
}))

/** Every change applies at once, so closing the sheet loses nothing. */
export default function CatalogueFilterSheet({
    visible,
    filters,
    resultCount,
    onChange,
    onClose,
}: CatalogueFilterSheetProps) {
    const allSeries = useAppSelector(selectCatalogueSeries)
    const resultLabel =
        resultCount === 0 ? 'No parts match' : `Show ${formatCount(resultCount, 'part')}`
    return (
        <BottomSheet
            visible={visible}
            title="Filters"
            onClose={onClose}
            actions={
                <Button variant="text" label="Reset" onPress={() => onChange(EMPTY_FILTERS)} />
            }
            footer={
                <Button
                    variant={resultCount === 0 ? 'secondary' : 'primary'}
                    label={resultLabel}
                    onPress={onClose}
                />
            }
        >
            <SegmentedControl
                label="In your collection"
                options={OWNERSHIP_OPTIONS}
                value={filters.ownership}
                onChange={ownership => onChange({ ownership })}
            />
            <View style={styles.chipSections}>
                <FilterChipSection
                    title="Type"
                    values={PART_TYPES}
                    selectedValues={filters.types}
                    getLabel={type => PART_TYPE_LABELS[type].singular}
                    onChange={types => onChange({ types })}
                />
                <FilterChipSection
                    title="Generation"
                    values={uniq(allSeries.map(({ generation }) => generation))}
                    selectedValues={filters.generations}
                    onChange={generations => onChange({ generations })}
                />
                <FilterChipSection
                    title="Series"
                    values={listSeriesChoices(allSeries, filters)}
                    selectedValues={filters.series}
                    onChange={series => onChange({ series })}
                />
            </View>
            <Section title="Weight">
                <View style={styles.weightRange}>
                    <TextField
                        label="Lightest"
                        unit="g"
                        inputMode="decimal"
                        value={filters.minWeightText}
                        error={validateWeightFormat(filters.minWeightText)}
                        onChangeText={minWeightText => onChange({ minWeightText })}
                        style={styles.weightField}
                    />
                    <TextField
                        label="Heaviest"
                        unit="g"
                        inputMode="decimal"
                        value={filters.maxWeightText}
                        error={validateMaxWeight(filters)}
                        onChangeText={maxWeightText => onChange({ maxWeightText })}
                        style={styles.weightField}
                    />
                </View>
            </Section>
            <Card style={styles.sliders}>
                {RATING_NAMES.map(ratingName => (
                    <LabelledSlider
                        key={ratingName}
                        label={`Minimum ${RATING_LABELS[ratingName].full.toLowerCase()}`}
                        value={filters[ratingName]}
                        valueText={filters[ratingName] === 0 ? 'Any' : `${filters[ratingName]}+`}
                        minimum={0}
                        maximum={MAX_RATING}
                        color={ratingName}
                        onChange={minimum => onChange({ [ratingName]: minimum })}
                    />
                ))}
            </Card>
        </BottomSheet>
    )
}

const styles = StyleSheet.create({
    chipSections: { gap: spacing.sm },
    sliders: { gap: 0, marginTop: spacing.sm, paddingBottom: spacing.xs },
    weightRange: { flexDirection: 'row', gap: spacing.md },
    weightField: { flex: 1 },
})
