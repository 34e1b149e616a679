import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../theme';

/** The distance from the bottom of the window to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, sizes.tabBarMargin);
}

/** The height at the bottom of a screen that the tab bar or the system bar covers. */
export function useBottomInset(): number {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useTabBarOffset() + (isInsideTab ? sizes.tabBar : 0);
}
