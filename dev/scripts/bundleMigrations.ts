// Gathers drizzle-kit's SQL files into one JSON file, which Metro, Jest and Node can all import.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/storage/migrations';

const migrationScripts = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
  (migration) => migration.sql.join(''),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/scripts.json`,
  `${JSON.stringify(migrationScripts, null, 2)}\n`,
);
