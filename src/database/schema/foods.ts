import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Category, Food, FoodGroup, UnitGrams, ZoneClass } from '../../domain/food';

/** Values of `foods.searchTier`. Lower tiers are listed first. */
export const SEARCH_TIERS = {
  /** Curated common foods and the user's own foods. */
  common: 0,
  generic: 1,
  /** Branded, restaurant, baby, regional and industrial foods. */
  specialty: 2,
} as const;
export type SearchTier = (typeof SEARCH_TIERS)[keyof typeof SEARCH_TIERS];

export const foods = sqliteTable(
  'foods',
  {
    id: text('id').primaryKey(),
    // The search columns precede the others because SQLite decodes a record from its first column.
    /** Every searchable word and its singular, each with a space on both sides. */
    searchText: text('search_text').notNull(),
    /** As `searchText`, for the title only, in its word order. */
    searchTitle: text('search_title').notNull(),
    /** The phrase keys of the title and of each alias, each with `|` on both sides. */
    searchKeys: text('search_keys').notNull(),
    searchTier: integer('search_tier').$type<SearchTier>().notNull(),
    /** Orders foods that match a query equally well, ascending. 0 for the user's own foods. */
    searchRank: integer('search_rank').notNull(),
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
  },
  (table) => [index('foods_search_tier_index').on(table.searchTier)],
);

/** One row, which typo correction reads as a whole. */
export const searchDictionary = sqliteTable('search_dictionary', {
  /** The words of the bundled foods in search rank order, each with a space on both sides. */
  words: text('words').notNull(),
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
