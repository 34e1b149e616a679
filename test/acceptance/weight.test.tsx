import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Circle } from 'react-native-svg';

import { saveWeight } from '../../src/features/weight/weightRepository';
import { getButton } from '../queries';
import { renderApp, setWindowSize } from '../renderApp';
import {
  advanceTime,
  chooseOption,
  fillFields,
  openTab,
  pickValue,
  pressButton,
  tapElement,
} from '../user';

const WEIGHTS_SQL = 'SELECT date, weight_kg FROM weight_entries ORDER BY date';

/** `weightsByDate` maps a date to kilograms. */
async function openWeight(weightsByDate = {}, now?) {
  const app = await renderApp({
    tab: 'More',
    now,
    async seed(session) {
      for (const [date, weightKg] of Object.entries(weightsByDate))
        await saveWeight(session, { date, weightKg });
    },
  });
  await pressButton(/^Weight/);
  return app;
}

async function enterWeight(text) {
  await fillFields({ Weight: text });
  await pressButton('Save');
}

async function measureChartDots() {
  const layout = { width: 340, height: 200 };
  await act(async () =>
    fireEvent(screen.getByTestId('weight-chart'), 'layout', { nativeEvent: { layout } }),
  );
  return screen.UNSAFE_getAllByType(Circle).map(({ props }) => ({ x: props.cx, y: props.cy }));
}

async function rotateTo(orientation) {
  await (orientation === 'landscape' ? setWindowSize(844, 390) : setWindowSize(390, 844));
  await advanceTime();
}

describe('entries', () => {
  test('acceptance 8: a confirmed second weight for today replaces the first', async () => {
    const app = await openWeight();
    await enterWeight('80');
    await enterWeight('79,5');
    await pressButton('Replace');

    expect(await app.queryRows(WEIGHTS_SQL)).toEqual([['2027-01-10', 79.5]]);
    await measureChartDots();
    expect(screen.getByLabelText('Weight graph from 79.5 kg to 79.5 kg')).toBeOnTheScreen();
  });

  test('a cancelled replacement keeps the stored weight and the typed text', async () => {
    const app = await openWeight({ '2027-01-10': 80 });
    await enterWeight('79');
    await pressButton('Cancel');
    expect(await app.queryRows(WEIGHTS_SQL)).toEqual([['2027-01-10', 80]]);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('79');
  });

  test('a double tap on Save stores one weight without a prompt or an error', async () => {
    const app = await openWeight();
    await fillFields({ Weight: '80' });
    await tapElement(getButton('Save'), 2);
    expect(await app.queryRows(WEIGHTS_SQL)).toHaveLength(1);
    expect(screen.queryByText(/^Replace this|^Enter between/)).toBeNull();
  });

  test.each(['', '0', '19.9', '401', '8,2,5'])(
    'the weight "%s" is refused with its range',
    async (text) => {
      await openWeight();
      await enterWeight(text);
      expect(screen.getByText('Enter between 20 and 400 kg.')).toBeOnTheScreen();
    },
  );

  test('a future date is refused', async () => {
    await openWeight();
    await pickValue('Date: Today', '2027-01-11');
    await enterWeight('80');
    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
  });

  test('151 lb is unchanged after an untouched save in kg', async () => {
    await renderApp({ tab: 'More' });
    await chooseOption('lb');
    await pressButton('Weight');
    await enterWeight('151');
    await pressButton('Back');
    await chooseOption('kg');
    await pressButton(/^Weight/, 'Sun 10 Jan 68.5 kg', 'Save weight', 'Back');
    await chooseOption('lb');
    expect(getButton('Weight 151 lb')).toBeOnTheScreen();
  });

  test('moving an entry to another date leaves one entry', async () => {
    const app = await openWeight({ '2027-01-10': 80 });
    await pressButton(/^Sun 10 Jan/);
    await pickValue('Date: Today', '2027-01-08');
    await pressButton('Save weight');
    expect(await app.queryRows(WEIGHTS_SQL)).toEqual([['2027-01-08', 80]]);
  });

  test('a deleted weight is restored by Undo', async () => {
    const app = await openWeight({ '2027-01-10': 80 });
    await pressButton(/^Sun 10 Jan/, 'Delete weight');
    expect(await app.queryRows(WEIGHTS_SQL)).toEqual([]);
    await pressButton('Undo');
    expect(await app.queryRows(WEIGHTS_SQL)).toEqual([['2027-01-10', 80]]);
  });
});

