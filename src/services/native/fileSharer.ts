import { Base64 } from 'js-base64'
import Share from 'react-native-share'

import type { FileSharer } from '@ripline/types/dependencies'

export const fileSharer: FileSharer = {
    async shareFile({ fileName, mimeType, content }) {
        await Share.open({
            // With the singular `url` and `filename`, Android appends an extension and iOS does not.
            urls: [`data:${mimeType};base64,${Base64.encode(content)}`],
            filenames: [fileName],
            type: mimeType,
            // The library's Android file provider serves the internal cache, not the external one.
            useInternalStorage: true,
            failOnCancel: false,
        })
    },
}
