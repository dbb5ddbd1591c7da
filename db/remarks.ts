import { getFirstRow, type SqlConnection } from '@/db/sql'

export const MAX_REMARK_COUNT = 5000

export const REMARK_KINDS = [
  'floor',
  'shake',
  'magnet',
  'placeExit',
  'status',
  'answer',
  'hazard',
] as const

export type RemarkKind = (typeof REMARK_KINDS)[number]

export type UnspokenReason =
  'quietHours' | 'snoozed' | 'travelling' | 'queueOverflow' | 'audioUnavailable' | 'cancelled'

export interface Remark {
  id: string
  kind: RemarkKind
  text: string
  source: 'phone' | 'watch'
  engine: 'generated' | 'rules'
  createdAt: number
  spoken: boolean
  unspokenReason: UnspokenReason | null
  relAltM: number | null
  peakG: number | null
  deltaUT: number | null
  /** The text uses weather data, so the provider's attribution is shown beside it. */
  hasWeather: boolean
}

export interface LoggedRemark extends Remark {
  sequence: number
  questionText: string | null
}

export interface RemarkQuery {
  limit: number
  kind?: RemarkKind
  /** Keyset cursor: the `sequence` of the last row of the previous page. */
  beforeSequence?: number
}

interface PhoneRemarkQuery {
  kind: RemarkKind
  createdAt: number
  toleranceMs: number
}

type RemarkRow = Omit<LoggedRemark, 'spoken' | 'hasWeather'> & {
  spoken: number
  hasWeather: number
}

/** Newest first. */
export async function listRemarks(
  sql: SqlConnection,
  { limit, kind, beforeSequence = Number.MAX_SAFE_INTEGER }: RemarkQuery
): Promise<LoggedRemark[]> {
  const rows = await sql.getAllAsync<RemarkRow>(
    `SELECT remarks.*, questions.text AS questionText
     FROM remarks LEFT JOIN questions ON questions.answerRemarkId = remarks.id
     WHERE ${kind ? 'kind = ? AND' : ''} sequence < ?
     ORDER BY sequence DESC LIMIT ?`,
    [...(kind ? [kind] : []), beforeSequence, limit]
  )
  return rows.map((row) => ({ ...row, spoken: row.spoken === 1, hasWeather: row.hasWeather === 1 }))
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

/**
 * Inserts `remark` and prunes the log to `MAX_REMARK_COUNT` rows. If a row has the same `id`, only
 * its wording and speech outcome are updated.
 */
export async function upsertRemark(sql: SqlConnection, remark: Remark): Promise<void> {
  await sql.runAsync(
    `INSERT INTO remarks (id, kind, text, source, engine, createdAt, spoken, unspokenReason,
       relAltM, peakG, deltaUT, hasWeather)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET text = excluded.text, engine = excluded.engine,
       spoken = excluded.spoken, unspokenReason = excluded.unspokenReason`,
    [
      remark.id,
      remark.kind,
      remark.text,
      remark.source,
      remark.engine,
      Math.round(remark.createdAt),
      Number(remark.spoken),
      remark.unspokenReason,
      remark.relAltM,
      remark.peakG,
      remark.deltaUT,
      Number(remark.hasWeather),
    ]
  )
  // Rows leave only from the oldest end, so `sequence` has no gaps and no count is needed.
  await sql.runAsync(
    'DELETE FROM remarks WHERE sequence <= (SELECT MAX(sequence) FROM remarks) - ?',
    [MAX_REMARK_COUNT]
  )
}

/** A null `unspokenReason` marks the remark as spoken. */
export async function updateSpeechOutcome(
  sql: SqlConnection,
  remarkId: string,
  unspokenReason: UnspokenReason | null
): Promise<void> {
  await sql.runAsync('UPDATE remarks SET spoken = ?, unspokenReason = ? WHERE id = ?', [
    Number(unspokenReason === null),
    unspokenReason,
    remarkId,
  ])
}

export async function deleteAllRemarks(sql: SqlConnection): Promise<void> {
  await sql.runAsync('DELETE FROM remarks', [])
}
