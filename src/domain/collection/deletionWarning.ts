/** Names the combos that lose a part. `comboNames` must not be empty. */
export function formatDeletionWarning(comboNames: readonly string[]): string {
    const quotedNames = comboNames.map(name => `“${name}”`)
    const lastName = quotedNames.pop()
    return quotedNames.length === 0
        ? `${lastName} uses this part. The combo will lose it and be marked incomplete.`
        : `${quotedNames.join(', ')} and ${lastName} use this part. ` +
              'These combos will lose it and be marked incomplete.'
}
