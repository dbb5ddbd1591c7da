/** Times are epoch milliseconds. `sequence` orders remarks independently of clock changes. */
export const VERSION_1_MIGRATION = `
  CREATE TABLE key_values (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE remarks (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    source TEXT NOT NULL,
    engine TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    spoken INTEGER NOT NULL,
    unspokenReason TEXT,
    relAltM REAL,
    peakG REAL,
    deltaUT REAL,
    hasWeather INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX remarks_by_kind ON remarks (kind, sequence);

  CREATE TABLE questions (
    id TEXT PRIMARY KEY,
    input TEXT NOT NULL,
    text TEXT NOT NULL,
    answerRemarkId TEXT NOT NULL UNIQUE REFERENCES remarks (id) ON DELETE CASCADE
  ) STRICT;

  CREATE TABLE weather_cache (
    lat2 REAL NOT NULL,
    lon2 REAL NOT NULL,
    condition TEXT NOT NULL,
    tempC REAL NOT NULL,
    fetchedAt INTEGER NOT NULL,
    PRIMARY KEY (lat2, lon2)
  ) STRICT;

  CREATE TABLE places (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radiusM INTEGER NOT NULL,
    reminderText TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    insideState TEXT NOT NULL,
    lastInsideAt INTEGER,
    lastExitAt INTEGER
  ) STRICT;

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
