import type { RemarkKind } from '@/db/remarks'
import { getFirstRow, type SqlConnection } from '@/db/sql'

interface PhoneRemarkQuery {
  kind: RemarkKind
  createdAt: number
  toleranceMs: number
}

export async function hasPhoneRemark(
  sql: SqlConnection,
  { kind, createdAt, toleranceMs }: PhoneRemarkQuery
): Promise<boolean> {
  const row = await getFirstRow(
    sql,
    `SELECT 1 FROM remarks WHERE kind = ? AND source = 'phone' AND createdAt BETWEEN ? AND ?
     LIMIT 1`,
    [kind, createdAt - toleranceMs, createdAt + toleranceMs]
  )
  return Boolean(row)
}
