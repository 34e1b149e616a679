import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Category, Food, FoodGroup, UnitGrams, ZoneClass } from '../../domain/food';

export const foods = sqliteTable('foods', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  title: text('title').notNull(),
  qualifier: text('qualifier').notNull(),
  foodGroup: text('food_group').$type<FoodGroup>().notNull(),
  category: text('category').$type<Category>().notNull(),
  zoneClass: text('zone_class').$type<ZoneClass>().notNull(),
  isPaleo: integer('is_paleo', { mode: 'boolean' }).notNull(),
  paleoReason: text('paleo_reason'),
  zoneReason: text('zone_reason'),
  isCooked: integer('is_cooked', { mode: 'boolean' }).notNull(),
  proteinPer100g: real('protein_per_100g').notNull(),
  carbPer100g: real('carb_per_100g').notNull(),
  fatPer100g: real('fat_per_100g').notNull(),
  unitGrams: text('unit_grams', { mode: 'json' }).$type<UnitGrams>().notNull(),
  pieceLabel: text('piece_label'),
  source: text('source').$type<Food['source']>().notNull(),
  externalId: text('external_id').unique(),
  favorite: integer('favorite', { mode: 'boolean' }).notNull().default(false),
});

/** The selection that yields a `Food`. */
export const foodColumns = {
  id: foods.id,
  name: foods.name,
  title: foods.title,
  qualifier: foods.qualifier,
  foodGroup: foods.foodGroup,
  category: foods.category,
  zoneClass: foods.zoneClass,
  isPaleo: foods.isPaleo,
  paleoReason: foods.paleoReason,
  zoneReason: foods.zoneReason,
  isCooked: foods.isCooked,
  proteinPer100g: foods.proteinPer100g,
  carbPer100g: foods.carbPer100g,
  fatPer100g: foods.fatPer100g,
  unitGrams: foods.unitGrams,
  pieceLabel: foods.pieceLabel,
  source: foods.source,
  externalId: foods.externalId,
  favorite: foods.favorite,
};
