import type { ReactNode } from 'react'

import BottomSheet, { type BottomSheetProps } from './BottomSheet'
import SearchableList, { type SearchableListProps } from './SearchableList'

interface PickerSheetProps<Item>
    extends SearchableListProps<Item>,
        Pick<BottomSheetProps, 'visible' | 'title' | 'onClose' | 'footer'> {
    /** Sheets and dialogs that open over this sheet. */
    children?: ReactNode
}

/** The search text resets each time it opens. The caller closes it when a row is picked. */
export default function PickerSheet<Item>({
    visible,
    title,
    onClose,
    footer,
    children,
    ...listProps
}: PickerSheetProps<Item>) {
    return (
        <BottomSheet
            visible={visible}
            title={title}
            onClose={onClose}
            footer={footer}
            scrollable={false}
            fullHeight
        >
            <SearchableList {...listProps} />
            {children}
        </BottomSheet>
    )
}
