const FIELD_LABELS: Partial<Record<string, string>> = {
    analysis: 'the analysis notes',
    battles: 'the battles',
    catalogPartId: 'the catalogue part',
    comboId: 'the combo',
    customName: 'the name',
    customSeries: 'the series',
    customType: 'the type',
    customWeightG: 'the weight',
    date: 'the date',
    displayName: 'the name',
    endedAt: 'the time',
    eventName: 'the event name',
    myComboId: 'your combo',
    myPoints: 'your points',
    name: 'the name',
    notes: 'the notes',
    opponentComboText: 'their combo',
    opponentId: 'the opponent',
    partIds: 'the parts',
    quantity: 'the quantity',
    recordedAt: 'the time',
    result: 'the result',
    rpm: 'the spin speed',
    startedAt: 'the time',
    targetPoints: 'the points to win',
    technique: 'the technique',
    theirPoints: 'their points',
}

/** Explains a rejection in the player's words. `field` may be a path such as `battles[2].finish`. */
export function getRejectionReason(field: string): string {
    const [property = ''] = field.split(/[.[]/)
    return `The server did not accept ${FIELD_LABELS[property] ?? 'this change'}.`
}
