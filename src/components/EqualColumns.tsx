import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Stack';

const MIN_COLUMN_WIDTH = 86;

/** Children of equal width side by side, which wrap when the system font size is large. */
export function EqualColumns({ gap, children }: { gap?: 'sm'; children: ReactNode }) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(children, (child) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>
      ))}
    </Row>
  );
}
