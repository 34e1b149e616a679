import type { FoodGroup, FoodSnapshot } from '../domain/food';
import { IconTile, type IconName } from './Icon';

const GROUP_ICONS: Record<FoodGroup, IconName> = {
  poultry: 'food-drumstick',
  meat: 'food-steak',
  sausage: 'sausage',
  seafood: 'fish',
  egg: 'egg',
  dairy: 'cup',
  cheese: 'cheese',
  vegetable: 'sprout',
  fruit: 'food-apple',
  nut: 'seed',
  legume: 'peanut',
  grain: 'barley',
  baked: 'bread-slice',
  oil: 'water',
  spice: 'shaker',
  beverage: 'cup-water',
  sweet: 'candy',
  snack: 'popcorn',
  soup: 'pot-steam',
  dish: 'bowl-mix',
  baby: 'baby-bottle',
  other: 'silverware-fork-knife',
};

/** The glyph of the food's group in the color of its category. */
export function FoodIcon({ food, size }: { food: FoodSnapshot; size?: number }) {
  return <IconTile name={GROUP_ICONS[food.foodGroup]} tone={food.category} size={size} />;
}
