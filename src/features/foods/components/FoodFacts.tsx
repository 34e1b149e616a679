import { TextButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EqualColumns } from '../../../components/EqualColumns';
import { SectionTitle } from '../../../components/Header';
import { ZONE_CLASS_BADGES } from '../../../components/labels';
import { MacroTile } from '../../../components/MacroTile';
import { Text } from '../../../components/Text';
import { getGramsPerMacroBlock, getMacroPer100g, hasBlocks } from '../../../domain/blocks';
import { MACROS, type Food } from '../../../domain/food';
import { formatNumber } from '../../../domain/numbers';
import { formatGrams } from '../../../domain/units';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';

const USER_CHOICE_REASON = 'as you marked it.';

function Reason({ label, reason }: { label: string; reason: string }) {
  return (
    <Text>
      <Text preset="strong">{label}:</Text> {reason}
    </Text>
  );
}

/** The macros, the reasons for the food's labels, and its source. */
export function FoodFacts({ food }: { food: Food }) {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionTitle>Per 100 g</SectionTitle>
      <EqualColumns gap="sm">
        {MACROS.map((macro) => {
          const gramsPerBlock = getGramsPerMacroBlock(food, macro);
          return (
            <MacroTile
              key={macro}
              macro={macro}
              value={`${formatNumber(getMacroPer100g(food, macro))} g`}
              caption={gramsPerBlock === null ? 'n/a' : `${formatGrams(gramsPerBlock)} / block`}
            />
          );
        })}
      </EqualColumns>
      <Card style={{ gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs }}>
        <Reason
          label={food.isPaleo ? 'Paleo' : 'Not Paleo'}
          reason={food.paleoReason ?? USER_CHOICE_REASON}
        />
        {food.zoneClass !== 'none' && (
          <Reason
            label={ZONE_CLASS_BADGES[food.zoneClass].label}
            reason={food.zoneReason ?? USER_CHOICE_REASON}
          />
        )}
        {food.category === 'mixed' && hasBlocks(food) && (
          <Reason label="Mixed" reason="its smallest block count goes toward each macro it has." />
        )}
        <TextButton
          label="Paleo and Zone basics"
          icon="book-open-outline"
          onPress={() => navigation.navigate('Basics')}
        />
      </Card>
      {food.source === 'bundled' && (
        <Text preset="secondary" color="textSecondary">
          USDA: {food.name}
        </Text>
      )}
    </>
  );
}
