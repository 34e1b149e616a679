import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Column } from '../components/Stack';
import { UnsupportedSchemaVersionError } from '../database/migrate';

const NEWER_DATA_TEXT = {
  title: 'Cairn needs an update',
  hint: 'Your records were saved by a newer version of Cairn and have not been touched. Update the app to open them.',
};

const FAILURE_TEXT = {
  title: 'Cairn ran into a problem',
  hint: 'Your records are safe on this phone. If this happens again, check that the phone has free storage.',
};

/** Shown when the database does not open or a screen throws during rendering. */
export function FailureScreen({ error, resetErrorBoundary }: FallbackProps) {
  const text = error instanceof UnsupportedSchemaVersionError ? NEWER_DATA_TEXT : FAILURE_TEXT;
  return (
    <Screen>
      <Column fill style={{ justifyContent: 'center' }}>
        <EmptyState {...text}>
          <Button label="Retry" onPress={resetErrorBoundary} />
        </EmptyState>
      </Column>
    </Screen>
  );
}
