import { screen } from '@testing-library/react-native';

import { shiftDate } from '../../src/domain/dates';
import { saveNote } from '../../src/features/notes/noteRepository';
import { getButton } from '../queries';
import { renderApp } from '../renderApp';
import { createPlanSeed, LUNCH } from '../seeds';
import { chooseOption, fillFields, openTab, pickValue, pressButton } from '../user';

const BREAKFAST = { name: 'Breakfast', hour: 7, blocks: 3, notes: 'Prep the night before' };

async function writeNote(mealName, text) {
  await pressButton(`${mealName} note`);
  await fillFields({ Note: text });
  await pressButton('Save note');
}

async function openExport() {
  await openTab('More');
  await pressButton('Export meal notes');
}

const getSentMessage = (app) => app.services.mail.compose.mock.lastCall[0];

test('acceptance 11: the composer gets the notes of both days in time order', async () => {
  const app = await renderApp({ tab: 'Log', seed: createPlanSeed(BREAKFAST, LUNCH) });
  await writeNote('Lunch', 'Sunday lunch');
  await writeNote('Breakfast', 'Sunday breakfast');
  await chooseOption(/^Saturday 9/);
  await writeNote('Lunch', 'Saturday lunch');

  await openExport();
  await pressButton('Email notes');

  expect(getSentMessage(app).body.split('\n\n')).toEqual([
    'Cairn meal notes, 4 Jan 2027 to 10 Jan 2027',
    '== Saturday 9 January 2027 ==',
    '13:00 Lunch\nSaturday lunch',
    '== Sunday 10 January 2027 ==',
    '07:00 Breakfast\nSunday breakfast',
    '13:00 Lunch\nSunday lunch',
    '== Current plan ==',
    '07:00 Breakfast, 3 blocks\nPrep the night before',
    '13:00 Lunch, 4 blocks',
  ]);
});

test('emoji, quotes, line breaks and markup are shown and exported unchanged', async () => {
  const name = `🥑 "Tom's" <b>`;
  const text = `Line one 👩‍👩‍👧\n"two" <b>three</b> '; DROP TABLE meals; --`;
  const app = await renderApp({ tab: 'Log', seed: createPlanSeed({ ...LUNCH, name }) });
  await writeNote(name, text);
  expect(screen.getByText(text)).toBeOnTheScreen();

  await openExport();
  await pressButton('Email notes');

  expect(getSentMessage(app).body).toContain(`13:00 ${name}\n${text}`);
});

test('a range without notes says so', async () => {
  await renderApp();
  await openExport();
  expect(screen.getByText(/^No notes on these days/)).toBeOnTheScreen();
});

test('an inverted range is refused', async () => {
  await renderApp();
  await openExport();
  await pickValue('To: Today', '2027-01-01');
  expect(screen.getByText(/“From” is after “To”/)).toBeOnTheScreen();
  expect(getButton('Email notes')).toBeDisabled();
});

test('without a mail account the text can be copied', async () => {
  const { services } = await renderApp({
    configure: ({ device }) => (device.hasMailAccount = false),
  });
  await openExport();
  await pressButton('Email notes', 'Copy text');
  expect(services.copyText).toHaveBeenCalledWith(expect.stringMatching(/^Cairn meal notes/));
});

test('a year of the longest notes is attached whole, and the screen says so', async () => {
  const meal = { id: 'lunch', name: 'Lunch', timeMinutes: 780 };
  const app = await renderApp({
    async seed(session) {
      for (let offset = 0; offset < 365; offset++) {
        await saveNote(session, {
          meal,
          date: shiftDate('2027-01-10', -offset),
          text: '#'.repeat(2000),
        });
      }
    },
  });
  await openExport();
  await chooseOption('1 year');
  expect(screen.getByText(/attached text file/)).toBeOnTheScreen();

  await pressButton('Email notes');

  expect(getSentMessage(app).attachment.text.match(/#/g)).toHaveLength(730_000);
});
