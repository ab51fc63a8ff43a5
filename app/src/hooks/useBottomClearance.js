import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { useIsLaptop } from './useLayout';

/** The room that scrolling content leaves below itself for the home bar and the floating tab bar. */
export function useBottomClearance() {
  const { bottom } = useSafeAreaInsets();
  const insideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasTabBar = !useIsLaptop() && insideTabs;
  return bottom + spacing.xl + (hasTabBar ? sizes.tabBar + spacing.m : 0);
}
