import { StyleSheet } from 'react-native';
import { spacing } from '../theme';

export const historyStyles = StyleSheet.create({
  medalRow: { paddingHorizontal: spacing.l, paddingVertical: spacing.xs, gap: spacing.m },
});
