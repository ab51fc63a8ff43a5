import { StyleSheet } from 'react-native';
import { borderRadii, sizes, spacing, TABULAR, typefaces } from '../theme';

const KEY_SIZE = 56;
const KEY_GAP = 6;
const EDGE = 2;
/** Keys must all fit on screen, so their text follows the phone's text size only this far. */
export const MAX_TEXT_SCALE = 1.25;

/** Each tone of key as theme colours: `[fill, text, edge]`. */
export const KEY_TONES = {
  plain: ['surface', 'ink', 'outline'],
  attack: ['sky', 'onSky', 'sky'],
  chosen: ['primary', 'onPrimary', 'primary'],
  scored: ['success', 'onStatus', 'success'],
  quiet: ['sunken', 'ink', 'sunken'],
  warning: ['warningSoft', 'warning', 'warning'],
  off: ['sunken', 'muted', 'sunken'],
  danger: ['dangerSoft', 'danger', 'danger'],
  onBoard: ['transparent', 'onCharcoal', 'transparent'],
};

const COLUMN = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

export const consoleStyles = StyleSheet.create({
  board: { ...COLUMN, paddingTop: spacing.xxs, gap: spacing.xs },
  keypad: { ...COLUMN, flex: 1, padding: spacing.s, gap: spacing.s },
  shield: StyleSheet.absoluteFillObject,
});

export const keyStyles = StyleSheet.create({
  key: {
    minHeight: KEY_SIZE,
    minWidth: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: borderRadii.m,
    borderWidth: EDGE,
    paddingHorizontal: spacing.xxs,
    userSelect: 'none',
  },
  wide: { flexDirection: 'row', gap: spacing.s, paddingHorizontal: spacing.m },
  leading: { justifyContent: 'flex-start' },
  pressed: { opacity: 0.6 },
  words: { flexShrink: 1 },
  label: { fontFamily: typefaces.bold, fontSize: 16, lineHeight: 20 },
  large: { fontSize: 26, lineHeight: 32 },
  small: { fontFamily: typefaces.semibold, fontSize: 14 },
  centred: { textAlign: 'center' },
  detail: { fontFamily: typefaces.regular, fontSize: 13, lineHeight: 17 },
  shirt: { fontFamily: typefaces.bold, fontSize: 22, lineHeight: 26, fontVariant: TABULAR },
  name: {
    fontFamily: typefaces.semibold,
    fontSize: 13.5,
    lineHeight: 18,
    letterSpacing: -0.3,
    textAlign: 'center',
  },
  row: { flexDirection: 'row', gap: KEY_GAP },
  rosterShirt: { minWidth: spacing.xl },
  column: { flex: 1, gap: KEY_GAP },
  stretch: { flexGrow: 1 },
  share: { flex: 1 },
  // As wide as a key, whose edge and padding count towards its share of the row.
  gap: { flex: 1, minHeight: KEY_SIZE, paddingHorizontal: spacing.xxs + EDGE },
  scrolled: { flexGrow: 1, gap: KEY_GAP },
});
