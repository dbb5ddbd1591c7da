import type { OpenSqlConnection, SqlValue } from '@/db/sql'
import initSqlJs, { type Database } from 'sql.js'

export interface MemoryDatabase {
  /** Every connection sees the same data. Opening one rolls back an unfinished transaction. */
  openConnection: OpenSqlConnection
  /** `interceptStatement` runs before each statement, and fails the statement by throwing. */
  setStatementInterceptor(interceptStatement: ((source: string) => unknown) | null): void
  /** The bytes of the database file. It resets the pragmas of open connections. */
  exportFile(): Uint8Array
  /** Frees the WebAssembly memory. */
  destroyDatabase(): void
}

/** Real SQLite in memory, for Node. `fileBytes` is the content of an existing database file. */
export async function createMemoryDatabase(fileBytes?: Uint8Array): Promise<MemoryDatabase> {
  const database = new (await initSqlJs()).Database(fileBytes)
  let interceptStatement: ((source: string) => unknown) | null = null

  return {
    setStatementInterceptor: (interceptor) => void (interceptStatement = interceptor),
    exportFile: () => database.export(),
    destroyDatabase: () => database.close(),
    async openConnection() {
      // SAVEPOINT opens a transaction when none is open, so ROLLBACK is always valid.
      database.exec('SAVEPOINT reopening; ROLLBACK')
      return {
        async execAsync(source) {
          await interceptStatement?.(source)
          database.exec(source)
        },
        async runAsync(source, parameters) {
          await interceptStatement?.(source)
          return { changes: database.run(source, parameters).getRowsModified() }
        },
        async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
          await interceptStatement?.(source)
          return selectRows(database, source, parameters) as Row[]
        },
        closeAsync: () => Promise.resolve(),
      }
    },
  }
}

function selectRows(database: Database, source: string, parameters: SqlValue[]): unknown[] {
  const statement = database.prepare(source, parameters)
  try {
    const rows = []
    while (statement.step()) rows.push(statement.getAsObject())
    return rows
  } finally {
    statement.free()
  }
}
