import BottomSheet, { type BottomSheetProps } from './BottomSheet'
import SearchableList, { type SearchableListProps } from './SearchableList'

interface PickerSheetProps<Item>
    extends SearchableListProps<Item>,
        Pick<BottomSheetProps, 'visible' | 'title' | 'onClose' | 'footer'> {}

/** The search text resets each time it opens. The caller closes it when a row is picked. */
export default function PickerSheet<Item>({
    visible,
    title,
    onClose,
    footer,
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
        </BottomSheet>
    )
}
