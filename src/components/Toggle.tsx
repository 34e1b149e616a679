import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook, durations, radii, shadows, sizes } from '../theme';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

const TRACK = { width: 50, height: 30, padding: 3 };

interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/**
 * Moves only when `value` changes. The platform switch moves on touch, and would jump back and
 * forth while a change awaits the notification permission and the database.
 */
export function Toggle({ label, value, onChange }: ToggleProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => {
    const offset = value ? TRACK.width - TRACK.height : 0;
    return { transform: [{ translateX: withTiming(offset, { duration: durations.overlay }) }] };
  });
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.target}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { ...TRACK, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.switchOn },
  thumb: {
    width: TRACK.height - 2 * TRACK.padding,
    height: TRACK.height - 2 * TRACK.padding,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.card,
  },
}));
