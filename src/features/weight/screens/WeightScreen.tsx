import { Card, CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useOpenOverlay } from '../../../components/overlay/OverlayProvider';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import {
  formatWeightNumber,
  getWeightChange,
  WEIGHT_UNITS,
  type WeightEntry,
} from '../../../domain/bodyWeight';
import { formatNearDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useClock';
import { spacing } from '../../../theme';
import { useProfile } from '../../profile/profileApi';
import { EditWeightSheet, NewWeightCard } from '../components/WeightForm';
import { WeightTrend } from '../components/WeightTrend';
import { useGraphOnRotation, useOpenGraph } from '../GraphRotationProvider';
import { useListWeightsInfiniteQuery } from '../weightApi';

const CHART_HEIGHT = 190;

function WeightRow({ entry, previous }: { entry: WeightEntry; previous: WeightEntry | undefined }) {
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const { unitSystem } = useProfile();
  const change = previous ? getWeightChange(previous.weightKg, entry.weightKg, unitSystem) : 0;
  return (
    <ListRow
      title={formatNearDate(entry.date, today)}
      trailing={
        <Row gap="sm">
          {change !== 0 && (
            <Text preset="secondary" color="textSecondary">
              {change > 0 ? '+' : '−'}
              {Math.abs(change).toFixed(1)}
            </Text>
          )}
          <Text preset="section">
            {formatWeightNumber(entry.weightKg, unitSystem)} {WEIGHT_UNITS[unitSystem]}
          </Text>
        </Row>
      }
      onPress={() => openOverlay((onClose) => <EditWeightSheet entry={entry} onClose={onClose} />)}
    />
  );
}

export function WeightScreen() {
  const query = useListWeightsInfiniteQuery();
  const openGraph = useOpenGraph();
  const entries = query.data?.pages.flat() ?? [];
  useGraphOnRotation();

  const header = (
    <>
      {entries.length > 0 ? (
        <Card style={{ padding: spacing.lg }}>
          <WeightTrend chartHeight={CHART_HEIGHT} />
        </Card>
      ) : (
        <EmptyState
          icon="scale-bathroom"
          title="No weights yet"
          hint="Save your first one below to start the graph."
        />
      )}
      <NewWeightCard />
    </>
  );

  return (
    <Screen>
      <BackHeader title="Weight">
        {entries.length > 0 && (
          <IconButton icon="arrow-expand" label="Full-screen graph" onPress={openGraph} />
        )}
      </BackHeader>
      <QueryView query={query}>
        {() => (
          <ScreenList
            header={header}
            data={entries}
            keyExtractor={(entry) => entry.id}
            renderItem={({ item, index }) => (
              <CardSegment index={index} rowCount={entries.length}>
                <WeightRow entry={item} previous={entries[index + 1]} />
              </CardSegment>
            )}
            pagedQuery={query}
          />
        )}
      </QueryView>
    </Screen>
  );
}
