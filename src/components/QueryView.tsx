import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { spacing, useColors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Most queries finish within this many milliseconds, before the spinner becomes visible. */
const SPINNER_DELAY_MS = 200;

export function LoadingState() {
  const colors = useColors();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.loading}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </Animated.View>
  );
}

interface QueryViewProps<Data> {
  query: { data?: Data; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of a query. A refetch keeps the previous content. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This didn’t load"
        hint="Your records are safe on this phone."
      >
        <Button label="Retry" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}

const styles = StyleSheet.create({ loading: { padding: 2 * spacing.xxl } });
