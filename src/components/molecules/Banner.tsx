import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Icon, { type IconName } from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import Touchable from '@ripline/components/atoms/Touchable'
import { useAlertAnnouncement } from '@ripline/hooks/useAlertAnnouncement'
import { getTint, radii, sizes, spacing, useTheme } from '@ripline/theme'

interface BannerProps {
    message: string
    tone?: keyof typeof TONES
    icon?: IconName
    action?: { label: string; onPress: () => void }
}

const TONES = {
    offline: { color: 'info', icon: 'cloud-off-outline' },
    info: { color: 'info', icon: 'information-outline' },
    success: { color: 'success', icon: 'check-circle-outline' },
    warning: { color: 'warning', icon: 'alert-outline' },
    error: { color: 'error', icon: 'alert-circle-outline' },
} as const

// With less room, in points per unit of font scale, the action moves under the message.
const MIN_MESSAGE_WIDTH = 100

export default function Banner({ message, tone = 'info', icon, action }: BannerProps) {
    const { colors } = useTheme()
    const { fontScale } = useWindowDimensions()
    const { color, icon: toneIcon } = TONES[tone]
    const isAlert = tone === 'error' || tone === 'warning'
    useAlertAnnouncement(isAlert ? message : undefined)
    return (
        <View style={[styles.banner, { backgroundColor: getTint(colors[color]) }]}>
            <Icon name={icon ?? toneIcon} size={18} color={color} />
            <Text
                role={isAlert ? 'alert' : 'status'}
                accessibilityLiveRegion="polite"
                color={color}
                style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
            >
                {message}
            </Text>
            {action && (
                <Touchable onPress={() => action.onPress()} style={styles.action}>
                    <Text variant="control" color={color} align="right">
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: 10,
        paddingHorizontal: 14,
        borderRadius: radii.tile,
    },
    message: { flexGrow: 1, paddingVertical: spacing.sm + 2 },
    action: {
        minWidth: sizes.touchTarget,

        minHeight: sizes.touchTarget,
        justifyContent: 'center',
    },
})
