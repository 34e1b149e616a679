import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { durations, useColors, type ColorName } from '../theme';

export const GAUGE_SWEEP_RADIANS = 1.5 * Math.PI;
const START_RADIANS = 0.75 * Math.PI;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function getArcPath(radius: number, start: number, end: number): string {
  'worklet';
  const [from, to] = [start, end].map((fraction) => {
    const angle = START_RADIANS + fraction * GAUGE_SWEEP_RADIANS;
    return `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
  });
  const isLargeArc = (end - start) * GAUGE_SWEEP_RADIANS > Math.PI;
  return `M ${from} A ${radius} ${radius} 0 ${isLargeArc ? 1 : 0} 1 ${to}`;
}

interface GaugeArcProps {
  radius: number;
  strokeWidth: number;
  color: ColorName;
  /** Fractions of the 270° sweep, from 0 to 1. */
  start?: number;
  end?: number;
}

/** An arc around the origin of the enclosing `Svg` that animates changes of `start` and `end`. */
export function GaugeArc({ radius, strokeWidth, color, start = 0, end = 1 }: GaugeArcProps) {
  const colors = useColors();
  const currentStart = useDerivedValue(() => withTiming(start, { duration: durations.change }));
  const currentEnd = useDerivedValue(() => withTiming(end, { duration: durations.change }));
  const animatedProps = useAnimatedProps(() => ({
    d: getArcPath(radius, currentStart.get(), currentEnd.get()),
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={colors[color]}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    />
  );
}

/** The `Svg` props that fill the parent with a square of `size` units, centered on the origin. */
export function getGaugeFrame(size: number) {
  return { width: '100%', height: '100%', viewBox: `${-size / 2} ${-size / 2} ${size} ${size}` };
}
