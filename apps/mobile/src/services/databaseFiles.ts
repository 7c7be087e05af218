import type { SqliteConnection } from '@/database';

/** Each account has its own SQLite file, so that one account can never see another's rows. */
export interface DatabaseFiles {
  open(userId: string): Promise<SqliteConnection>;
  /** The file must be closed first. */
  delete(userId: string): Promise<void>;
}
