import type { ReactNode } from 'react'
import { type AccessibilityProps, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import Divider from '@ripline/components/atoms/Divider'
import Icon from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import { type ColorName, createStylesHook, radii, sizes, spacing } from '@ripline/theme'

export interface ListRowProps
    extends Pick<
        AccessibilityProps,
        'role' | 'aria-checked' | 'accessibilityActions' | 'onAccessibilityAction'
    > {
    title: string
    titleColor?: ColorName
    /** Badges and marks that follow the title. */
    badge?: ReactNode
    subtitle?: string
    leading?: ReactNode
    /** A number at the end of the row, with `valueCaption` under it. */
    value?: string
    valueColor?: ColorName
    valueCaption?: string
    /** Static content at the end of the row. */
    trailing?: ReactNode
    /** A control at the end of the row, rendered outside the row's own button. */
    control?: ReactNode
    chevron?: boolean
    /** Rounds the top corners and omits the divider above the row. */
    isFirst?: boolean
    /** Rounds the bottom corners. */
    isLast?: boolean
    onPress?: () => void
    accessibilityLabel?: string
    /** Static content under the subtitle. */
    children?: ReactNode
}

export default function ListRow({
    title,
    titleColor,
    badge,
    subtitle,
    leading,
    value,
    valueColor,
    valueCaption,
    trailing,
    control,
    chevron = false,
    isFirst = false,
    isLast = false,
    onPress,
    accessibilityLabel,
    children,
    ...accessibilityProps
}: ListRowProps) {
    const styles = useStyles()
    const content = (
        <View style={[styles.content, Boolean(control) && styles.contentBeforeControl]}>
            {leading}
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text
                        variant="rowTitle"
                        color={titleColor}
                        numberOfLines={2}
                        style={styles.title}
                    >
                        {title}
                    </Text>
                    {badge}
                </View>
                {subtitle ? (
                    <Text variant="secondary" numberOfLines={2}>
                        {subtitle}
                    </Text>
                ) : null}
                {children}
            </View>
            {value !== undefined && (
                <View style={styles.value}>
                    <Text variant="number" color={valueColor}>
                        {value}
                    </Text>
                    {valueCaption ? <Text variant="secondary">{valueCaption}</Text> : null}
                </View>
            )}
            {trailing}
            {chevron && <Icon name="chevron-right" size={22} />}
        </View>
    )
    return (
        <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
            {onPress ? (
                <TouchableRipple
                    role="button"
                    aria-label={accessibilityLabel}
                    onPress={() => onPress()}
                    style={styles.target}
                    {...accessibilityProps}
                >
                    {content}
                </TouchableRipple>
            ) : (
                <View
                    accessible
                    role="group"
                    aria-label={accessibilityLabel}
                    style={styles.target}
                    {...accessibilityProps}
                >
                    {content}
                </View>
            )}
            {control ? <View style={styles.control}>{control}</View> : null}
            {!isFirst && <Divider style={styles.divider} />}
        </View>
    )
}

const HORIZONTAL_PADDING = 14

const useStyles = createStylesHook(({ colors }) => ({
    row: { flexDirection: 'row', backgroundColor: colors.surface, overflow: 'hidden' },
    first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    target: { flex: 1, justifyContent: 'center' },
    content: {
        minHeight: sizes.field,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: HORIZONTAL_PADDING,
        paddingVertical: 11,
    },
    contentBeforeControl: { paddingRight: spacing.xs },
    texts: { flex: 1, gap: 1 },
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 6,
        rowGap: 2,
    },
    title: { maxWidth: '100%' },
    value: { alignItems: 'flex-end' },
    control: { justifyContent: 'center', paddingRight: spacing.xs },
    divider: { position: 'absolute', top: 0, left: HORIZONTAL_PADDING, right: HORIZONTAL_PADDING },
}))
