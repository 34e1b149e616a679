import { openTestDatabase } from '../../../test/openTestDatabase';
import { getFood } from '../foods/foodRepository';
import { createEntry } from '../log/logRepository';
import { getAllotmentOn, updateProfile } from './profileRepository';

const NOW = new Date(2027, 0, 10, 9);

async function logEggYesterday(session) {
  const food = await getFood(session, 'usda-01123');
  await createEntry(session, {
    food,
    quantity: { amount: 50, unit: 'g' },
    date: '2027-01-09',
    meal: null,
  });
}

test.each([
  ['a logged yesterday keeps the first allotment', logEggYesterday, 14],
  ['an empty yesterday follows the corrected allotment', async () => undefined, 12],
])(
  'when the first allotment changes on its first day, %s',
  async (_description, writeHistory, expectedBlocks) => {
    const { database } = await openTestDatabase();
    await database.write(async (session) => {
      await updateProfile(session, { allotmentBlocks: 14 }, NOW);
      await writeHistory(session);
      await updateProfile(session, { allotmentBlocks: 12 }, NOW);
    });
    expect(await database.read((session) => getAllotmentOn(session, '2027-01-09'))).toBe(
      expectedBlocks,
    );
  },
);
