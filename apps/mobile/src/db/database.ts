import { Mutex } from 'async-mutex';
import type { Sql } from '../platform/device';
import { MIGRATIONS } from './migrations';

export type Work<Result> = (sql: Sql) => Promise<Result>;

/** One connection behind a queue, so that no query can stray into another's transaction. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** `onCommit` runs before the next in the queue has its turn. */
  transact<Result>(work: Work<Result>, onCommit: (result: Result) => void): Promise<Result>;
}

export class NewerDatabaseError extends Error {}

async function inTransaction<Result>(sql: Sql, work: Work<Result>): Promise<Result> {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // Tried twice, as an open transaction would block the next. Both fail if SQLite has rolled back itself.
    await sql.exec('ROLLBACK').catch(() => sql.exec('ROLLBACK').catch(() => {}));
    throw error;
  }
}

export async function prepareDatabase(
  sql: Sql,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const [, [header]] = await Promise.all([
    // Without secure_delete, a deleted note stays readable in the file.
    sql.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON'),
    sql.all<{ user_version: number }>('PRAGMA user_version', []),
  ]);
  const format = header?.user_version ?? 0;
  if (format > migrations.length) throw new NewerDatabaseError(`Database format ${format}`);
  if (format < migrations.length) {
    const steps = [...migrations.slice(format), `PRAGMA user_version = ${migrations.length}`];
    await inTransaction(sql, () => sql.exec(steps.join(';')));
  }

  const queue = new Mutex();
  return {
    read: (work) => queue.runExclusive(() => work(sql)),
    transact: (work, onCommit) =>
      queue.runExclusive(async () => {
        const result = await inTransaction(sql, work);
        onCommit(result);
        return result;
      }),
  };
}
