export type SqlValue = string | number | null

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>
  runAsync(source: string, parameters: SqlValue[]): Promise<{ changes: number }>
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>
  closeAsync(): Promise<void>
}

export type OpenSqlConnection = () => Promise<SqlConnection>

export async function getFirstRow<Row>(
  sql: SqlConnection,
  source: string,
  parameters: SqlValue[] = []
): Promise<Row | null> {
  const rows = await sql.getAllAsync<Row>(source, parameters)
  return rows.at(0) ?? null
}

export async function runInTransaction<Result>(
  sql: SqlConnection,
  task: (sql: SqlConnection) => Promise<Result>
): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE')
  try {
    const result = await task(sql)
    await sql.execAsync('COMMIT')
    return result
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR SQLite has already rolled back, and ROLLBACK fails.
    await sql.execAsync('ROLLBACK').catch(() => undefined)
    throw error
  }
}
