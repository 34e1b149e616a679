import { calculateAllotment } from './allotment';

test.each([
  [80, 20, 0.7, 14],
  [60, 25, 0.6, 8.5],
  [45, 40, 0.5, 8],
  [140, 10, 1, 30],
])(
  '%d kg at %d%% with factor %d gives %d blocks',
  (weightKg, bodyFatPct, activityFactor, expectedBlocks) => {
    expect(calculateAllotment({ weightKg, bodyFatPct, activityFactor }).blocks).toBe(
      expectedBlocks,
    );
  },
);
