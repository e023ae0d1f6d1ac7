import Share from 'react-native-share'

import { fileSharer } from '@ripline/services/native/fileSharer'

jest.mock('react-native-share', () => ({ open: jest.fn() }))

it('shares the content as UTF-8 under the file name, with its byte order mark', async () => {
    await fileSharer.shareFile({
        fileName: 'parts.csv',
        mimeType: 'text/csv',
        content: '\uFEFFドラン',
    })
    expect(Share.open).toHaveBeenCalledWith(
        expect.objectContaining({
            urls: ['data:text/csv;base64,77u/44OJ44Op44Oz'],
            filenames: ['parts.csv'],
        }),
    )
})
