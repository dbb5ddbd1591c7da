import { listRemarks, type LoggedRemark, type RemarkKind } from '@/db/remarks'
import { useDatabaseQuery } from '@/hooks/use-database-query'
import type { UseQueryResult } from '@tanstack/react-query'

/** The newest `limit` remarks of `kind`, or of every kind, newest first. */
export function useLatestRemarks(limit: number, kind?: RemarkKind): UseQueryResult<LoggedRemark[]> {
  return useDatabaseQuery(['remarks', 'latest', limit, kind], (sql) =>
    listRemarks(sql, { kind, limit })
  )
}
