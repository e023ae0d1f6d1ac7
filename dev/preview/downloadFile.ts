import type { SharedFile } from '@ripline/types/dependencies'

/** Stands in for the share sheet. */
export async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new File([content], fileName, { type: mimeType }))
    link.download = fileName
    link.click()
    URL.revokeObjectURL(link.href)
}
