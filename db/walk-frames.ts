import { getFirstRow, type SqlConnection } from '@/db/sql'

export const HAZARDS = ['person', 'largeObject', 'dark'] as const

export type Hazard = (typeof HAZARDS)[number]

export interface WalkFrame {
  id: string
  sessionId: string
  /** Zero-based and without gaps within a session. */
  idx: number
  /** Relative to the frame store, because the iOS container path changes on update. */
  imagePath: string
  byteCount: number
  lat: number
  lon: number
  altM: number | null
  headingDeg: number | null
  /** Stored as a JSON array. */
  hazards: Hazard[]
  at: number
}

type WalkFrameRow = Omit<WalkFrame, 'hazards'> & { hazards: string }

/** Oldest first. */
export async function listWalkFrames(sql: SqlConnection, sessionId: string): Promise<WalkFrame[]> {
  const rows = await sql.getAllAsync<WalkFrameRow>(
    'SELECT * FROM walk_frames WHERE sessionId = ? ORDER BY idx',
    [sessionId]
  )
  return rows.map(parseFrameRow)
}

/** Newest first. */
export async function listLatestWalkFrames(
  sql: SqlConnection,
  sessionId: string,
  limit: number
): Promise<WalkFrame[]> {
  const rows = await sql.getAllAsync<WalkFrameRow>(
    'SELECT * FROM walk_frames WHERE sessionId = ? ORDER BY idx DESC LIMIT ?',
    [sessionId, limit]
  )
  return rows.map(parseFrameRow)
}

export async function listFrameImagePaths(
  sql: SqlConnection,
  sessionId: string
): Promise<string[]> {
  const rows = await sql.getAllAsync<Pick<WalkFrame, 'imagePath'>>(
    'SELECT imagePath FROM walk_frames WHERE sessionId = ?',
    [sessionId]
  )
  return rows.map(({ imagePath }) => imagePath)
}

export async function getTotalFrameByteCount(sql: SqlConnection): Promise<number> {
  const row = await getFirstRow<{ byteCount: number | null }>(
    sql,
    'SELECT SUM(byteCount) AS byteCount FROM walk_sessions'
  )
  return row?.byteCount ?? 0
}

/** Also changes the totals in `walk_sessions`. */
export async function insertWalkFrame(sql: SqlConnection, frame: WalkFrame): Promise<void> {
  await sql.runAsync(
    `INSERT INTO walk_frames (id, sessionId, idx, imagePath, byteCount, lat, lon, altM, headingDeg,
       hazards, at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      frame.id,
      frame.sessionId,
      frame.idx,
      frame.imagePath,
      frame.byteCount,
      frame.lat,
      frame.lon,
      frame.altM,
      frame.headingDeg,
      JSON.stringify(frame.hazards),
      Math.round(frame.at),
    ]
  )
}

function parseFrameRow(row: WalkFrameRow): WalkFrame {
  return { ...row, hazards: JSON.parse(row.hazards) as Hazard[] }
}
