import { Badge } from '../../../components/Badge';
import { ZONE_CLASS_BADGES } from '../../../components/labels';
import type { Food } from '../../../domain/food';

export function FoodBadges({ food, isLarge }: { food: Food; isLarge?: boolean }) {
  return (
    <>
      {food.isPaleo && <Badge label="Paleo" icon="leaf" tone="primary" isLarge={isLarge} />}
      {food.zoneClass !== 'none' && (
        <Badge {...ZONE_CLASS_BADGES[food.zoneClass]} isLarge={isLarge} />
      )}
    </>
  );
}
