import { suggestComboName } from '@ripline/domain/combos/comboName'

const blade = name => ({ name, type: 'blade' })
const ratchet = name => ({ name, type: 'ratchet' })
const bit = (name, code, generation = 'X') => ({ name, code, generation, type: 'bit' })
const other = (name, code) => ({ name, code, generation: 'X', type: 'other' })

it.each([
    ['Phoenix Wing 1-60R', [bit('Rush', 'R'), blade('Phoenix Wing'), ratchet('1-60')]],
    [
        'Dran Brave S6-60V',
        [blade('Dran Brave'), other('Slash', 'S'), ratchet('6-60'), bit('Vortex', 'V')],
    ],
    ['Dran Sword 3-60 Printed tip', [blade('Dran Sword'), ratchet('3-60'), bit('Printed tip')]],
    ['Valkyrie Wing Accel', [blade('Valkyrie'), ratchet('Wing'), bit('Accel', 'A', 'Burst')]],
    ['Valkyrie 7 Accel', [blade('Valkyrie'), ratchet('7'), bit('Accel', 'A', 'Burst')]],
    ['Glory Valkyrie LF', [blade('Glory Valkyrie'), bit('Low Flat', 'LF')]],
    ['Pegasus Blast ATr', [blade('Pegasus Blast'), other('Assault', 'A'), bit('Turbo', 'Tr')]],
    [
        'Storm Pegasis 105RF',
        [blade('Storm'), other('Pegasis', ''), ratchet('105'), bit('Rubber Flat', 'RF', 'Metal')],
    ],
    ['Dran Sword Printed Ball', [blade('Dran Sword'), ratchet('Printed'), bit('Ball', 'B')]],
])('suggests %p', (expected, parts) => {
    expect(suggestComboName(parts)).toBe(expected)
})

it('stays within the length of a combo name', () => {
    expect(suggestComboName([blade('a'.repeat(80))])).toHaveLength(40)
})
