import { BLOCK_RANGE, BLOCK_STEP } from './blocks';
import { clampNumber, sumBy } from './numbers';

function distributeByLargestRemainder(weights: number[], totalBlocks: number): number[] {
  const weightSum = sumBy(weights, Number);
  const totalSteps = totalBlocks / BLOCK_STEP;
  const shares = weights.map((weight) => ({
    stepCount: Math.floor((weight * totalSteps) / weightSum),
    remainder: (weight * totalSteps) % weightSum,
  }));
  const unassignedCount = totalSteps - sumBy(shares, (share) => share.stepCount);
  // The sort is stable, so equal remainders resolve to the lower index.
  const incremented = [...shares]
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, unassignedCount);
  return shares.map(
    (share) => (share.stepCount + Number(incremented.includes(share))) * BLOCK_STEP,
  );
}

/**
 * Splits `totalBlocks`, a multiple of `BLOCK_STEP`, in proportion to `weights`, which are block
 * counts within `BLOCK_RANGE`. Every share is a multiple of `BLOCK_STEP` within `BLOCK_RANGE`.
 * If no such split sums to `totalBlocks`, every share equals the nearest bound.
 */
export function distributeBlocks(weights: number[], totalBlocks: number): number[] {
  const weightSum = sumBy(weights, Number);
  for (const [index, weight] of weights.entries()) {
    const quota = (weight * totalBlocks) / weightSum;
    const boundedQuota = clampNumber(quota, BLOCK_RANGE);
    if (boundedQuota !== quota) {
      const otherWeights = weights.filter((_, otherIndex) => otherIndex !== index);
      const shares = distributeBlocks(otherWeights, totalBlocks - boundedQuota);
      return [...shares.slice(0, index), boundedQuota, ...shares.slice(index)];
    }
  }
  return distributeByLargestRemainder(weights, totalBlocks);
}
