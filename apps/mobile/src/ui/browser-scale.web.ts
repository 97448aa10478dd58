/** The browser's font size setting against its default. react-native-web sets text in pixels, which ignore it. */
export const browserScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
