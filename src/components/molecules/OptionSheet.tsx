import type { ReactNode } from 'react'
import { View } from 'react-native'

import Icon, { type IconName } from '@ripline/components/atoms/Icon'

import BottomSheet from './BottomSheet'
import ListRow from './ListRow'

export interface SheetOption<Value> {
    value: Value
    label: string
    description?: string
    icon?: IconName
    destructive?: boolean
}

interface OptionSheetProps<Value> {
    visible: boolean
    title: string
    options: readonly SheetOption<Value>[]
    /** When set, the options are radio buttons; otherwise they are actions. */
    selectedValue?: Value | null
    /** Called after `onClose`. */
    onSelect: (value: Value) => void
    onClose: () => void
    /** Content above the options. */
    children?: ReactNode
}

export default function OptionSheet<Value extends string | number>({
    options,
    selectedValue,
    onSelect,
    children,
    ...sheetProps
}: OptionSheetProps<Value>) {
    const isRadioGroup = selectedValue !== undefined
    return (
        <BottomSheet {...sheetProps}>
            {children}
            <View role={isRadioGroup ? 'radiogroup' : undefined}>
                {options.map(({ value, label, description, icon, destructive }, index) => (
                    <ListRow
                        key={value}
                        role={isRadioGroup ? 'radio' : 'button'}
                        aria-checked={isRadioGroup ? value === selectedValue : undefined}
                        title={label}
                        titleColor={destructive ? 'error' : 'text'}
                        subtitle={description}
                        leading={
                            icon && <Icon name={icon} color={destructive ? 'error' : 'textMuted'} />
                        }
                        trailing={value === selectedValue && <Icon name="check" color="accent" />}
                        isFirst={index === 0}
                        isLast={index === options.length - 1}
                        onPress={() => {
                            sheetProps.onClose()
                            onSelect(value)
                        }}
                    />
                ))}
            </View>
        </BottomSheet>
    )
}
