/** Times are epoch milliseconds. `sequence` orders remarks independently of clock changes. */
export const CORE_SCHEMA = `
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
`
