import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Sql } from './device';

export async function openExpoSqlite(): Promise<Sql> {
  const database = await openDatabaseAsync('holdwell.db');
  // The app has a few dozen statements. Keeping them saves two trips and a compile on each use.
  const statements = new Map<string, SQLiteStatement>();

  async function withStatement<Result>(
    text: string,
    act: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = statements.get(text) ?? (await database.prepareAsync(text));
    statements.set(text, statement);
    try {
      return await act(statement);
    } catch (error) {
      // SQLite repeats a statement's failure when it is next reset or finalized.
      statements.delete(text);
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  return {
    exec: (text) => database.execAsync(text),
    run: (text, parameters) =>
      withStatement(text, (statement) => statement.executeAsync(parameters)),
    all: (text, parameters) =>
      withStatement(text, async (statement) =>
        (await statement.executeAsync<never>(parameters)).getAllAsync(),
      ),
  };
}
