import { useState } from 'react';

import { Button } from '../../../components/Button';
import { useCardStyles } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { LargeHeader } from '../../../components/Header';
import { Icon, IconTile } from '../../../components/Icon';
import { QueryView } from '../../../components/QueryView';
import { Screen, Toolbar } from '../../../components/Screen';
import { ListGap, ScreenList } from '../../../components/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatScore } from '../../../domain/score';
import { listMovementNames, searchWorkouts } from '../../../domain/workout';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { usePreference } from '../../../store/store';
import { useProfile } from '../../profile/profileApi';
import { useListWorkoutsQuery } from '../workoutApi';
import { GROUP_LABELS, SCORE_TYPE_BADGES } from '../workoutLabels';
import type { WorkoutWithBest } from '../workoutRepository';

const KIND_OPTIONS = [
  { value: 'benchmark', label: 'Benchmark WODs' },
  { value: 'bodyweight', label: 'Bodyweight' },
] as const;

function WorkoutRow({ workout, onPress }: { workout: WorkoutWithBest; onPress: () => void }) {
  const cardStyles = useCardStyles();
  const { unitSystem } = useProfile();
  const { label, icon } = SCORE_TYPE_BADGES[workout.scoreType];
  return (
    <Touchable style={cardStyles.card} onPress={onPress}>
      <Row>
        <IconTile name={icon} size={44} />
        <Column fill>
          <Row wrap gap="xs" justify="space-between">
            <Text preset="section">{workout.name}</Text>
            {workout.bestResult && (
              <Row gap="xs">
                <Icon name="trophy" size={15} color="carbFill" />
                <Text preset="strong">{formatScore(workout.bestResult.score, unitSystem)}</Text>
              </Row>
            )}
          </Row>
          <Text preset="secondary" color="primary">
            {label} · {GROUP_LABELS[workout.group]}
          </Text>
          <Text preset="secondary" color="textSecondary" numberOfLines={1}>
            {listMovementNames(workout).join(', ')}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

export function WorkoutsScreen() {
  const navigation = useAppNavigation();
  const { getRandomNumber } = useServices();
  const query = useListWorkoutsQuery();
  const [kind, setKind] = usePreference('workoutKind');
  const [searchText, setSearchText] = useState('');
  const workouts = query.data?.filter((workout) => workout.kind === kind) ?? [];

  function openWorkout(workout: WorkoutWithBest | undefined) {
    if (workout) navigation.navigate('Workout', { workoutId: workout.id });
  }

  return (
    <Screen>
      <LargeHeader overline="Train and track" title="Workouts">
        <Button
          label="Random"
          icon="dice-5-outline"
          isCompact
          onPress={() => openWorkout(workouts[Math.floor(getRandomNumber() * workouts.length)])}
        />
      </LargeHeader>
      <Toolbar>
        <SegmentedControl
          label="Kind of workout"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        <SearchField label="Search name or movement" value={searchText} onChange={setSearchText} />
      </Toolbar>
      <QueryView query={query}>
        {() => (
          <ScreenList
            data={searchWorkouts(workouts, searchText)}
            scrollResetKey={`${kind} ${searchText}`}
            keyExtractor={(workout) => workout.id}
            renderItem={({ item }) => (
              <WorkoutRow workout={item} onPress={() => openWorkout(item)} />
            )}
            ItemSeparatorComponent={ListGap}
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title="No workouts match"
                hint="Try another name or movement, or the other list."
              >
                <Button
                  label="Clear search"
                  variant="secondary"
                  onPress={() => setSearchText('')}
                />
              </EmptyState>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
