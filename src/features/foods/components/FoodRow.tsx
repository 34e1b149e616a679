import { StyleSheet } from 'react-native';

import { useCardStyles } from '../../../components/Card';
import { FoodIcon } from '../../../components/FoodIcon';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatBlocks, getGramsPerBlock } from '../../../domain/blocks';
import type { Food } from '../../../domain/food';
import { formatGrams, formatQuantity, type Quantity } from '../../../domain/units';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { spacing } from '../../../theme';
import { FoodBadges } from './FoodBadges';

const SOURCE_LABELS = { bundled: '', custom: 'Your food', online: 'From online search' };

interface FoodRowProps {
  food: Food;
  /** The block count whose weight is shown. */
  blocks: number;
  /** Shown in place of the weight of `blocks`. */
  lastQuantity?: Quantity;
  onPress: () => void;
}

function getAmountTexts({ food, blocks, lastQuantity }: FoodRowProps) {
  if (lastQuantity) return { amount: formatQuantity(lastQuantity, null), caption: 'last time' };
  const gramsPerBlock = getGramsPerBlock(food);
  if (gramsPerBlock === null) return { amount: null, caption: 'No blocks' };
  const caption = blocks === 1 ? `${food.category} block` : formatBlocks(blocks);
  return { amount: formatGrams(gramsPerBlock * blocks), caption };
}

export function FoodRow(props: FoodRowProps) {
  const { food, onPress } = props;
  const cardStyles = useCardStyles();
  const { amount, caption } = getAmountTexts(props);
  const qualifier = food.qualifier || SOURCE_LABELS[food.source];
  const isCompact = useIsCompact();
  const amountTexts = (
    <>
      {amount && <Text preset="section">{amount}</Text>}
      <Text preset="secondary" color="textSecondary" style={styles.caption}>
        {caption}
      </Text>
    </>
  );

  return (
    <Touchable style={[cardStyles.card, styles.card]} onPress={onPress}>
      <FoodIcon food={food} size={44} />
      <Column fill>
        <Row gap="xs">
          <Text preset="section" style={styles.title}>
            {food.title}
          </Text>
          {food.favorite && <Icon name="star" size={16} color="carbFill" />}
        </Row>
        <Row wrap style={styles.details}>
          <FoodBadges food={food} />
          {qualifier !== '' && (
            <Text preset="secondary" color="textSecondary" style={styles.qualifier}>
              {qualifier}
            </Text>
          )}
        </Row>
        {isCompact && (
          <Row wrap align="baseline" style={styles.details}>
            {amountTexts}
          </Row>
        )}
      </Column>
      {!isCompact && <Column align="flex-end">{amountTexts}</Column>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1, fontSize: 16, lineHeight: 21 },
  details: { gap: 2, columnGap: spacing.xs, marginTop: 2 },
  qualifier: { flexShrink: 1 },
  caption: { fontSize: 12 },
});
