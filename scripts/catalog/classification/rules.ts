import type { FoodGroup } from '../../../src/domain/food';
import type { UsdaFood } from '../usdaFoods';
import { containsTerm, startsWithTerm, type Terms } from './terms';
import type { UsdaGroup } from './usdaGroups';

export interface NormalizedFood extends UsdaFood {
  /** The result of `normalizeDescription`. */
  text: string;
  usdaGroup: UsdaGroup;
  /** Absent while the food group rules are evaluated. */
  foodGroup?: FoodGroup;
}

/** A rule matches a food when every condition that it declares holds. */
export interface Rule<Result> {
  usdaGroups?: UsdaGroup[];
  foodGroups?: FoodGroup[];
  startsWith?: Terms;
  contains?: Terms;
  excludes?: Terms;
  when?: (food: NormalizedFood) => boolean;
  result: Result;
}

function matchesRule(rule: Rule<unknown>, food: NormalizedFood): boolean {
  return (
    (!rule.usdaGroups || rule.usdaGroups.includes(food.usdaGroup)) &&
    (!rule.foodGroups || rule.foodGroups.some((foodGroup) => foodGroup === food.foodGroup)) &&
    (!rule.startsWith || startsWithTerm(food.text, rule.startsWith)) &&
    (!rule.contains || containsTerm(food.text, rule.contains)) &&
    (!rule.excludes || !containsTerm(food.text, rule.excludes)) &&
    (!rule.when || rule.when(food))
  );
}

/** Returns the result of the first rule that matches `food`. */
export function applyRules<Result>(
  rules: Rule<Result>[],
  food: NormalizedFood,
): Result | undefined {
  return rules.find((rule) => matchesRule(rule, food))?.result;
}
