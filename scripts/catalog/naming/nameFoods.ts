import type { UsdaFood } from '../usdaFoods';

export interface FoodName {
  title: string;
  qualifier: string;
}

export function nameFood(food: UsdaFood): FoodName {
  const [title = '', ...segments] = food.description.split(', ');
  return { title, qualifier: segments.join(', ') };
}
