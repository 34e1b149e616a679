import { useSubmit } from '../../../components/actions';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { BackHeader, SectionTitle } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { useOpenOverlay } from '../../../components/overlay/OverlayProvider';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatRelativeDate } from '../../../domain/dates';
import { formatScore, type WorkoutResult } from '../../../domain/score';
import { getShareText } from '../../../domain/workout';
import { useToday } from '../../../hooks/useClock';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useProfile } from '../../profile/profileApi';
import { ResultSheet } from '../components/ResultSheet';
import { WorkoutOverview } from '../components/WorkoutOverview';
import { useListResultsQuery, useListWorkoutsQuery } from '../workoutApi';
import type { WorkoutWithBest } from '../workoutRepository';

function WorkoutContent({
  workout,
  results,
}: {
  workout: WorkoutWithBest;
  results: WorkoutResult[];
}) {
  const today = useToday();
  const services = useServices();
  const openOverlay = useOpenOverlay();
  const { unitSystem } = useProfile();

  const shareWorkout = useSubmit(() => {
    const [latest] = results;
    const resultText = latest ? formatScore(latest.score, unitSystem) : null;
    return services.shareText(getShareText(workout, unitSystem, resultText));
  }, 'The share sheet didn’t open.');

  function openResultSheet(result: WorkoutResult | null = null) {
    void openOverlay((onClose) => (
      <ResultSheet workout={workout} result={result} onClose={onClose} />
    ));
  }

  return (
    <ScreenList
      header={
        <>
          <WorkoutOverview workout={workout} />
          <SectionTitle>History</SectionTitle>
        </>
      }
      data={results}
      keyExtractor={(result) => result.id}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={results.length}>
          <ListRow
            title={formatRelativeDate(item.date, today, 'd MMMM')}
            subtitle={item.notes}
            trailing={
              <Row gap="sm">
                {item.id === workout.bestResult?.id && <Badge label="Best" tone="warning" />}
                <Text preset="section">{formatScore(item.score, unitSystem)}</Text>
              </Row>
            }
            onPress={() => openResultSheet(item)}
          />
        </CardSegment>
      )}
      ListEmptyComponent={
        <Banner
          icon="flag-checkered"
          message="No results yet."
          action={{ label: 'Log your first', onPress: openResultSheet }}
        />
      }
      footer={
        <Row gap="sm">
          <Button
            label="Share"
            icon="share-variant-outline"
            variant="secondary"
            grow={1}
            onPress={shareWorkout}
          />
          <Button label="Log result" icon="plus" grow={2} onPress={openResultSheet} />
        </Row>
      }
    />
  );
}

export function WorkoutScreen({ route }: ScreenProps<'Workout'>) {
  const { workoutId } = route.params;
  const workout = useListWorkoutsQuery().data?.find(({ id }) => id === workoutId);
  const query = useListResultsQuery(workoutId);
  return (
    <Screen>
      <BackHeader />
      <QueryView query={query}>
        {(results) => workout && <WorkoutContent workout={workout} results={results} />}
      </QueryView>
    </Screen>
  );
}
