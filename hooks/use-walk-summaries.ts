import { listWalkSummaries, type WalkSummary } from '@/db/walk-sessions'
import { useDatabaseQuery } from '@/hooks/use-database-query'
import type { UseQueryResult } from '@tanstack/react-query'

/** Newest first. */
export function useWalkSummaries(): UseQueryResult<WalkSummary[]> {
  return useDatabaseQuery(['walk_sessions', 'summaries'], listWalkSummaries)
}
