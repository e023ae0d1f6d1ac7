import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import IconTile from '@ripline/components/atoms/IconTile'
import ListRow from '@ripline/components/molecules/ListRow'
import PartPicture from '@ripline/components/molecules/PartPicture'
import {
    type BoxContents,
    listBoxedParts,
    type ProductSearchResult,
} from '@ripline/domain/catalogue/productSearch'
import { formatCount, joinDetails } from '@ripline/domain/format'
import { spacing } from '@ripline/theme'

interface ProductResultCardProps {
    result: ProductSearchResult
    onPick: (contents: BoxContents) => void
}

function describeContents(contents: BoxContents): string {
    const parts = listBoxedParts(contents)
    return joinDetails(
        contents.tops.length > 1
            ? [formatCount(contents.tops.length, 'top'), formatCount(parts.length, 'part')]
            : parts.map(part => part.name),
    )
}

/** A Random Booster lists its possible tops in place, so that choosing one costs no extra tap. */
function ProductResultCard({ result, onPick }: ProductResultCardProps) {
    const { product, productName, possibleContents } = result
    return (
        <Card padded={false} style={styles.card}>
            {product.isRandomBooster && (
                <ListRow
                    isFirst
                    leading={
                        <View style={styles.boosterIcon}>
                            <IconTile icon="help" color="weight" />
                        </View>
                    }
                    title={productName}
                    subtitle={joinDetails([product.code, 'Which top did it hold?'])}
                />
            )}
            {possibleContents.map((contents, index) => {
                const [firstPart] = listBoxedParts(contents)
                return (
                    <ListRow
                        key={index}
                        chevron
                        isFirst={!product.isRandomBooster}
                        leading={firstPart && <PartPicture part={firstPart} size={PICTURE_SIZE} />}
                        title={
                            product.isRandomBooster
                                ? joinDetails(contents.tops.map(top => top.name))
                                : productName
                        }
                        subtitle={joinDetails([
                            !product.isRandomBooster && product.code,
                            describeContents(contents),
                        ])}
                        onPress={() => onPick(contents)}
                    />
                )
            })}
        </Card>
    )
}

export default memo(ProductResultCard)

const PICTURE_SIZE = 52

const styles = StyleSheet.create({
    card: { marginBottom: spacing.md },
    boosterIcon: { width: PICTURE_SIZE, alignItems: 'center' },
})
