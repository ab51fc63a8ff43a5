import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

/** The room that scrolling content leaves below itself for the home bar and the floating tab bar. */
export function useBottomClearance() {
  const { bottom } = useSafeAreaInsets();
  const insideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return bottom + spacing.xl + (insideTabs ? sizes.tabBar + spacing.m : 0);
}
