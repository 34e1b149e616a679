import { screen } from '@testing-library/react-native';

import benchmarks from '../../src/database/workouts/benchmarks.json';
import { getButton, listNames } from '../queries';
import { renderApp } from '../renderApp';
import { chooseOption, fillFields, openTab, pressButton } from '../user';

async function openWorkout(name) {
  const app = await renderApp({ tab: 'Workouts' });
  await fillFields({ 'Search name or movement': name });
  await pressButton(new RegExp(`^${name}`));
  return app;
}

async function logResult(textByLabel) {
  await pressButton('Log result');
  await fillFields(textByLabel);
  await pressButton('Save result');
}

test('acceptance 9: ten random picks in the Benchmark segment are all benchmarks', async () => {
  await renderApp({ tab: 'Workouts' });
  for (let count = 0; count < 10; count++) {
    await pressButton('Random');
    expect(benchmarks.map(({ name }) => name)).toContain(listNames('heading')[0]);
    await pressButton('Back');
  }
});

test.each([
  [0, 'First Steps'],
  [0.9999, 'Crevasse'],
])('the random number %d picks "%s" in the Bodyweight segment', async (randomNumber, name) => {
  await renderApp({
    tab: 'Workouts',
    configure: ({ services }) => (services.getRandomNumber = () => randomNumber),
  });
  await chooseOption('Bodyweight');
  await pressButton('Random');
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('loads follow the unit setting', async () => {
  await openWorkout('Fran');
  expect(screen.getByText('43/29 kg')).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('More');
  await chooseOption('lb');
  await openTab('Workouts');
  await pressButton(/^Fran/);
  expect(screen.getByText('95/65 lb')).toBeOnTheScreen();
});

test('9:59 is better than 10:02', async () => {
  await openWorkout('Fran');
  await logResult({ Minutes: '9', Seconds: '59' });
  await logResult({ Minutes: '10', Seconds: '02' });
  expect(getButton('Today Best 9:59')).toBeOnTheScreen();
});

test('12:75 is refused', async () => {
  await openWorkout('Fran');
  await logResult({ Minutes: '12', Seconds: '75' });
  expect(screen.getByText('Enter a whole number between 0 and 59 s.')).toBeOnTheScreen();
});

test('10 + 2 is better than 9 + 14', async () => {
  await openWorkout('Cindy');
  await logResult({ Rounds: '9', 'Extra reps': '14' });
  await logResult({ Rounds: '10', 'Extra reps': '2' });
  expect(getButton('Today Best 10 + 2')).toBeOnTheScreen();
});

test.each([
  ['Murph', { Minutes: '62', Seconds: '5' }, '1:02:05'],
  ['Murph', { Minutes: '1:02:05' }, '1:02:05'],
  ['Lynne', { 'Total reps': '120' }, '120 reps'],
  ['Gwen', { Load: '52,5' }, '52.5 kg'],
])('%s with %j shows %s as the best in the list', async (name, fields, expectedScore) => {
  await openWorkout(name);
  await logResult(fields);
  await pressButton('Back');
  expect(screen.getByText(expectedScore)).toBeOnTheScreen();
});

test('an edited result replaces the stored one', async () => {
  await openWorkout('Fran');
  await logResult({ Minutes: '9' });
  await pressButton(/^Today/);
  await fillFields({ Seconds: '30' });
  await pressButton('Save result');
  expect(listNames('button').filter((name) => name.startsWith('Today'))).toEqual([
    'Today Best 9:30',
  ]);
});

test('a deleted result is restored by Undo', async () => {
  await openWorkout('Fran');
  await logResult({ Minutes: '9' });
  await pressButton(/^Today/, 'Delete result');
  expect(screen.getByText(/^No results yet/)).toBeOnTheScreen();
  await pressButton('Undo');
  expect(getButton('Today Best 9:00')).toBeOnTheScreen();
});

test('the shared text omits the result when there is none', async () => {
  const { services } = await openWorkout('Fran');
  await pressButton('Share');
  expect(services.shareText).toHaveBeenCalledWith(
    "Today's workout: Fran – 21-15-9 reps: Thrusters (43/29 kg), Pull-ups",
  );
});

test('the shared text ends with the latest result', async () => {
  const { services } = await openWorkout('Fran');
  await logResult({ Minutes: '9' });
  await logResult({ Minutes: '12', Seconds: '34' });
  await pressButton('Share');
  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Pull-ups – my result 12:34$/),
  );
});
