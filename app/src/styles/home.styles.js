import { StyleSheet } from 'react-native';
import { spacing } from '../theme';

export const homeStyles = StyleSheet.create({
  toEdges: { marginHorizontal: -spacing.l },
  liveRow: { paddingHorizontal: spacing.l, gap: spacing.m },
});
