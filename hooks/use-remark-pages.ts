import { listRemarks, type LoggedRemark, type RemarkKind } from '@/db/remarks'
import type { DatabaseQueryKey } from '@/hooks/use-database-query'
import { useRuntime } from '@/hooks/use-runtime'
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'

const PAGE_SIZE = 50

interface RemarkPage {
  /** The filter that produced `remarks`. It trails the requested filter while that one loads. */
  kind: RemarkKind | undefined
  remarks: LoggedRemark[]
}

/** Reads the remarks of `kind`, or of every kind, newest first, in keyset pages. */
export function useRemarkPages(kind: RemarkKind | undefined): UseInfiniteQueryResult<RemarkPage> {
  const { database } = useRuntime()
  return useInfiniteQuery({
    queryKey: ['remarks', 'pages', kind] satisfies DatabaseQueryKey,
    queryFn: async ({ pageParam: beforeSequence }): Promise<RemarkPage> => ({
      kind,
      remarks: await database.read((sql) =>
        listRemarks(sql, { kind, beforeSequence, limit: PAGE_SIZE })
      ),
    }),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (lastPage) => lastPage.remarks.at(PAGE_SIZE - 1)?.sequence,
    placeholderData: keepPreviousData,
    select: mergePages,
  })
}

function mergePages({ pages }: InfiniteData<RemarkPage, number>): RemarkPage {
  return { kind: pages[0].kind, remarks: pages.flatMap((page) => page.remarks) }
}
