import { labelNotPaleo, type PaleoLabel } from './labels';

const LIKELY_SWEETENED = labelNotPaleo(
  'its carb figures point to added sugar; an unsweetened one is Paleo.',
);

/** Foods whose nutrients show an ingredient that the description omits, by NDB number. */
export const PALEO_OVERRIDES: Record<string, PaleoLabel> = {
  // Sunflower seed butter: 10.5 g of sugar per 100 g, against 2.6 g in the kernels.
  '12040': LIKELY_SWEETENED,
  '12540': LIKELY_SWEETENED,
  // Toasted coconut: 44 g of carbohydrate per 100 g, against 24 g in unsweetened dried coconut.
  '12114': LIKELY_SWEETENED,
};
