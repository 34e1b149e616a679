import * as fc from 'fast-check';

import { createFakeReminders } from '../../../../dev/fakes/fakeReminders';
import { seedProfile } from '../../../../dev/scenarios/samplePlan';
import { openTestDatabase } from '../../../../test/openTestDatabase';
import { UserFacingError } from '../../../domain/userFacingError';
import * as plan from '../mealRepository';
import { reconcileReminders } from './reconcileReminders';

const NEW_MEAL = { name: 'Meal', blocks: 2, notes: '', reminderOn: true };

/** Each action receives an existing meal and an arbitrary minute of the day. */
const PLAN_ACTIONS = {
  create: (session, _meal, timeMinutes) => plan.createMeal(session, { ...NEW_MEAL, timeMinutes }),
  rename: (session, { id }, number) => plan.updateMeals(session, [{ id, name: `Meal ${number}` }]),
  changeTime: (session, { id }, timeMinutes) => plan.updateMeals(session, [{ id, timeMinutes }]),
  toggle: (session, { id, reminderOn }) =>
    plan.updateMeals(session, [{ id, reminderOn: !reminderOn }]),
  step: (session, { id }) => plan.stepMealBlocks(session, { id, direction: 1 }),
  delete: (session, { id }) => plan.deleteMeal(session, id),
  deleteAndUndo: async (session, { id }) =>
    plan.insertMeal(session, await plan.deleteMeal(session, id)),
  rebalance: (session) => plan.rebalancePlan(session),
  shift: (session, _meal, number) => plan.shiftMealTimes(session, ((number % 9) - 4) * 15),
};

const steps = fc.array(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(PLAN_ACTIONS)),
    number: fc.nat(1439),
    awaitsReconcile: fc.boolean(),
  }),
  { minLength: 1, maxLength: 25, size: 'max' },
);

async function applyStep(session, { actionName, number }) {
  const meals = await plan.listMeals(session);
  const action = meals.length === 0 ? PLAN_ACTIONS.create : PLAN_ACTIONS[actionName];
  await action(session, meals[number % meals.length], number);
}

function ignoreRefusal(error) {
  if (!(error instanceof UserFacingError)) throw error;
}

test('any sequence of plan actions, overlapping reconciliations or not, leaves the schedule equal to the enabled meals', async () => {
  const { database } = await openTestDatabase();
  await database.write((session) => seedProfile(session, new Date()));
  const reminders = createFakeReminders('granted');
  const describeMeals = (meals) =>
    meals
      .map(({ id, name, timeMinutes, blocks }) => `${id} ${name} ${timeMinutes} ${blocks}`)
      .sort();

  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const reconciliations = [];
      for (const step of sequence) {
        await database.write((session) => applyStep(session, step)).catch(ignoreRefusal);
        reconciliations.push(reconcileReminders(database, reminders, 'launch'));
        if (step.awaitsReconcile) await reconciliations.at(-1);
      }
      await Promise.all(reconciliations);

      const enabledMeals = (await database.read(plan.listMeals)).filter((meal) => meal.reminderOn);
      expect(describeMeals([...reminders.scheduled.values()])).toEqual(describeMeals(enabledMeals));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('an unchanged meal is not scheduled again', async () => {
  const { database } = await openTestDatabase();
  const reminders = createFakeReminders('granted');
  await database.write((session) => plan.createMeal(session, { ...NEW_MEAL, timeMinutes: 420 }));
  await reconcileReminders(database, reminders, 'launch');
  await reconcileReminders(database, reminders, 'launch');
  expect([...reminders.scheduled.keys()]).toEqual(['notification-1']);
});
