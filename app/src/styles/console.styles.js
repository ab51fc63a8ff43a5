import { StyleSheet } from 'react-native';
import { borderRadii, sizes, spacing, TABULAR, typefaces } from '../theme';

const KEY_SIZE = 56;
// What a key in a crowded grid shrinks to before the grid has to scroll.
const DENSE_KEY_SIZE = 46;
const KEY_GAP = 4;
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
  bare: ['transparent', 'ink', 'transparent'],
  onBoard: ['transparent', 'onCharcoal', 'transparent'],
};

const COLUMN = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

export const consoleStyles = StyleSheet.create({
  screen: { flex: 1 },
  board: COLUMN,
  keypad: { ...COLUMN, flex: 1, padding: KEY_GAP + EDGE, gap: KEY_GAP + EDGE },
  shield: StyleSheet.absoluteFillObject,
});

export const boardStyles = StyleSheet.create({
  board: { paddingHorizontal: KEY_GAP + EDGE, paddingVertical: spacing.xxs, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  mirrored: { flexDirection: 'row-reverse' },
  spread: { justifyContent: 'space-between', paddingHorizontal: spacing.xs },
  side: { flex: 1, paddingHorizontal: spacing.s, paddingVertical: spacing.xxs, borderRadius: borderRadii.m },
  team: { flex: 1 },
  score: {
    fontFamily: typefaces.bold,
    fontSize: 44,
    lineHeight: 50,
    letterSpacing: -1,
    fontVariant: TABULAR,
  },
  label: { fontFamily: typefaces.semibold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: typefaces.semibold, fontSize: 13, lineHeight: 18, flexShrink: 1 },
  hidden: { opacity: 0 },
  right: { textAlign: 'right' },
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
  dense: { minHeight: DENSE_KEY_SIZE, paddingHorizontal: spacing.s },
  pressed: { opacity: 0.6 },
  words: { flexShrink: 1 },
  label: { fontFamily: typefaces.bold, fontSize: 16, lineHeight: 20 },
  large: { fontSize: 26, lineHeight: 32 },
  small: { fontFamily: typefaces.semibold, fontSize: 14 },
  centred: { textAlign: 'center' },
  detail: { fontFamily: typefaces.regular, fontSize: 13, lineHeight: 17 },
  shirt: { fontFamily: typefaces.bold, fontSize: 22, lineHeight: 24, fontVariant: TABULAR },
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
  fills: { flexGrow: 1, maxHeight: KEY_SIZE + spacing.l },
  spaced: { gap: KEY_GAP + EDGE },
  besideKey: { paddingRight: KEY_SIZE + KEY_GAP },
  version: { flex: 1, flexDirection: 'row', paddingVertical: spacing.xxs },
  share: { flex: 1, minWidth: 0, minHeight: DENSE_KEY_SIZE },
  // As wide as a key, whose edge and padding count towards its share of the row.
  gap: { flex: 1, minHeight: DENSE_KEY_SIZE, paddingHorizontal: spacing.xxs + EDGE },
  scrolled: { flexGrow: 1, gap: KEY_GAP },
});
