import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Divider from '@ripline/components/atoms/Divider'
import Text from '@ripline/components/atoms/Text'
import Section from '@ripline/components/molecules/Section'
import { listProductCodes } from '@ripline/domain/catalogue/productSearch'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectProductSearchIndex } from '@ripline/store/catalogue/catalogueSelectors'
import { spacing } from '@ripline/theme'
import type { CatalogPart } from '@ripline/types/records'

interface PartFactsSectionProps {
    part: CatalogPart
}

/** Renders nothing for a part without a code, an alias or a product. */
export default function PartFactsSection({ part }: PartFactsSectionProps) {
    const productIndex = useAppSelector(selectProductSearchIndex)
    const facts = [
        { label: 'Code', text: part.code === part.name ? '' : part.code },
        { label: 'Also known as', text: part.aliases.join(', ') },
        { label: 'Comes in', text: listProductCodes(productIndex, part.id).join(', ') },
    ].filter(({ text }) => text !== '')
    if (facts.length === 0) {
        return null
    }
    return (
        <Section title="Details">
            <Card>
                {facts.map(({ label, text }, index) => (
                    <Fragment key={label}>
                        {index > 0 && <Divider />}
                        <View accessible style={styles.fact}>
                            <Text color="textMuted">{label}</Text>
                            <Text align="right" style={styles.text}>
                                {text}
                            </Text>
                        </View>
                    </Fragment>
                ))}
            </Card>
        </Section>
    )
}

const styles = StyleSheet.create({
    fact: { flexDirection: 'row', gap: spacing.lg },
    text: { flex: 1 },
})
