import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { playSelectionHaptic } from '../components/haptics';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTabBarOffset } from '../components/useBottomInset';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { createStyleHook, radii, shadows, sizes, spacing, useColors } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Foods: 'food-apple-outline',
  Plan: 'silverware-fork-knife',
  Log: 'notebook-outline',
  Workouts: 'dumbbell',
  More: 'dots-horizontal-circle-outline',
};

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { background } = useColors();
  const bottom = useTabBarOffset();
  if (useIsKeyboardVisible()) return null;

  return (
    <>
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + sizes.tabBar }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'tabActive' : 'tabInactive';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              style={[styles.tab, isActive && styles.activeTab]}
              onPress={() => {
                playSelectionHaptic();
                navigation.navigate(route.name);
              }}
            >
              <Icon name={TAB_ICONS[route.name as keyof TabParamList]} size={23} color={color} />
              <Text
                preset="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs + 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.tabBarBorder,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  label: { fontSize: 10.5 },
  activeTab: { backgroundColor: colors.tabActiveTint },
}));
