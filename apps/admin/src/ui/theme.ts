import { createTheme, defaultVariantColorsResolver, type CSSVariablesResolver } from '@mantine/core';

export const theme = createTheme({
  fontFamily: '"Figtree Variable", system-ui, sans-serif',
  headings: {
    fontFamily: '"Newsreader Variable", Georgia, serif',
    fontWeight: '500',
    sizes: {
      h1: { fontSize: '2.25rem', lineHeight: '1.15' },
      h2: { fontSize: '1.5rem', lineHeight: '1.25' },
      h3: { fontSize: '1.2rem', lineHeight: '1.3' },
    },
  },
  white: '#FFFDFA',
  black: '#261F1C',
  primaryColor: 'plum',
  primaryShade: 7,
  // prettier-ignore
  colors: {
    plum: ['#F8EEF3', '#EFDCE7', '#E6BBD4', '#DDA3C4', '#E0A9C8', '#A85A87', '#873C69', '#6E2B54', '#592143', '#421731'],
    gray: ['#F6F1E9', '#F1EAE0', '#E9E0D4', '#E0D6C9', '#8C8076', '#7A6E65', '#6A5F57', '#51473F', '#3A322D', '#261F1C'],
    dark: ['#F3ECE4', '#D9CFC5', '#B8ACA1', '#A4988D', '#40362F', '#352D28', '#2B2420', '#231D1A', '#1A1513', '#120E0C'],
  },
  variantColorResolver: (input) => ({
    ...defaultVariantColorsResolver(input),
    ...(input.variant === 'filled' && { color: 'var(--on-accent)' }),
  }),
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
    Anchor: { defaultProps: { underline: 'always' } },
    Checkbox: { defaultProps: { radius: 'sm' } },
    Paper: { defaultProps: { radius: 'lg' } },
    Table: { defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'md' } },
    Modal: { defaultProps: { centered: true, padding: 'lg', closeButtonProps: { 'aria-label': 'Close' } } },
  },
});

/** Each text colour keeps a contrast of 4.5 on the ground, on a surface and on its own wash. */
const palettes = {
  light: {
    ground: '#FAF6F0',
    line: '#E6DCCF',
    'field-line': '#8C8076',
    muted: '#665B53',
    accent: '#6E2B54',
    'accent-wash': '#F3E5ED',
    'on-accent': '#FFFDFA',
    good: '#27603F',
    'good-wash': '#E3F0E5',
    caution: '#7A4E00',
    'caution-wash': '#FAEDD2',
    bad: '#A12C22',
    'bad-wash': '#FAE5E0',
    'plain-wash': '#F1EAE0',
  },
  dark: {
    ground: '#1A1513',
    line: '#3A312B',
    'field-line': '#86796F',
    muted: '#B8ACA1',
    accent: '#E6B0CF',
    'accent-wash': '#3D2533',
    'on-accent': '#2A1020',
    good: '#9BD3AC',
    'good-wash': '#20332A',
    caution: '#EBC577',
    'caution-wash': '#3A2E17',
    bad: '#F4A79C',
    'bad-wash': '#42231F',
    'plain-wash': '#322A25',
  },
};

const variablesOf = (palette: typeof palettes.light) => ({
  ...Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour])),
  '--mantine-color-dimmed': palette.muted,
  '--mantine-color-placeholder': palette.muted,
  '--mantine-color-error': palette.bad,
  '--mantine-color-anchor': palette.accent,
  '--mantine-color-default-border': palette['field-line'],
  '--mantine-primary-color-contrast': palette['on-accent'],
  '--mantine-color-plum-filled': palette.accent,
  '--mantine-color-plum-light': palette['accent-wash'],
  '--mantine-color-plum-light-color': palette.accent,
  '--mantine-color-red-filled': palette.bad,
  '--mantine-color-red-light': palette['bad-wash'],
  '--mantine-color-red-light-hover': palette['bad-wash'],
  '--mantine-color-red-light-color': palette.bad,
});

export const themeVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf(palettes.light),
  dark: {
    ...variablesOf(palettes.dark),
    '--mantine-color-plum-filled-hover': '#F0C8DF',
    '--mantine-color-red-filled-hover': '#F9C2BA',
  },
});
