// Copies drizzle-kit's SQL files into a module, because a phone bundle cannot read them from disk.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'src/database/migrations' }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);

writeFileSync(
  'src/database/migrations.gen.ts',
  `// Generated from migrations/*.sql by \`npm run generate\`. Do not edit.
export const MIGRATIONS: readonly (readonly string[])[] = ${JSON.stringify(migrations, null, 2)};
`,
);
