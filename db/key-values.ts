import { getFirstRow, type SqlConnection } from '@/db/sql'

/** Returns undefined when `key` has no row. */
export async function getValue(sql: SqlConnection, key: string): Promise<unknown> {
  const row = await getFirstRow<{ json: string }>(
    sql,
    'SELECT json FROM key_values WHERE key = ?',
    [key]
  )
  return row ? JSON.parse(row.json) : undefined
}

export async function setValue(sql: SqlConnection, key: string, value: unknown): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO key_values (key, json) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ])
}
