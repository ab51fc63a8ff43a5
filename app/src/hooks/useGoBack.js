import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useCallback } from 'react';

export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate(SCREEN.Tabs)),
    [navigation],
  );
}
