import { useColorScheme } from 'react-native';

const light = {
  ground: '#FAF6F0',
  surface: '#FFFFFF',
  sunken: '#F1EAE0',
  line: '#E4DACD',
  outline: '#8C7F73',
  ink: '#261F1C',
  muted: '#675C54',
  accent: '#6E2B54',
  accentSoft: '#F3E4EC',
  onAccent: '#FFFFFF',
  good: '#1F6244',
  goodSoft: '#DFEFE2',
  fair: '#4C5F14',
  fairSoft: '#EAF0D2',
  caution: '#7A4F00',
  cautionSoft: '#FBEBC8',
  poor: '#8F3D0E',
  poorSoft: '#FBE2CF',
  bad: '#A1272B',
  badSoft: '#FADFDC',
  mutedSoft: '#F1EAE0',
  scrim: 'rgba(38, 31, 28, 0.5)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#191513',
  surface: '#241F1C',
  sunken: '#2F2925',
  line: '#3B342F',
  outline: '#8E8177',
  ink: '#F5EEE6',
  muted: '#BDB1A6',
  accent: '#E9A9CE',
  accentSoft: '#3D2533',
  onAccent: '#2E0F21',
  good: '#8FD6AE',
  goodSoft: '#1C3428',
  fair: '#C3D782',
  fairSoft: '#2C3318',
  caution: '#F0C66F',
  cautionSoft: '#3B2E12',
  poor: '#F5B083',
  poorSoft: '#402817',
  bad: '#F7A39E',
  badSoft: '#43201F',
  mutedSoft: '#2F2925',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };

/** A colour for text and icons that has a ground of its own, named `<tone>Soft`. */
export type Tone = 'accent' | 'good' | 'fair' | 'caution' | 'poor' | 'bad' | 'muted';

export const useColors = (): Colors => (useColorScheme() === 'dark' ? dark : light);

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 18, round: 999 } as const;

/** The smallest height and width of anything that can be tapped. */
export const TARGET = 48;
export const GUTTER = 20;
export const COLUMN_WIDTH = 480;

export const fonts = {
  serif: 'Newsreader_500Medium',
  sans: 'Figtree_400Regular',
  sansStrong: 'Figtree_600SemiBold',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 39, letterSpacing: -0.5 },
  title: { fontFamily: fonts.serif, fontSize: 23, lineHeight: 29, letterSpacing: -0.2 },
  lead: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 26 },
  strong: { fontFamily: fonts.sansStrong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.sansStrong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.sans, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.sansStrong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;
