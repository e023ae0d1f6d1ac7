import { StyleSheet } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Text from '@ripline/components/atoms/Text'
import QuantityStepper from '@ripline/components/molecules/QuantityStepper'
import { LIMITS } from '@ripline/domain/limits.generated'
import { spacing } from '@ripline/theme'

interface QuantityRowProps {
    value: number
    maximum?: number
    onChange: (quantity: number) => void
}

export default function QuantityRow({
    maximum = LIMITS.OwnedPart.quantity.maximum,
    ...stepperProps
}: QuantityRowProps) {
    return (
        <Card style={styles.row}>
            <Text variant="rowTitle" style={styles.label}>
                Quantity
            </Text>
            <QuantityStepper
                {...stepperProps}
                minimum={LIMITS.OwnedPart.quantity.minimum}
                maximum={maximum}
            />
        </Card>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: 14 },
    label: { flex: 1 },
})
