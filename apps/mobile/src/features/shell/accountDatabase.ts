import { Mutex } from 'async-mutex';
import { openDatabase, type Database } from '@/database';
import type { Services } from '@/services/services';
import { useSessionStore } from '@/store/sessionStore';

const mutex = new Mutex();
let current: { userId: string; database: Database } | null = null;

/** Returns the account's database. One file is open at a time, and every caller shares its connection. */
export function openAccountDatabase({ clock, databaseFiles }: Services, userId: string): Promise<Database> {
  return mutex.runExclusive(async () => {
    if (current?.userId === userId) return current.database;
    await current?.database.close();
    current = null;
    const { deviceId } = useSessionStore.getState();
    const database = await openDatabase(await databaseFiles.open(userId), { deviceId, getNow: () => clock.getNow() });
    current = { userId, database };
    return database;
  });
}

/** Closes the account's database if it is open, and deletes its file. */
export function deleteAccountDatabase({ databaseFiles }: Services, userId: string): Promise<void> {
  return mutex.runExclusive(async () => {
    if (current?.userId === userId) {
      await current.database.close();
      current = null;
    }
    await databaseFiles.delete(userId);
  });
}
