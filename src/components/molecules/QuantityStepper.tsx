import { View } from 'react-native'

import IconButton from '@ripline/components/atoms/IconButton'
import Text from '@ripline/components/atoms/Text'
import { createStylesHook, radii } from '@ripline/theme'

interface QuantityStepperProps {
    value: number
    minimum: number
    maximum: number
    onChange: (value: number) => void
}

export default function QuantityStepper({
    value,
    minimum,
    maximum,
    onChange,
}: QuantityStepperProps) {
    const styles = useStyles()
    return (
        <View style={styles.stepper}>
            <IconButton
                icon="minus"
                color="text"
                label="Decrease quantity"
                disabled={value <= minimum}
                onPress={() => onChange(value - 1)}
            />
            <Text
                variant="number"
                align="center"
                accessibilityLiveRegion="polite"
                style={styles.value}
            >
                {value}
            </Text>
            <IconButton
                icon="plus"
                color="text"
                label="Increase quantity"
                disabled={value >= maximum}
                onPress={() => onChange(value + 1)}
            />
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    stepper: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        borderRadius: radii.control,
        backgroundColor: colors.surfaceRaised,
    },
    value: { minWidth: 32 },
}))
