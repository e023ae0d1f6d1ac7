export interface Topic {
    heading: string
    paragraphs: string[]
}

export const PRIVACY_TOPICS: Topic[] = [
    {
        heading: 'What is stored',
        paragraphs: [
            'Your e-mail address, display name and account id, and the parts, combos, launches, opponents and matches that you record. They are linked to your account, and other players cannot see them.',
        ],
    },
    {
        heading: 'Where it goes',
        paragraphs: [
            'It stays on this phone and on the Ripline server. There are no adverts, no analytics and no tracking.',
        ],
    },
    {
        heading: 'Bluetooth',
        paragraphs: [
            'Ripline uses Bluetooth only while it is on screen, to read your launcher sensor. Readings are stored with the sensor’s id and go to no third party.',
        ],
    },
    {
        heading: 'Your choice',
        paragraphs: [
            'You can export your collection, matches and launches at any time. Deleting your account removes your data from the server and from this phone.',
        ],
    },
]

export const CREDIT_TOPICS: Topic[] = [
    {
        heading: 'Catalogue',
        paragraphs: [
            'Names, product codes, weights and ratings are compiled from public fan references. Some ratings are derived from a part’s class or are model-labelled estimates; those are not official figures.',
        ],
    },
    {
        heading: 'Sources',
        paragraphs: [
            'Beyblade Wiki on Fandom (CC BY-SA)',
            'WBO Beywiki, through SAM10795/Beywiki',
            'go-shoot/x and go-shoot/burst',
            'albertocabasvidani/beyblade-x-combo-finder',
            'fabelavalon/BeyBuilderX and beybuilder (GPL-2.0)',
            'BeybladeHub, through megaking0801/beyblade-x-loadout',
        ],
    },
    {
        heading: 'Fonts and icons',
        paragraphs: [
            'Barlow, copyright 2017 The Barlow Project Authors, under the SIL Open Font License 1.1 (scripts.sil.org/OFL).',
            'Material Design Icons by Pictogrammers, under the Apache License 2.0.',
        ],
    },
    {
        heading: 'Trademarks',
        paragraphs: [
            'Beyblade and the names of its parts belong to their owners. The drawings of parts are Ripline’s own.',
        ],
    },
]
