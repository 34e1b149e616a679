import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useSubmit } from '../../../components/actions';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { BackHeader } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { LoadingState } from '../../../components/QueryView';
import { Screen, Toolbar } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { Column, Row } from '../../../components/Stack';
import { getUserMessage } from '../../../domain/userFacingError';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useLazyFetchNutritionQuery, useLazySearchOnlineQuery } from '../../../store/onlineApi';
import { useColors } from '../../../theme';
import { useLazyFindOnlineFoodQuery } from '../foodsApi';
import { useFoodActions } from '../useFoodActions';

export function OnlineSearchScreen({ navigation, route }: ScreenProps<'OnlineSearch'>) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const hasProvider = useServices().foodSearch !== null;
  const { createFood, selectFood } = useFoodActions(route.params.target);
  const [query, setQuery] = useState(route.params.query);
  const [searchOnline, search] = useLazySearchOnlineQuery();
  const [fetchNutrition, nutrition] = useLazyFetchNutritionQuery();
  const [findOnlineFood] = useLazyFindOnlineFoodQuery();
  const canSearch = isOnline && query.trim() !== '';
  const results = isOnline && search.isSuccess && !search.isFetching ? search.data : [];

  function submitQuery() {
    if (canSearch) void searchOnline(query.trim());
  }

  const selectResult = useSubmit(async (externalId: string) => {
    const fields = await fetchNutrition(externalId).unwrap();
    const savedFood = await findOnlineFood(fields.externalId).unwrap();
    if (!navigation.isFocused()) return;
    // A saved food is opened as it is, which keeps the user's edits.
    await (savedFood ? selectFood(savedFood) : createFood({ ...fields, source: 'online' }));
  });

  const customFoodButton = (
    <Button
      label="Add a custom food"
      icon="plus"
      variant="secondary"
      onPress={() => createFood({ name: query.trim() })}
    />
  );

  function renderStatus() {
    if (!hasProvider) {
      return (
        <EmptyState
          icon="web-off"
          title="Online search is not available in this build"
          hint="You can add any food from its label."
        >
          {customFoodButton}
        </EmptyState>
      );
    }
    if (isOnline && search.isFetching) return <LoadingState />;
    if (isOnline && search.isError) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          title={String(getUserMessage(search.error))}
          hint="The foods built into Cairn still work."
        >
          <Button label="Retry" disabled={!canSearch} onPress={submitQuery} />
          {customFoodButton}
        </EmptyState>
      );
    }
    const text =
      isOnline && search.isSuccess
        ? {
            title: 'Nothing found online',
            hint: 'Try fewer words, or add the food from its label.',
          }
        : {
            title: 'Find a food that isn’t built in',
            hint: 'Only the words you search for leave your phone.',
          };
    return (
      <EmptyState icon="web" {...text}>
        {customFoodButton}
      </EmptyState>
    );
  }

  return (
    <Screen>
      <BackHeader title="Search online" />
      {hasProvider && (
        <Toolbar>
          {!isOnline && (
            <Banner
              tone="warning"
              icon="wifi-off"
              message="You’re offline. Online search needs a connection."
            />
          )}
          <Row gap="sm">
            <Column fill>
              <SearchField
                label="Food name"
                value={query}
                disabled={!isOnline}
                onChange={setQuery}
                onSubmit={submitQuery}
              />
            </Column>
            <Button label="Search" isCompact disabled={!canSearch} onPress={submitQuery} />
          </Row>
        </Toolbar>
      )}
      <ScreenList
        data={results}
        renderItem={({ item, index }) => {
          const isFetching = nutrition.isFetching && nutrition.originalArgs === item.id;
          return (
            <CardSegment index={index} rowCount={results.length}>
              <ListRow
                title={item.name}
                trailing={
                  isFetching && <ActivityIndicator aria-label="Loading" color={colors.primary} />
                }
                hasChevron={!isFetching}
                onPress={() => selectResult(item.id)}
              />
            </CardSegment>
          );
        }}
        ListEmptyComponent={renderStatus()}
      />
    </Screen>
  );
}
