import { applyMigrations } from '@/db/migrations'
import { getFirstRow, runInTransaction, type OpenSqlConnection, type SqlConnection } from '@/db/sql'

const TABLE_NAMES = [
  'questions',
  'remarks',
  'walk_frames',
  'walk_sessions',
  'places',
  'weather_cache',
  'key_values',
] as const

export type TableName = (typeof TABLE_NAMES)[number]

export type SqlTask<Result> = (sql: SqlConnection) => Promise<Result>

/** One connection that runs tasks in call order. A task must not call back into the client. */
export interface Database {
  open(): Promise<void>
  close(): Promise<void>
  read<Result>(task: SqlTask<Result>): Promise<Result>
  /** Runs `task` in a transaction, then reports `changedTables` to subscribers. */
  write<Result>(changedTables: readonly TableName[], task: SqlTask<Result>): Promise<Result>
  /** As `write`, for a deletion by the user: also removes the deleted bytes from the WAL file. */
  erase<Result>(changedTables: readonly TableName[], task: SqlTask<Result>): Promise<Result>
  /** `insertInitialRows` runs in the same transaction. */
  eraseAllRows(insertInitialRows?: SqlTask<void>): Promise<void>
  getByteCount(): Promise<number>
  subscribe(listener: (changedTables: readonly TableName[]) => void): () => void
}

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;`

export function createDatabase(openConnection: OpenSqlConnection): Database {
  const listeners = new Set<(changedTables: readonly TableName[]) => void>()
  let connection: SqlConnection | null = null
  let lastTask: Promise<unknown> = Promise.resolve()

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task)
    lastTask = result.catch(() => undefined)
    return result
  }

  const read: Database['read'] = (task) =>
    enqueueTask(() => {
      if (!connection) throw new Error('Database is not open')
      return task(connection)
    })

  const write: Database['write'] = async (changedTables, task) => {
    const result = await read((sql) => runInTransaction(sql, task))
    for (const listener of listeners) listener(changedTables)
    return result
  }

  return {
    read,
    write,
    open: () =>
      enqueueTask(async () => {
        connection ??= await openMigratedConnection(openConnection)
      }),
    close: () =>
      enqueueTask(async () => {
        await connection?.closeAsync()
        connection = null
      }),
    async erase(changedTables, task) {
      const result = await write(changedTables, task)
      await read(truncateWal)
      return result
    },
    async eraseAllRows(insertInitialRows) {
      const statements = TABLE_NAMES.map((tableName) => `DELETE FROM ${tableName};`).join('')
      await write(TABLE_NAMES, async (sql) => {
        await sql.execAsync(statements)
        await insertInitialRows?.(sql)
      })
      // VACUUM needs free space. Without it the file stays large, but its pages are zeroed.
      await read((sql) => sql.execAsync('VACUUM')).catch(() => undefined)
      await read(truncateWal)
    },
    getByteCount: () => read(getDatabaseByteCount),
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}

async function openMigratedConnection(openConnection: OpenSqlConnection): Promise<SqlConnection> {
  const connection = await openConnection()
  try {
    await connection.execAsync(CONNECTION_PRAGMAS)
    await applyMigrations(connection)
    await truncateWal(connection)
    return connection
  } catch (error) {
    await connection.closeAsync()
    throw error
  }
}

/** Removes deleted bytes from both files. After a failure or a kill, the next launch repeats it. */
async function truncateWal(sql: SqlConnection): Promise<void> {
  await sql.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined)
}

async function getDatabaseByteCount(sql: SqlConnection): Promise<number> {
  const row = await getFirstRow<{ byteCount: number }>(
    sql,
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size'
  )
  return row?.byteCount ?? 0
}
