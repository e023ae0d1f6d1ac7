/** Names of X-generation catalogue parts. */
export const PART_NAMES = {
    blade: [
        'Phoenix Wing',
        'Wizard Rod',
        'Cobalt Dragoon',
        'Dran Buster',
        'Shark Edge',
        'Hells Scythe',
        'Dran Sword',
        'Knight Shield',
        'Wizard Arrow',
        'Tyranno Beat',
        'Unicorn Sting',
        'Silver Wolf',
        'Hells Chain',
        'Leon Crest',
        'Dran Brave',
    ],
    ratchet: ['1-60', '2-60', '3-60', '4-60', '5-60', '9-60', '4-70', '5-70', '3-80', '4-80'],
    bit: [
        'Flat',
        'Low Flat',
        'Gear Flat',
        'Rush',
        'Accel',
        'Cyclone',
        'Point',
        'Taper',
        'Ball',
        'Disk Ball',
        'Free Ball',
        'Needle',
        'Hexa',
        'Elevate',
    ],
    other: ['Slash'],
}

export const PART_NOTES: Record<string, string> = {
    'Phoenix Wing': 'Heavy mould. Paint is wearing off the contact points.',
    'Wizard Rod': 'Best balance with the ratchet turned 180°.',
    '9-60': 'One is loose; keep it for practice.',
    'Low Flat': 'Gear is worn. Replace before the regional.',
}

export const CUSTOM_PART = {
    customName: 'Dran Sword (gold prize)',
    customType: 'blade',
    customSeries: 'Tournament prize',
    customWeightG: 35.4,
    notes: 'From the club league final. Display only.',
} as const

/** `strength` is the chance to win a battle; `usage` weights how often the combo is picked. */
export const COMBOS = [
    {
        name: 'Phoenix Rush',
        partNames: ['Phoenix Wing', '9-60', 'Rush'],
        isFavorite: true,
        strength: 0.62,
        usage: 8,
        notes: 'Opener. Bank the launch slightly to hit the rail on the first lap.',
    },
    {
        name: 'Rod Wall',
        partNames: ['Wizard Rod', '5-70', 'Ball'],
        isFavorite: true,
        strength: 0.66,
        usage: 7,
        notes: 'Safe pick against defense. Launch softly against left spin.',
    },
    {
        name: 'Left Dragoon',
        partNames: ['Cobalt Dragoon', '5-60', 'Elevate'],
        isFavorite: false,
        strength: 0.54,
        usage: 4,
        notes: 'Equalises against stamina combos.',
    },
    {
        name: 'One-Hit Buster',
        partNames: ['Dran Buster', '1-60', 'Low Flat'],
        isFavorite: false,
        strength: 0.45,
        usage: 3,
        notes: 'Wins in the first three seconds or not at all.',
    },
    {
        name: 'Wolf Anchor',
        partNames: ['Silver Wolf', '3-60', 'Hexa'],
        isFavorite: false,
        strength: 0.5,
        usage: 2,
        notes: '',
    },
    {
        name: 'Shark Test',
        partNames: ['Shark Edge', '4-60'],
        isFavorite: false,
        strength: 0.4,
        usage: 1,
        notes: 'Traded the bit away. Try Gear Flat next.',
    },
]

export const OPPONENTS = [
    {
        name: 'Mika Tanaka',
        combos: ['Wizard Rod 9-60B', 'Silver Wolf 3-60FB', 'Phoenix Wing 5-60P'],
        analysis:
            'Opens with Wizard Rod almost every time and launches softly into the centre. Attack early; never try to outspin her.',
    },
    {
        name: 'Leo Martins',
        combos: ['Dran Buster 1-60LF', 'Shark Edge 3-60LF', 'Tyranno Beat 4-70Q'],
        analysis:
            'All-out attack with a steep bank. Knocks himself out about one launch in four, so stay in the centre.',
    },
    {
        name: 'Priya Shah',
        combos: ['Cobalt Dragoon 5-60E', 'Wizard Rod 1-60H', 'Aero Pegasus 7-60L'],
        analysis: 'Switches to left spin after losing a round. Very consistent launch.',
    },
    {
        name: 'Sam Okafor',
        combos: ['Knight Shield 3-80N', 'Leon Crest 7-60GN', 'Hells Chain 5-60HT'],
        analysis: 'Tall defense builds. Low attackers reach the ratchet and burst them.',
    },
    {
        name: 'Haruto Sato',
        combos: ['Phoenix Wing 1-60R', 'Shark Scale 4-50UF', 'Wizard Rod 3-60FB'],
        analysis: 'Won the last regional. Delays his launch a fraction to land on top.',
    },
    {
        name: 'Elena Rossi',
        combos: ['Unicorn Sting 5-60GP', 'Hells Scythe 4-60T', 'Whale Wave 5-80E'],
        analysis: 'Balance types. Changes her launch angle rather than her combo.',
    },
    {
        name: 'Noah Becker',
        combos: ['Dran Sword 3-60F', 'Wizard Arrow 4-80B', 'Impact Drake 9-60LR'],
        analysis: '',
    },
    {
        name: 'Zoe Clarke',
        combos: ['Tyranno Beat 1-60R', 'Silver Wolf 9-60O', 'Samurai Saber 2-70L'],
        analysis: 'New this season and improving fast. Strong string launch.',
    },
]

/** `scoring` is `result` for the final score only, `battles` for each battle, `deck` for 3-on-3. */
export const EVENTS = [
    { daysAgo: 86, name: 'Club night', matchCount: 5, scoring: 'result' },
    { daysAgo: 79, name: 'Club night', matchCount: 4, scoring: 'result' },
    { daysAgo: 69, name: 'Northside Open', matchCount: 6, scoring: 'result' },
    { daysAgo: 65, name: null, matchCount: 3, scoring: 'result' },
    { daysAgo: 58, name: 'Club night', matchCount: 5, scoring: 'battles' },
    { daysAgo: 48, name: 'Hobby Hall Cup', matchCount: 7, scoring: 'battles' },
    { daysAgo: 44, name: 'Club night', matchCount: 5, scoring: 'result' },
    { daysAgo: 30, name: 'Club night', matchCount: 5, scoring: 'battles' },
    { daysAgo: 27, name: 'City 3-on-3', matchCount: 6, scoring: 'deck' },
    { daysAgo: 16, name: 'Club night', matchCount: 5, scoring: 'battles' },
    { daysAgo: 12, name: null, matchCount: 3, scoring: 'result' },
    { daysAgo: 6, name: 'Regional Qualifier', matchCount: 7, scoring: 'deck' },
    { daysAgo: 2, name: 'Club night', matchCount: 5, scoring: 'battles' },
] as const

export const MATCH_NOTES = {
    win: ['Early contact decided it.', 'The softer launch worked.', 'Came back from behind.'],
    loss: ['Launched too hard and flew out.', 'Outspun; pick attack next time.', 'Mislaunch.'],
    draw: ['Time ran out before the decider.'],
}

/** `meanRpm` applies at the start of the season. */
export const TECHNIQUES = [
    { name: 'Flat', meanRpm: 8500, deviationRpm: 380, usage: 5 },
    { name: 'Banked', meanRpm: 8200, deviationRpm: 620, usage: 3 },
    { name: 'Full power', meanRpm: 9100, deviationRpm: 900, usage: 2 },
]
