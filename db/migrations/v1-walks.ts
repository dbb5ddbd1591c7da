export const WALKS_SCHEMA = `
  CREATE TABLE walk_sessions (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    intervalM INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    durationMs INTEGER NOT NULL,
    state TEXT NOT NULL,
    frameCount INTEGER NOT NULL DEFAULT 0,
    byteCount INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE walk_frames (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES walk_sessions (id) ON DELETE CASCADE,
    idx INTEGER NOT NULL,
    imagePath TEXT NOT NULL,
    byteCount INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    headingDeg REAL,
    hazards TEXT NOT NULL,
    at INTEGER NOT NULL,
    UNIQUE (sessionId, idx)
  ) STRICT;

  -- Frames are deleted only with their session, so the totals need no delete trigger.
  CREATE TRIGGER update_walk_totals AFTER INSERT ON walk_frames BEGIN
    UPDATE walk_sessions SET frameCount = frameCount + 1, byteCount = byteCount + NEW.byteCount
    WHERE id = NEW.sessionId;
  END;
`
