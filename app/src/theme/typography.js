import { Platform } from 'react-native';

const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

/** Phones pick a bundled weight by family name, not by `fontWeight`. */
export const typefaces = {
  regular: family('Inter-Regular'),
  semibold: family('Inter-SemiBold'),
  bold: family('Inter-Bold'),
};

export const TABULAR = ['tabular-nums'];

const style = (weight, fontSize, lineHeight, rest) => ({
  fontFamily: typefaces[weight],
  fontSize,
  lineHeight,
  color: 'ink',
  ...rest,
});

export const textVariants = {
  defaults: style('regular', 15, 21),
  score: style('bold', 44, 50, { letterSpacing: -1, fontVariant: TABULAR }),
  display: style('bold', 28, 34, { letterSpacing: -0.6 }),
  title: style('bold', 22, 28, { letterSpacing: -0.4 }),
  heading: style('semibold', 18, 24, { letterSpacing: -0.2 }),
  subheading: style('semibold', 16, 22, { letterSpacing: -0.1 }),
  body: style('regular', 15, 21),
  label: style('semibold', 14, 20),
  caption: style('regular', 13, 18, { color: 'muted' }),
  overline: style('semibold', 11, 16, { color: 'muted', letterSpacing: 0.6, textTransform: 'uppercase' }),
  figure: style('semibold', 15, 21, { fontVariant: TABULAR }),
};
