import { StyleSheet } from 'react-native';
import { TABULAR, typefaces } from '../theme';

export const signInStyles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: typefaces.bold,
    fontSize: 28,
    fontVariant: TABULAR,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
