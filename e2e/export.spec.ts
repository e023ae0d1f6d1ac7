import { readFile } from 'node:fs/promises'

import { ownedPartFactory } from '../test/factories/records'
import { pressButton } from './accountForms'
import { expect, test } from './fixtures'
import { openFromMenu } from './navigation'

test('shares the collection as a UTF-8 CSV file', async ({ account, phone, page }) => {
    const part = ownedPartFactory.build({ customName: 'ドランソード', notes: '=best\nblade' })
    await account.seedRecords({ ownedParts: [part] })
    await phone.launch(account)
    await openFromMenu(page, 'Settings')

    const download = page.waitForEvent('download')
    await pressButton(page, /^Export collection/)

    expect(await readFile(await (await download).path(), 'utf8')).toBe(
        '\ufeffName,Type,Series,Generation,Quantity,Weight (g),Attack,Defense,Stamina,Notes\r\n' +
            'ドランソード,Blade,,,1,,,,,"\'=best\nblade"',
    )
})
