import { useState } from 'react';

import { convertBlocksToGrams, stepBlocks, type StepDirection } from '../../domain/blocks';
import type { Food, FoodUnit } from '../../domain/food';
import { measurePortion } from '../../domain/foodLog';
import {
  convertFromGrams,
  convertQuantity,
  formatAmountInput,
  getDefaultQuantity,
  getMaxAmount,
  parseAmountField,
  type Quantity,
} from '../../domain/units';

interface PortionState {
  /** The quantity before `draft`, or the current quantity when there is no draft. */
  quantity: Quantity;
  /** The text of the amount field while it is open. */
  draft: string | null;
}

function resolveDraft(
  food: Food,
  { quantity, draft }: PortionState,
): { quantity: Quantity; error?: string } {
  if (draft === null) return { quantity };
  const { unit } = quantity;
  const result = parseAmountField(draft, { unit, max: getMaxAmount(food, unit), exact: quantity });
  return 'value' in result
    ? { quantity: { amount: result.value, unit } }
    : { quantity, error: result.message };
}

export type PortionControl = ReturnType<typeof usePortion>;

/** An amount of `food` that is set in blocks or typed, in a unit that can be switched. */
export function usePortion(food: Food, initialBlocks: number) {
  const [state, setState] = useState<PortionState>({
    quantity: getDefaultQuantity(food, initialBlocks),
    draft: null,
  });
  const { quantity, error } = resolveDraft(food, state);

  function updateQuantity(getQuantity: (current: Quantity) => Quantity) {
    setState((current) => ({
      quantity: getQuantity(resolveDraft(food, current).quantity),
      draft: null,
    }));
  }

  return {
    quantity,
    error,
    draft: state.draft,
    blocks: measurePortion(food, quantity).blocks,
    setUnit: (unit: FoodUnit) => updateQuantity((current) => convertQuantity(food, current, unit)),
    stepBlocks: (direction: StepDirection) =>
      updateQuantity((current) => {
        const blocks = stepBlocks(measurePortion(food, current).blocks, direction);
        return convertFromGrams(food, convertBlocksToGrams(food, blocks), current.unit);
      }),
    startTyping: () => setState({ quantity, draft: formatAmountInput(quantity) }),
    setDraft: (draft: string) => setState((current) => ({ ...current, draft })),
    /** An invalid draft stays open with its error. */
    finishTyping: () => !error && updateQuantity((current) => current),
  };
}
