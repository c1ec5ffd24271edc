import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const light = {
  canvas: '#F4F6F7',
  surface: '#FFFFFF',
  sunken: '#E9EEF0',
  text: '#14232A',
  muted: '#4F626B',
  hairline: '#D9E1E4',
  border: '#71848D',
  accent: '#0A6470',
  onAccent: '#FFFFFF',
  accentTint: '#E1F1F2',
  low: '#2A56B8',
  lowTint: '#E7EEFC',
  normal: '#1E6F3E',
  normalTint: '#E4F3E9',
  high: '#B9231F',
  highTint: '#FCEAE8',
  notice: '#7D5200',
  noticeTint: '#FCF1D8',
  rangeBand: '#479468',
  scrim: '#0E151880',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  canvas: '#0E1518',
  surface: '#172126',
  sunken: '#212E34',
  text: '#E8EFF1',
  muted: '#A2B3BA',
  hairline: '#2C3A41',
  border: '#748891',
  accent: '#66C7D1',
  onAccent: '#06262B',
  accentTint: '#14363B',
  low: '#94B6FF',
  lowTint: '#1A2A4A',
  normal: '#7DCF9A',
  normalTint: '#163323',
  high: '#FF8A80',
  highTint: '#42201E',
  notice: '#EDC169',
  noticeTint: '#382C10',
  rangeBand: '#4C9C6E',
  scrim: '#000000B3',
};

export const palettes = { light, dark };

/** A meaning, as the colour of its text and of the ground under it. */
export const tones = {
  accent: { ink: 'accent', ground: 'accentTint' },
  solid: { ink: 'onAccent', ground: 'accent' },
  neutral: { ink: 'muted', ground: 'sunken' },
  low: { ink: 'low', ground: 'lowTint' },
  normal: { ink: 'normal', ground: 'normalTint' },
  high: { ink: 'high', ground: 'highTint' },
  notice: { ink: 'notice', ground: 'noticeTint' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;
export type Tone = keyof typeof tones;

export const fonts = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' } as const;

export const typography = {
  title: { fontFamily: fonts.strong, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  value: { fontFamily: fonts.strong, fontSize: 24, lineHeight: 28 },
  heading: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = { chip: 8, card: 12, sheet: 20 } as const;
export const size = { touch: 48, column: 720, dialog: 480 } as const;

// Read once at the root: in a browser, `useColorScheme` subscribes anew on every render.
export const SchemeContext = createContext<keyof typeof palettes>('light');

export const useScheme = (): keyof typeof palettes => use(SchemeContext);

export const useColors = (): Colors => palettes[useScheme()];

/** A hook that gives the styles for the current scheme. Each scheme's are built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<keyof typeof palettes, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(define(palettes[scheme])));
  };
}
