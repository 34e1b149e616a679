import { View } from 'react-native';

import type { Macro } from '../../../domain/food';
import { clampNumber } from '../../../domain/numbers';
import { createStyleHook, radii, useColors } from '../../../theme';

const MAX_PIP_WIDTH = 22;
const MAX_TOTAL_WIDTH = 104;

interface BlockPipsProps {
  macro: Macro;
  filledBlocks: number;
  targetBlocks: number;
}

/** One pip per block of the target; a half block is a pip of half the width. */
export function BlockPips({ macro, filledBlocks, targetBlocks }: BlockPipsProps) {
  const colors = useColors();
  const styles = useStyles();
  const pips = Array.from({ length: Math.ceil(targetBlocks) }, (_, index) => {
    const size = Math.min(1, targetBlocks - index);
    return { size, fill: clampNumber((filledBlocks - index) / size, { min: 0, max: 1 }) };
  });
  const width = Math.min(MAX_TOTAL_WIDTH, pips.length * MAX_PIP_WIDTH);

  return (
    <View aria-hidden style={[styles.row, { width, gap: pips.length > 8 ? 1 : 3 }]}>
      {pips.map(({ size, fill }, index) => (
        <View
          key={index}
          style={[styles.pip, { flex: size, backgroundColor: colors[`${macro}Tint`] }]}
        >
          <View
            style={{ flex: 1, width: `${fill * 100}%`, backgroundColor: colors[`${macro}Fill`] }}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row' },
  pip: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
}));
