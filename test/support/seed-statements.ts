import { REMARK_KINDS } from '@/db/remarks'

/** SQL that inserts `remarkCount` remarks, ten minutes apart, cycling through every kind. */
export function createRemarksStatement(remarkCount: number, lastEpochMs: number) {
  return `
    ${createSeries(remarkCount)}
    INSERT INTO remarks (id, kind, text, source, engine, createdAt, spoken, hasWeather)
    SELECT 'remark-' || n, '${JSON.stringify(REMARK_KINDS)}' ->> (n % ${REMARK_KINDS.length}),
      'Remark number ' || (n + 1) || ', dear.', 'phone', 'rules',
      ${Math.round(lastEpochMs)} - (${remarkCount} - 1 - n) * 600000, 1, 0
    FROM series;`
}

/**
 * SQL that inserts the winding walk `walk-<frameCount>`, without image files. Frames 3, 23, 43, …
 * are tagged person, and frames 4, 54, 104, … dark.
 */
export function createWalkStatement(frameCount: number, startedAt: number, state = 'saved') {
  const sessionId = `walk-${frameCount}`
  const startMs = Math.round(startedAt)
  const durationMs = frameCount * 15_000
  return `
    INSERT INTO walk_sessions (id, startedAt, endedAt, intervalM, distanceM, durationMs, state)
    VALUES ('${sessionId}', ${startMs}, ${startMs + durationMs}, 20, ${frameCount * 20},
      ${durationMs}, '${state}');
    ${createSeries(frameCount)}
    INSERT INTO walk_frames (id, sessionId, idx, imagePath, byteCount, lat, lon, altM, headingDeg,
      hazards, at)
    SELECT '${sessionId}-' || n, '${sessionId}', n, '${sessionId}/' || n || '.jpg', 100000,
      51.5 + 0.00012 * abs(n % 50 - 25) + 0.00004 * n, -0.16 + 0.0002 * n,
      30 + 0.5 * abs(n % 80 - 40), 48,
      CASE WHEN n % 20 = 2 THEN '["person"]' WHEN n % 50 = 3 THEN '["dark"]' ELSE '[]' END,
      ${startMs} + (n + 1) * 15000
    FROM series;`
}

/** A table `series` whose column `n` runs from 0 to `rowCount` - 1. */
function createSeries(rowCount: number) {
  return `WITH RECURSIVE series (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM series LIMIT ${rowCount})`
}
