import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...props }: StackProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, flex: fill ? 1 : undefined };
  return <View style={[layout, style]} {...props} />;
}

interface RowProps extends StackProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'md', align = 'center', justify, wrap, style, ...props }: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: justify,
  };
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}
