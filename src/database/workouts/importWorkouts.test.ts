import { openTestDatabase } from '../../../test/openTestDatabase';

async function queryRows(statement) {
  const { connection } = await openTestDatabase();
  return connection.queryRows(statement, []);
}

test('62 benchmarks and 24 bodyweight routines are built in', async () => {
  expect(await queryRows('SELECT kind, count(*) FROM workouts GROUP BY kind')).toEqual([
    ['benchmark', 62],
    ['bodyweight', 24],
  ]);
});

test.each([
  ['score_type', ['amrap', 'load', 'reps', 'rounds', 'time']],
  ['group_name', ['beginner', 'classics', 'girls', 'hard', 'heroes', 'intermediate']],
])('every %s is a member of its type', async (column, expectedValues) => {
  expect((await queryRows(`SELECT DISTINCT ${column} FROM workouts ORDER BY 1`)).flat()).toEqual(
    expectedValues,
  );
});
