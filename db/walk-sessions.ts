import { getFirstRow, type SqlConnection, type SqlValue } from '@/db/sql'

export interface WalkSession {
  id: string
  startedAt: number
  /** Until the walk is saved, the time of its latest checkpoint; null before the first. */
  endedAt: number | null
  intervalM: number
  distanceM: number
  /** Recording time without pauses and interruptions. */
  durationMs: number
  state: 'recording' | 'saved' | 'interrupted'
}

export interface WalkSummary extends WalkSession {
  frameCount: number
  byteCount: number
  /** The `imagePath` of an early frame, a dark one only if there is no other. */
  thumbnailPath: string | null
}

const THUMBNAIL_CANDIDATE_COUNT = 5

const SELECT_SUMMARIES = `
  SELECT *, (
    SELECT imagePath FROM walk_frames
    WHERE sessionId = walk_sessions.id AND idx < ${THUMBNAIL_CANDIDATE_COUNT}
    ORDER BY instr(hazards, '"dark"') > 0, idx LIMIT 1
  ) AS thumbnailPath
  FROM walk_sessions`

/** Newest first, including a walk that is being recorded. */
export function listWalkSummaries(sql: SqlConnection): Promise<WalkSummary[]> {
  return sql.getAllAsync(`${SELECT_SUMMARIES} ORDER BY startedAt DESC, rowid DESC`, [])
}

export function getWalkSummary(sql: SqlConnection, id: string): Promise<WalkSummary | null> {
  return getFirstRow(sql, `${SELECT_SUMMARIES} WHERE id = ?`, [id])
}

export async function insertWalkSession(sql: SqlConnection, session: WalkSession): Promise<void> {
  await sql.runAsync(
    `INSERT INTO walk_sessions (endedAt, distanceM, durationMs, state, id, startedAt, intervalM)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [...listProgressValues(session), session.id, Math.round(session.startedAt), session.intervalM]
  )
}

/** Does nothing if the session has been deleted. */
export async function updateWalkSession(sql: SqlConnection, session: WalkSession): Promise<void> {
  await sql.runAsync(
    'UPDATE walk_sessions SET endedAt = ?, distanceM = ?, durationMs = ?, state = ? WHERE id = ?',
    [...listProgressValues(session), session.id]
  )
}

/** Also deletes the session's frame rows. Resolves to whether the session existed. */
export async function deleteWalkSession(sql: SqlConnection, id: string): Promise<boolean> {
  const { changes } = await sql.runAsync('DELETE FROM walk_sessions WHERE id = ?', [id])
  return changes > 0
}

function listProgressValues({ endedAt, distanceM, durationMs, state }: WalkSession): SqlValue[] {
  return [endedAt === null ? null : Math.round(endedAt), distanceM, Math.round(durationMs), state]
}
