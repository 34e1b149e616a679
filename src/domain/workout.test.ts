import { localizeLoads, searchWorkouts } from './workout';

const WORKOUTS = [
  { name: 'Fran', movements: ['Thrusters (95/65 lb)', 'Pull-ups'] },
  { name: 'Helen', movements: ['400 m Run', '12 Pull-ups'] },
  { name: 'Runway', movements: ['10 Burpees'] },
];

test.each([
  ['Thrusters (95/65 lb)', 'Thrusters (43/29 kg)'],
  ['Swings (53/35 lb)', 'Swings (24/16 kg)'],
  ['Snatches (50/35 lb each)', 'Snatches (22.5/15 kg each)'],
  ['Box jumps (24/20 in)', 'Box jumps (24/20 in)'],
])('"%s" in metric units is "%s"', (movement, expectedText) => {
  expect(localizeLoads(movement, 'metric')).toBe(expectedText);
});

test.each([
  ['', ['Fran', 'Helen', 'Runway']],
  ['FRAN ', ['Fran']],
  ['pullups', ['Fran', 'Helen']],
  ['pull up thruster', ['Fran']],
  ['run', ['Runway', 'Helen']],
])('the query "%s" finds %j', (query, expectedNames) => {
  expect(searchWorkouts(WORKOUTS, query).map(({ name }) => name)).toEqual(expectedNames);
});
