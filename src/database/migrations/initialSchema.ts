const RING_ID = 'ring_id TEXT NOT NULL REFERENCES rings ON DELETE CASCADE';

export const INITIAL_SCHEMA: string[] = [
  `CREATE TABLE clusters (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('daily', 'session')),
    sort_order INTEGER NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE rings (
    id TEXT PRIMARY KEY,
    cluster_id TEXT NOT NULL REFERENCES clusters ON DELETE CASCADE,
    name TEXT NOT NULL,
    color_hex TEXT NOT NULL,
    unit TEXT NOT NULL,
    source TEXT NOT NULL,
    goal REAL CHECK (goal > 0),
    step REAL NOT NULL CHECK (step > 0),
    start_value REAL NOT NULL,
    active_days TEXT NOT NULL,
    reminder_time TEXT,
    share_with_friends INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    sort_order INTEGER NOT NULL,
    created_day TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE ring_revisions (
    ${RING_ID},
    effective_day TEXT NOT NULL,
    goal REAL NOT NULL CHECK (goal > 0),
    active_days TEXT NOT NULL,
    PRIMARY KEY (ring_id, effective_day)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE rest_days (
    ${RING_ID},
    day TEXT NOT NULL,
    PRIMARY KEY (ring_id, day)
  ) STRICT, WITHOUT ROWID`,

  // entry_id is not a foreign key, because an undo can arrive before its entry.
  `CREATE TABLE ring_events (
    id TEXT PRIMARY KEY,
    ${RING_ID},
    type TEXT NOT NULL CHECK (type IN ('log', 'undo', 'reset')),
    day TEXT NOT NULL,
    at TEXT NOT NULL,
    device TEXT NOT NULL,
    delta REAL CHECK ((delta IS NOT NULL) = (type = 'log')),
    entry_id TEXT CHECK ((entry_id IS NOT NULL) = (type = 'undo')),
    start_value REAL CHECK ((start_value IS NOT NULL) = (type = 'reset'))
  ) STRICT`,
  'CREATE INDEX ring_events_by_day ON ring_events (ring_id, day, at)',
  'CREATE INDEX ring_events_by_time ON ring_events (ring_id, at)',
  `CREATE INDEX ring_events_by_entry ON ring_events (entry_id, ring_id, day)
    WHERE entry_id IS NOT NULL`,

  // The entries that are not undone.
  `CREATE VIEW effective_entries AS
    SELECT id, ring_id, type, day, at, device, delta FROM ring_events AS entry
    WHERE type = 'log' AND NOT EXISTS (
      SELECT 1 FROM ring_events AS undo
      WHERE undo.entry_id = entry.id
        AND undo.ring_id = entry.ring_id AND undo.day = entry.day
    )`,

  // time_zone is the zone that a health value was read in, and NULL for a manual ring.
  `CREATE TABLE day_values (
    ${RING_ID},
    day TEXT NOT NULL,
    value REAL NOT NULL,
    time_zone TEXT,
    PRIMARY KEY (ring_id, day)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE session_counters (
    ${RING_ID} PRIMARY KEY,
    value REAL NOT NULL,
    last_reset_at TEXT NOT NULL,
    last_reset_id TEXT NOT NULL,
    last_event_at TEXT NOT NULL
  ) STRICT`,

  // A cache: a change on or before through_day deletes the row.
  `CREATE TABLE streaks (
    ${RING_ID} PRIMARY KEY,
    through_day TEXT NOT NULL,
    current_length INTEGER NOT NULL,
    best_length INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE badges (
    ${RING_ID},
    milestone INTEGER NOT NULL,
    announced INTEGER NOT NULL,
    PRIMARY KEY (ring_id, milestone)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE celebrations (
    cluster_id TEXT NOT NULL REFERENCES clusters ON DELETE CASCADE,
    day TEXT NOT NULL,
    PRIMARY KEY (day, cluster_id)
  ) STRICT, WITHOUT ROWID`,

  // day is the day of a health ring's last successful read.
  `CREATE TABLE health_refreshes (
    ${RING_ID} PRIMARY KEY,
    day TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE processed_events (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    device TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE key_values (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT`,
];
