import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CairnMark } from '../../../components/CairnMark';
import { RowsCard } from '../../../components/Card';
import { EqualColumns } from '../../../components/EqualColumns';
import { BackHeader, SectionTitle } from '../../../components/Header';
import { IconTile } from '../../../components/Icon';
import { ZONE_CLASS_BADGES } from '../../../components/labels';
import { MacroTile } from '../../../components/MacroTile';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Column, Row } from '../../../components/Stack';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { MACRO_GRAMS_PER_BLOCK } from '../../../domain/blocks';
import { CARB_ZONE_CLASSES, MACROS } from '../../../domain/food';
import type { ScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme';

const BLOCK_EXAMPLES = { protein: '≈ 1 egg', carb: '≈ ⅓ apple', fat: '≈ 3 almonds' };

const ZONE_CLASS_TEXTS = {
  favorable:
    'Leafy and crunchy vegetables, and fruit that is low in sugar. A block is a generous helping.',
  moderate:
    'Sweeter vegetables and fruit, such as carrots, peas and mango. This middle class is Cairn’s own.',
  unfavorable:
    'Starches, most grains, juice and anything sweetened. They still count, but a block is small.',
};

const PALEO_GROUPS = [
  {
    icon: 'leaf',
    tone: 'primary',
    title: 'Paleo',
    text: 'Meat, fish, eggs, vegetables, fruit, nuts and seeds, with their natural fats.',
  },
  {
    icon: 'barley-off',
    tone: 'danger',
    title: 'Not Paleo',
    text: 'Grains, beans, dairy, added sugar, seed oils and alcohol.',
  },
  {
    icon: 'scale-balance',
    tone: 'warning',
    title: 'Plans differ',
    text: 'Cairn counts ghee and honey in, and white potatoes, butter and bacon out. Each food says why.',
  },
] as const;

const rowStyle = { paddingVertical: spacing.md };

export function BasicsScreen({ navigation }: ScreenProps<'Basics'>) {
  return (
    <Screen>
      <BackHeader title="Paleo and Zone basics" />
      <ScrollContent>
        <SummaryCard>
          <Row gap="lg">
            <CairnMark size={48} />
            <Text fill preset="section" color="onSummary">
              Paleo is what you eat. The Zone is how much.
            </Text>
          </Row>
        </SummaryCard>

        <SectionTitle>What is a block?</SectionTitle>
        <EqualColumns gap="sm">
          {MACROS.map((macro) => (
            <MacroTile
              key={macro}
              macro={macro}
              value={`${MACRO_GRAMS_PER_BLOCK[macro]} g`}
              caption={BLOCK_EXAMPLES[macro]}
            />
          ))}
        </EqualColumns>
        <Text>
          A 4-block meal is four of each, and an allotment of 14 is 14 of each over the day. A food
          counts toward its main macro; a mixed food, like yogurt, counts toward each one it has.
        </Text>
        <Text color="textSecondary">
          Cairn counts total carbohydrate, while Dr. Sears, who created the Zone, subtracts fiber.
        </Text>

        <SectionTitle>Three classes of carbs</SectionTitle>
        <RowsCard>
          {CARB_ZONE_CLASSES.map((zoneClass) => (
            <Column key={zoneClass} gap="xs" align="flex-start" style={rowStyle}>
              <Badge {...ZONE_CLASS_BADGES[zoneClass]} isLarge />
              <Text>{ZONE_CLASS_TEXTS[zoneClass]}</Text>
            </Column>
          ))}
        </RowsCard>

        <SectionTitle>What counts as Paleo here</SectionTitle>
        <RowsCard>
          {PALEO_GROUPS.map(({ icon, tone, title, text }) => (
            <Row key={title} align="flex-start" style={rowStyle}>
              <IconTile name={icon} tone={tone} />
              <Column fill>
                <Text preset="row">{title}</Text>
                <Text color="textSecondary">{text}</Text>
              </Column>
            </Row>
          ))}
        </RowsCard>

        <Banner
          icon="medical-bag"
          message="This is not medical advice. If you are pregnant or have a health condition, talk to your doctor before changing how you eat."
        />
        <Button
          label="Work out your blocks"
          variant="secondary"
          onPress={() => navigation.navigate('Calculator', undefined, { pop: true })}
        />
      </ScrollContent>
    </Screen>
  );
}
