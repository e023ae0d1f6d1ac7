import { screen } from '@testing-library/react-native'

import type { RecordSet } from '@ripline/types/api'

import { SAMPLE_CATALOG_PARTS } from '../../../dev/sampleCatalogue'
import { comboFactory, ownedPartFactory } from '../../factories/records'
import { createSignedInPhone } from '../../support/phones'
import { openFromMenu, press, renderApp } from '../../support/renderApp'

function buildOwnedPart(name: string, customWeightG: number) {
    const catalogPartId = SAMPLE_CATALOG_PARTS.find(part => part.name === name)!.id
    return ownedPartFactory.build({ catalogPartId, customWeightG })
}

export const blade = buildOwnedPart('Wizard Rod', 34.9)
export const ratchet = buildOwnedPart('9-60', 6.2)
export const ball = buildOwnedPart('Ball', 2.1)
export const rush = ownedPartFactory.build({ customName: 'Rush', customType: 'bit' })

export const wallCombo = comboFactory.build({
    name: 'The Wall',
    partIds: [blade.id, ratchet.id, ball.id],
})

export const getNameField = () => screen.getByLabelText('Name')

/** Opens Combos on a phone that owns the parts above and holds `records`. */
export async function openCombos(records: RecordSet = {}) {
    const phone = await createSignedInPhone()
    await phone.storeRecords({ ownedParts: [blade, ratchet, ball, rush], ...records })
    await renderApp(phone)
    await openFromMenu('Combos')
    return phone
}

export async function openWallCombo(records: RecordSet = {}) {
    const phone = await openCombos({ combos: [wallCombo], ...records })
    await press(/^The Wall/)
    return phone
}

export async function pickPart(slotLabel: string, partName: string) {
    await press(new RegExp(`^${slotLabel}: `))
    await press(new RegExp(`^${partName}`), 'radio')
}
