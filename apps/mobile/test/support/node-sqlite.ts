import sqlite from 'node-sqlite3-wasm';

/** A real SQLite, in memory or in a file. */
export function openSqlite(file = ':memory:') {
  const database = new sqlite.Database(file);
  const statements = new Map();

  function withStatement(text, act) {
    if (!statements.has(text)) statements.set(text, database.prepare(text));
    const statement = statements.get(text);
    try {
      return act(statement);
    } catch (error) {
      // A statement that has failed reports the same failure once more, so it cannot be reused.
      statements.delete(text);
      statement.finalize();
      throw error;
    }
  }

  return {
    exec: (text) => database.exec(text),
    run: (text, parameters = []) => withStatement(text, (statement) => statement.run(parameters)),
    all: (text, parameters = []) => withStatement(text, (statement) => statement.all(parameters)),
    /** What the death of a process does to its transaction. */
    dropTransaction: () => database.inTransaction && database.exec('ROLLBACK'),
    close() {
      statements.forEach((statement) => statement.finalize());
      database.close();
    },
  };
}

export function dumpTables(sqlite) {
  const tables = sqlite.all("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
  return Object.fromEntries(tables.map(({ name }) => [name, sqlite.all(`SELECT * FROM ${name}`)]));
}
