import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import type { DatabaseFiles } from './databaseFiles';

function getFileName(userId: string): string {
  return `${userId}.db`;
}

export const expoDatabaseFiles: DatabaseFiles = {
  async open(userId) {
    const sqlite = await openDatabaseAsync(getFileName(userId));
    return {
      async execute(sql, parameters) {
        const statement = await sqlite.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[]);
          return (await result.getAllAsync()) as unknown[][];
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => sqlite.closeAsync(),
    };
  },
  delete: (userId) => deleteDatabaseAsync(getFileName(userId)),
};
