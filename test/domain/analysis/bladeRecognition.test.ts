import { readFileSync } from 'node:fs'

import { parse } from 'papaparse'

import { createBladeRecognizer } from '@ripline/domain/analysis/bladeRecognition'
import type { PartType } from '@ripline/types/records'

import { catalogPartFactory } from '../../factories/records'

function readCatalogueFile<Row>(fileName: string): Row[] {
    const csv = readFileSync(`server/internal/catalogue/data/${fileName}`, 'utf8')
    return parse<Row>(csv, { header: true, skipEmptyLines: true }).data
}

const catalogParts = readCatalogueFile<{
    name: string
    type: PartType
    generation: string
    aliases: string
}>('parts.csv').map(({ name, type, generation, aliases }) =>
    catalogPartFactory.build({
        name,
        type,
        generation,
        aliases: aliases.split('|').filter(Boolean),
    }),
)
const blades = catalogParts.filter(part => part.type === 'blade')
const recognizeBlade = createBladeRecognizer(catalogParts)
const getBladeName = (text: string) => recognizeBlade(text)?.catalogPart?.name

it.each([
    'Wizard Rod 9-60B',
    'wizardrod 5-70 DB',
    'Wand Wizard',
    'WIZARD-ROD9-60B',
    'Ｗｉｚａｒｄ　Ｒｏｄ',
    'Wízard Rod',
    'ウィザードロッド5-70DB',
    'ｳｨｻﾞｰﾄﾞﾛｯﾄﾞ',
    'probably a wizard rod, on Ball',
])('reads "%s" as Wizard Rod', text => {
    expect(getBladeName(text)).toBe('Wizard Rod')
})

it.each([
    ['Knight Shield 3-80N', 'Knight Shield'],
    ['Hells Scythe 4-60T', 'Hells Scythe'],
    ['Hells Scythe', 'Hells Scythe'],
    ['Dran Sword V2 3-60F', 'Dran Sword V2'],
    ['Red Hulk', 'Red Hulk'],
])('prefers the longest name in "%s"', (text, expected) => {
    expect(getBladeName(text)).toBe(expected)
})

it('prefers the newest generation among equal names', () => {
    expect(recognizeBlade('Dragoon Storm')?.catalogPart?.generation).toBe('X')
})

it('reads an alias that several blades share as the first of their line', () => {
    expect(getBladeName('Valtryek')).toBe('Valkyrie')
})

it.each([
    'Knight',
    'solid stamina',
    'something grey with a spray coat',
    'Hello',
    'Bullet',
    'space dragon',
])('finds no name inside the words of "%s"', text => {
    expect(getBladeName(text)).toBeUndefined()
})

it('finds a one-word name that stands alone', () => {
    expect(getBladeName('Basalt Horogium 145WD')).toBe('Basalt')
})

it('finds a name that is joined to the code of an assist blade', () => {
    expect(getBladeName('DranBraveS6-60V')).toBe('Dran Brave')
})

it.each([
    ['Hulk 3-60 Cyclone', 'Hulk'],
    ['Pheonix Wing 9-60GF', undefined],
])('ignores older one-word names beside the X ratchet of "%s"', (text, expected) => {
    expect(getBladeName(text)).toBe(expected)
})

it('recognises every blade of the catalogue by its name', () => {
    expect(blades.map(blade => getBladeName(blade.name))).toEqual(blades.map(blade => blade.name))
})

it('recognises every X blade by each alias, before a ratchet and a bit', () => {
    const misreadAliases = blades
        .filter(blade => blade.generation === 'X')
        .flatMap(({ name, aliases }) =>
            aliases.filter(alias => getBladeName(`${alias} 3-60 Cyclone`) !== name),
        )

    expect(misreadAliases).toEqual([])
})

it('gives one key to unrecognised texts that differ in case and spaces', () => {
    expect(recognizeBlade(' mystery  TOP')?.key).toBe(recognizeBlade('MysteryTop')?.key)
})

it('keeps different unrecognised texts apart', () => {
    expect(recognizeBlade('Mystery top')?.key).not.toBe(recognizeBlade('Green top')?.key)
})

it('returns null for blank text', () => {
    expect(recognizeBlade('  ')).toBeNull()
})

it('returns the memoized result for a repeated text', () => {
    expect(recognizeBlade('Shark Edge 3-60LF')).toBe(recognizeBlade('Shark Edge 3-60LF'))
})

it('groups by text before the catalogue has loaded', () => {
    expect(createBladeRecognizer([])('Wizard Rod')).toMatchObject({
        name: 'Wizard Rod',
        catalogPart: null,
    })
})
