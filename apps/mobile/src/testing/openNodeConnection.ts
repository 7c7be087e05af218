import Sqlite from 'libsql';
import type { SqliteConnection } from '@/database';

/** Opens SQLite under Node, for tests, the simulator and benchmarks. */
export function openNodeConnection(path = ':memory:'): SqliteConnection {
  const sqlite = new Sqlite(path);
  return {
    async execute(sql, parameters) {
      const statement = sqlite.prepare(sql);
      if (statement.columns().length > 0) return statement.raw(true).all([...parameters]) as unknown[][];
      statement.run([...parameters]);
      return [];
    },
    async close() {
      sqlite.close();
    },
  };
}
