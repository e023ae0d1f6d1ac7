import Icon, { type IconName } from '@ripline/components/atoms/Icon'
import IconTile from '@ripline/components/atoms/IconTile'
import ListRow from '@ripline/components/molecules/ListRow'
import { showErrorToast } from '@ripline/components/molecules/toast'
import { useAppDispatch } from '@ripline/hooks/storeHooks'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { exportCsv, type ExportSubject } from '@ripline/store/export/exportThunks'

interface ExportRowProps {
    subject: ExportSubject
    icon: IconName
    /** Null when there is nothing to export. */
    countLabel: string | null
    isFirst?: boolean
}

export default function ExportRow({ subject, icon, countLabel, isFirst }: ExportRowProps) {
    const dispatch = useAppDispatch()
    const shareFile = useSingleSubmit(async () => {
        try {
            await dispatch(exportCsv(subject))
        } catch (error) {
            console.warn('export failed', error)
            showErrorToast('Could not export. Check that this phone has free space and try again.')
        }
    })
    const isEmpty = countLabel === null
    return (
        <ListRow
            isFirst={isFirst}
            leading={<IconTile icon={icon} />}
            title={`Export ${subject}`}
            titleColor={isEmpty ? 'textMuted' : undefined}
            subtitle={countLabel ?? 'Nothing to export yet'}
            trailing={!isEmpty && <Icon name="export-variant" size={20} />}
            onPress={isEmpty ? undefined : shareFile}
        />
    )
}
