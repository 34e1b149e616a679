import { getBlockNoun } from '../domain/blocks';
import { formatNumber } from '../domain/numbers';
import { Text } from './Text';

/** "4 blocks", with the number emphasized. */
export function BlockCount({ blocks }: { blocks: number }) {
  return (
    <Text preset="secondary" align="center">
      <Text preset="strong">{formatNumber(blocks)}</Text> {getBlockNoun(blocks)}
    </Text>
  );
}
