import Text from '@ripline/components/atoms/Text'

export default function Disclaimer() {
    return (
        <Text variant="secondary" align="center">
            Ripline is an unofficial, fan-made tool with no affiliation to any official brand.
        </Text>
    )
}
