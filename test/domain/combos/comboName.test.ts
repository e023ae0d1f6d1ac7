import { suggestComboName } from '@ripline/domain/combos/comboName'

const blade = name => ({ name, type: 'blade' })
const ratchet = name => ({ name, type: 'ratchet' })
const bit = (name, code) => ({ name, code, type: 'bit' })

it.each([
    ['Phoenix Wing 1-60R', [bit('Rush', 'R'), blade('Phoenix Wing'), ratchet('1-60')]],
    [
        'Dran Brave S6-60V',
        [
            blade('Dran Brave'),
            { name: 'Slash', code: 'S', type: 'other' },
            ratchet('6-60'),
            bit('Vortex', 'V'),
        ],
    ],
    ['Dran Sword 3-60 Printed tip', [blade('Dran Sword'), ratchet('3-60'), bit('Printed tip')]],
    ['Valkyrie Wing Accel', [blade('Valkyrie'), ratchet('Wing'), bit('Accel', 'A')]],
])('suggests %p', (expected, parts) => {
    expect(suggestComboName(parts)).toBe(expected)
})

it('stays within the length of a combo name', () => {
    expect(suggestComboName([blade('a'.repeat(80))])).toHaveLength(40)
})
