import Svg, { Rect } from 'react-native-svg';

import { useColors } from '../theme';
import { MARK_SIZE, MARK_STONES } from '../theme/mark';

export function CairnMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      {MARK_STONES.map(({ color, ...shape }) => (
        <Rect key={color} {...shape} fill={colors[color]} />
      ))}
    </Svg>
  );
}