describe('graph', () => {
  test('no weights give an empty state', async () => {
    await openWeight();
    expect(screen.getByText('No weights yet')).toBeOnTheScreen();
  });

  test('one weight gives one dot', async () => {
    await openWeight({ '2027-01-10': 80 });
    expect(await measureChartDots()).toEqual([{ x: expect.any(Number), y: expect.any(Number) }]);
  });

  test('equal weights give a level line', async () => {
    await openWeight({ '2027-01-08': 80, '2027-01-09': 80, '2027-01-10': 80 });
    const [first, second, third] = await measureChartDots();
    expect(first.y).toBeGreaterThan(0);
    expect([second.y, third.y]).toEqual([first.y, first.y]);
  });

  test('points are spaced by date', async () => {
    await openWeight(
      { '2027-01-01': 81, '2027-01-02': 80, '2027-01-31': 79 },
      new Date(2027, 0, 31, 9),
    );
    await chooseOption('All');
    const [first, second, third] = await measureChartDots();
    expect((third.x - first.x) / (second.x - first.x)).toBeCloseTo(30);
  });

  test('the change covers the selected range only', async () => {
    await openWeight({ '2026-12-20': 85, '2027-01-04': 81, '2027-01-10': 80 });
    await chooseOption('7d');
    expect(screen.getByText('Down 1 kg in 7 days')).toBeOnTheScreen();
  });
});

describe('orientation', () => {
  test('acceptance 12: Plan stays portrait, and Weight expands to the graph', async () => {
    const { services } = await renderApp({ tab: 'Plan' });
    await rotateTo('landscape');
    expect(services.orientation.setMode).toHaveBeenLastCalledWith('portrait');
    expect(screen.queryByLabelText('Weight graph')).toBeNull();

    await openTab('More');
    await pressButton('Weight');

    expect(services.orientation.setMode).toHaveBeenLastCalledWith('automatic');
    expect(screen.getByLabelText('Weight graph')).toBeOnTheScreen();
  });

  test('turning back restores the typed text', async () => {
    await openWeight();
    await fillFields({ Weight: '79,5' });
    await rotateTo('landscape');
    await rotateTo('portrait');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('79,5');
  });

  test('a wide split-screen window on an upright phone does not show the graph', async () => {
    await renderApp({ tab: 'Log' });
    await act(async () =>
      Dimensions.set({
        window: { ...Dimensions.get('window'), height: 380 },
        screen: Dimensions.get('screen'),
      }),
    );
    expect(screen.queryByLabelText('Weight graph')).toBeNull();
  });

  test('turning the phone on Log shows the graph', async () => {
    await renderApp({ tab: 'Log' });
    await rotateTo('landscape');
    expect(screen.getByLabelText('Weight graph')).toBeOnTheScreen();
  });

  test.each(['Add', 'Choose a date'])('what "%s" opens from Log stays portrait', async (name) => {
    const { services } = await renderApp({ tab: 'Log' });
    await pressButton(name);
    expect(services.orientation.setMode).toHaveBeenLastCalledWith('portrait');
  });

  test('the button forces landscape until the graph is closed', async () => {
    const { services } = await openWeight({ '2027-01-10': 80 });
    await pressButton('Full-screen graph');
    expect(services.orientation.setMode).toHaveBeenLastCalledWith('landscape');
    await pressButton('Close graph');
    expect(services.orientation.setMode).toHaveBeenLastCalledWith('portrait');
  });
});
