import { View } from 'react-native'

import Badge from '@ripline/components/atoms/Badge'

interface MeanChangeBadgeProps {
    changePercent: number
    dayCount: number
}

export default function MeanChangeBadge({ changePercent, dayCount }: MeanChangeBadgeProps) {
    if (changePercent === 0) {
        return <Badge label={`Same as previous ${dayCount} days`} />
    }
    const isIncrease = changePercent > 0
    const label = `${Math.abs(changePercent)}% on previous ${dayCount} days`
    return (
        <View accessible role="img" aria-label={`${isIncrease ? 'Up' : 'Down'} ${label}`}>
            <Badge
                label={label}
                icon={isIncrease ? 'arrow-up' : 'arrow-down'}
                color={isIncrease ? 'success' : 'warning'}
            />
        </View>
    )
}
