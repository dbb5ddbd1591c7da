import { useIsScreenVisible } from '@/hooks/use-is-screen-visible'
import { useRuntime } from '@/hooks/use-runtime'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query'

const READ_TIMEOUT_MS = 5000

/** Reads a value that has no change event each time the calling screen becomes visible. */
export function useVisibleQuery<Value>(
  queryKey: QueryKey,
  readValue: () => Promise<Value>
): UseQueryResult<Value> {
  const { clock } = useRuntime().services
  return useQuery({
    queryKey,
    queryFn: () => awaitWithTimeout(clock, readValue(), READ_TIMEOUT_MS),
    enabled: useIsScreenVisible(),
    staleTime: 0,
  })
}
