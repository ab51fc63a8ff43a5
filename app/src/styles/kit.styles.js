import { StyleSheet } from 'react-native';
import { borderRadii, sizes, spacing } from '../theme';

export const kitStyles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  hovered: { opacity: 0.85 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  wideColumn: { width: '100%', maxWidth: sizes.wideColumn, alignSelf: 'center' },
  columns: { marginHorizontal: -spacing.s },
  pageContent: { flexGrow: 1, padding: spacing.l, paddingTop: spacing.s, gap: spacing.l },
  listContent: { flexGrow: 1, padding: spacing.l, paddingTop: spacing.s },
  sheetContent: { padding: spacing.l, paddingTop: spacing.xs, gap: spacing.l },
  strip: { flexGrow: 0, flexShrink: 0 },
  // A row of cards that scrolls out to the screen's edges, with room for their shadows.
  cardRail: { flexGrow: 0, marginHorizontal: -spacing.l, marginVertical: -spacing.s },
  cardRailContent: { paddingHorizontal: spacing.l, paddingVertical: spacing.s, gap: spacing.m },
  pills: { gap: spacing.s },
  grow: { flexGrow: 1 },
  tabHighlight: { position: 'absolute', top: 0, bottom: 0 },
  button: { borderRadius: borderRadii.m },
  buttonContent: { minHeight: sizes.control },
  compactButtonContent: { minHeight: sizes.target, paddingHorizontal: spacing.xs },
  buttonLabel: { fontSize: 15 },
  inputOutline: { borderRadius: borderRadii.m },
  input: { minHeight: sizes.control },
  multilineInput: { minHeight: 112, paddingTop: spacing.m },
  toast: { borderRadius: borderRadii.m },
  toastArea: { maxWidth: 480, alignSelf: 'center' },
});
