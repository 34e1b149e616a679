import { nanoid } from '@reduxjs/toolkit';
import { eq, inArray } from 'drizzle-orm';

import type { Session } from '../../database/database';
import { shoppingItems } from '../../database/schema/shoppingItems';
import { roundTo } from '../../domain/numbers';
import type { FoodPortion } from '../../domain/plannedFoods';
import { getMergeKey, MAX_SHOPPING_AMOUNT, type ShoppingItem } from '../../domain/shopping';
import { UserFacingError } from '../../domain/userFacingError';

export type ItemFields = Pick<ShoppingItem, 'name' | 'amount' | 'unit'>;

const TYPED_ITEM_DEFAULTS = { foodId: null, qualifier: '', pieceLabel: null, isCooked: false };

export function listItems(session: Session): Promise<ShoppingItem[]> {
  return session.select().from(shoppingItems).orderBy(shoppingItems.createdAt, shoppingItems.name);
}

/** Inserts each item, or adds its amount to the row with the same merge key and unchecks it. */
export async function mergeItems(session: Session, items: ShoppingItem[]): Promise<void> {
  const itemsByKey = new Map((await listItems(session)).map((item) => [getMergeKey(item), item]));
  for (const item of items) {
    const stored = itemsByKey.get(getMergeKey(item));
    const merged = stored
      ? { ...stored, amount: roundTo(stored.amount + item.amount, 6), checked: false }
      : item;
    if (merged.amount > MAX_SHOPPING_AMOUNT) {
      throw new UserFacingError(
        `amount must be at most ${MAX_SHOPPING_AMOUNT}, received ${merged.amount}`,
        `That would take ${item.name} over ${MAX_SHOPPING_AMOUNT}, the most that one item can hold.`,
      );
    }
    await session
      .insert(shoppingItems)
      .values(merged)
      .onConflictDoUpdate({ target: shoppingItems.id, set: merged });
    itemsByKey.set(getMergeKey(merged), merged);
  }
}

function createItemIdentity(now: Date) {
  return { id: nanoid(), checked: false, createdAt: now.getTime() };
}

export function addTypedItem(session: Session, fields: ItemFields, now: Date): Promise<void> {
  return mergeItems(session, [{ ...createItemIdentity(now), ...TYPED_ITEM_DEFAULTS, ...fields }]);
}

export function addPortions(session: Session, portions: FoodPortion[], now: Date): Promise<void> {
  const items = portions.map(({ food, quantity }) => ({
    ...createItemIdentity(now),
    ...quantity,
    name: food.title,
    qualifier: food.qualifier,
    foodId: food.id,
    pieceLabel: food.pieceLabel,
    isCooked: food.isCooked,
  }));
  return mergeItems(session, items);
}

/** A renamed item no longer refers to its food. */
export async function updateItem(
  session: Session,
  update: { item: ShoppingItem; fields: ItemFields },
) {
  const { item, fields } = update;
  await deleteItems(session, [item.id]);
  await mergeItems(session, [
    { ...item, ...(fields.name === item.name ? {} : TYPED_ITEM_DEFAULTS), ...fields },
  ]);
}

export async function setItemChecked(
  session: Session,
  { id, checked }: Pick<ShoppingItem, 'id' | 'checked'>,
) {
  await session.update(shoppingItems).set({ checked }).where(eq(shoppingItems.id, id));
}

/** Returns the deleted items, which `mergeItems` restores. */
export function deleteItems(session: Session, ids: string[]): Promise<ShoppingItem[]> {
  return session.delete(shoppingItems).where(inArray(shoppingItems.id, ids)).returning();
}
