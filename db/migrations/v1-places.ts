export const PLACES_SCHEMA = `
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
`
