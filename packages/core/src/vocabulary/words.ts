/** The words of a text, which is how long lists of them are written here. */
export const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));
