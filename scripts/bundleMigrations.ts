// Writes the drizzle-kit migrations as one JSON module, which Metro, Jest and Node all import.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = 'src/database/migrations';
const statements = readMigrationFiles({ migrationsFolder }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsFolder}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
