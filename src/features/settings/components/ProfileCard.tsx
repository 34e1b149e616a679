import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { ACTIVITY_LEVELS, suggestAllotment, type Profile } from '../../../domain/allotment';
import { formatWeight } from '../../../domain/bodyWeight';
import { formatNumber } from '../../../domain/numbers';
import { spacing } from '../../../theme';
import { useProfile } from '../../profile/profileApi';

function describeProfile(profile: Profile): string {
  const { weightKg, bodyFatPct, activityFactor, allotmentBlocks, unitSystem } = profile;
  if (allotmentBlocks === null) return 'It takes about a minute';
  if (allotmentBlocks !== suggestAllotment(profile)) return 'Your own allotment';
  if (weightKg === null || bodyFatPct === null) return 'The default allotment';
  const activity = ACTIVITY_LEVELS.find(({ factor }) => factor === activityFactor);
  return [
    formatWeight(weightKg, unitSystem),
    `${formatNumber(bodyFatPct)}% body fat`,
    activity?.name,
  ].join(' · ');
}

export function ProfileCard({ onPress }: { onPress: () => void }) {
  const profile = useProfile();
  return (
    <Touchable onPress={onPress}>
      <SummaryCard style={{ paddingVertical: spacing.lg }}>
        <Row>
          <Column fill>
            <Text preset="secondary" color="onSummarySecondary">
              Your profile
            </Text>
            <Text preset="heading" color="onSummary">
              {profile.allotmentBlocks === null
                ? 'Set your allotment'
                : `${profile.allotmentBlocks} blocks a day`}
            </Text>
            <Text preset="secondary" color="onSummarySecondary">
              {describeProfile(profile)}
            </Text>
          </Column>
          <Icon name="chevron-right" color="onSummary" />
        </Row>
      </SummaryCard>
    </Touchable>
  );
}
