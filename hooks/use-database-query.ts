import type { Database, SqlTask, TableName } from '@/db/client'
import { useRuntime } from '@/hooks/use-runtime'
import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

/** A query is refetched after each write that reports the table at the start of its key. */
export type DatabaseQueryKey = readonly [TableName, ...unknown[]]

export function useDatabaseQuery<Result>(
  queryKey: DatabaseQueryKey,
  task: SqlTask<Result>
): UseQueryResult<Result> {
  const { database } = useRuntime()
  return useQuery({ queryKey, queryFn: () => database.read(task) })
}

export function useDatabaseQueryClient(database: Database): QueryClient {
  const [queryClient] = useState(createQueryClient)
  useEffect(
    () =>
      database.subscribe((changedTables) => {
        for (const tableName of changedTables) {
          // Removing inactive results keeps deleted rows out of memory and off the next screen.
          queryClient.removeQueries({ queryKey: [tableName], type: 'inactive' })
          void queryClient.invalidateQueries({ queryKey: [tableName] })
        }
      }),
    [database, queryClient]
  )
  return queryClient
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  })
}
