import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Unit } from '../../domain/units';

/** `foodId` is not a foreign key, because an item outlives its food. */
export const shoppingItems = sqliteTable('shopping_items', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** The food's qualifier; empty for an item typed by hand. */
  qualifier: text('qualifier').notNull(),
  foodId: text('food_id'),
  amount: real('amount').notNull(),
  unit: text('unit').$type<Unit>().notNull(),
  pieceLabel: text('piece_label'),
  isCooked: integer('is_cooked', { mode: 'boolean' }).notNull(),
  checked: integer('checked', { mode: 'boolean' }).notNull(),
  createdAt: integer('created_at').notNull(),
});
