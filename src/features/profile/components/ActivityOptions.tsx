import { useCardStyles } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { ACTIVITY_LEVELS } from '../../../domain/allotment';
import { spacing } from '../../../theme';

interface ActivityOptionsProps {
  activityFactor: number;
  onChange: (activityFactor: number) => void;
}

export function ActivityOptions({ activityFactor, onChange }: ActivityOptionsProps) {
  const cardStyles = useCardStyles();
  return (
    <Field label="Activity">
      <Column role="radiogroup" aria-label="Activity" gap="sm">
        {ACTIVITY_LEVELS.map(({ factor, name, description }) => {
          const isSelected = factor === activityFactor;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              style={[cardStyles.card, isSelected && cardStyles.highlighted]}
              onPress={() => onChange(factor)}
            >
              <Row style={{ paddingHorizontal: spacing.xs }}>
                <Column fill>
                  <Text preset="row">{name}</Text>
                  <Text preset="secondary" color="textSecondary">
                    {description}
                  </Text>
                </Column>
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  color={isSelected ? 'primary' : 'borderStrong'}
                />
              </Row>
            </Touchable>
          );
        })}
      </Column>
    </Field>
  );
}
