import { ThemeProvider } from '@shopify/restyle';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from '../theme';
import { toPaper } from '../theme/paper';

export function LookProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paper = useMemo(() => toPaper(theme), [theme]);
  return (
    <ThemeProvider theme={theme}>
      <PaperProvider theme={paper}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </ThemeProvider>
  );
}
