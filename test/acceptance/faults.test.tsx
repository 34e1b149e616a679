import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { getButton } from '../queries';
import { renderApp } from '../renderApp';
import { createPlanSeed, LUNCH } from '../seeds';
import { fillFields, pressButton } from '../user';

const SAVE_FAILURE = 'That didn’t save, and nothing was changed.';

/** React reports each error that an error boundary catches through `console.error`. */
function allowBoundaryErrors() {
  jest.mocked(console.error).mockImplementation(() => undefined);
}

test('a multi-row action that fails part-way is rolled back, and Retry completes it', async () => {
  const app = await renderApp({ tab: 'Log', seed: createPlanSeed(LUNCH) });
  await app.queryRows(`CREATE TRIGGER fail_third_row BEFORE INSERT ON log_entries
    WHEN (SELECT count(*) FROM log_entries) = 2 BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
  await pressButton(/^Log this meal/);
  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  expect(await app.queryRows('SELECT count(*) FROM log_entries')).toEqual([[0]]);

  await app.queryRows('DROP TRIGGER fail_third_row');
  await pressButton('Retry');

  expect(await app.queryRows('SELECT count(*) FROM log_entries')).toEqual([[4]]);
});

test('a failed save keeps the form open with its text', async () => {
  const app = await renderApp({ tab: 'Plan' });
  app.device.failingSql = /^insert/;
  await pressButton('New meal');
  await fillFields({ Name: 'Brunch' });
  await pressButton('Save meal');
  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Brunch');
});

test('a failed read offers Retry', async () => {
  const app = await renderApp({
    tab: 'Plan',
    configure: ({ device }) => (device.failingSql = /from "meals"/),
  });
  app.device.failingSql = null;
  await pressButton('Retry');
  expect(screen.getByText('No meals yet')).toBeOnTheScreen();
});

test('a failed catalog import shows a message, and Retry opens the same data', async () => {
  allowBoundaryErrors();
  const app = await renderApp({
    async seed(session, now) {
      await createPlanSeed(LUNCH)(session, now);
      await session.run(sql`UPDATE content_versions SET version = 'outdated'`);
    },
    configure: ({ device }) => (device.failingSql = /insert into "content_versions"/),
  });
  expect(screen.getByText('Cairn ran into a problem')).toBeOnTheScreen();

  app.device.failingSql = null;
  await pressButton('Retry');

  expect(screen.getByText('8,790 foods, all offline')).toBeOnTheScreen();
});

test('a failed migration shows a message with Retry', async () => {
  allowBoundaryErrors();
  // The initial migration fails on tables that already exist.
  await renderApp({ seed: (session) => session.run(sql`PRAGMA user_version = 0`) });
  expect(screen.getByText('Cairn ran into a problem')).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  allowBoundaryErrors();
  await renderApp({ seed: (session) => session.run(sql`PRAGMA user_version = 999`) });
  expect(screen.getByText('Cairn needs an update')).toBeOnTheScreen();
});

test.each([
  ['invalid JSON', '{not json'],
  [
    'invalid values',
    JSON.stringify({ foodFilters: '{"macro":"fiber"}', weightRange: '7', workoutKind: 'null' }),
  ],
  ['a value that is not an object', '42'],
])('preferences with %s fall back to the defaults', async (_description, storedText) => {
  jest.spyOn(console, 'log').mockImplementation(() => undefined);
  await renderApp({
    configure: ({ device }) => device.preferences.set('persist:preferences', storedText),
  });
  expect(screen.getByRole('checkbox', { name: 'All' })).toBeChecked();
  expect(getButton(/^Chicken breast/)).toBeOnTheScreen();
});
