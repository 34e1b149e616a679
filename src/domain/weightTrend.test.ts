import { sampleWeights } from './weightTrend';

const entries = Array.from({ length: 3650 }, (_, index) => ({
  weightKg: { 1001: 60, 2003: 99 }[index] ?? 80,
  index,
}));

test('ten years of entries are reduced to at most 122 points', () => {
  expect(sampleWeights(entries).length).toBeLessThanOrEqual(122);
});

test('sampling keeps the first, last, lowest and highest entries', () => {
  expect(sampleWeights(entries).map(({ index }) => index)).toEqual(
    expect.arrayContaining([0, 1001, 2003, 3649]),
  );
});

test('a month of entries is not sampled', () => {
  expect(sampleWeights(entries.slice(0, 31))).toHaveLength(31);
});
