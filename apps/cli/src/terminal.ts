export const EXIT = { done: 0, failed: 1, usage: 2 } as const;

/** Blanks out what a terminal would obey rather than show: control codes and direction overrides. */
export const printable = (text: string): string => text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');
