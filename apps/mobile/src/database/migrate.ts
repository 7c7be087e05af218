import { MIGRATIONS } from './migrations.gen';
import type { SqliteConnection } from './types';

/** Runs `work` between BEGIN and COMMIT, and rolls back if it throws. */
export async function runAtomically<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN', []);
  try {
    const result = await work();
    await connection.execute('COMMIT', []);
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and refuses this statement.
    await connection.execute('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}

/** Applies the migrations that follow the file's `user_version`, each in its own transaction. */
export async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.execute('PRAGMA user_version', []);
  const appliedCount = Number(row?.[0]);
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await runAtomically(connection, async () => {
      for (const statement of statements) await connection.execute(statement, []);
      await connection.execute(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
