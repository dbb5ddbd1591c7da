import { listWalkFrames, type WalkFrame } from '@/db/walk-frames'
import { getWalkSummary, type WalkSummary } from '@/db/walk-sessions'
import { useDatabaseQuery } from '@/hooks/use-database-query'
import type { UseQueryResult } from '@tanstack/react-query'

export interface WalkDetail {
  summary: WalkSummary
  frames: WalkFrame[]
}

/** The data is null when no walk has `sessionId`. Saving a frame also changes `walk_sessions`. */
export function useWalkDetail(sessionId: string): UseQueryResult<WalkDetail | null> {
  return useDatabaseQuery(['walk_sessions', 'detail', sessionId], async (sql) => {
    const summary = await getWalkSummary(sql, sessionId)
    return summary && { summary, frames: await listWalkFrames(sql, sessionId) }
  })
}
