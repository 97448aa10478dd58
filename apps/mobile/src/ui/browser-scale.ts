/** A phone scales text by itself. */
export const browserScale: number = 1;
