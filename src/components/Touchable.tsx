import { useId } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { acceptTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a button role, the pressed and disabled styles, and the double-tap check. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps) {
  const controlId = useId();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => acceptTap(controlId, event) && onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
      {...props}
    />
  );
}
