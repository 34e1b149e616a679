import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The version of each set of bundled content that was last imported. */
export const contentVersions = sqliteTable('content_versions', {
  name: text('name').primaryKey(),
  version: text('version').notNull(),
});
