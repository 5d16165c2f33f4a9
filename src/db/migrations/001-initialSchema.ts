export const INITIAL_SCHEMA = `
CREATE TABLE readings (
  id TEXT NOT NULL PRIMARY KEY,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  local_date TEXT NOT NULL,
  spread_id TEXT NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('digital', 'physical')),
  status TEXT NOT NULL CHECK (status IN ('in_progress', 'saved')),
  revisit_on TEXT,
  revisit_done INTEGER NOT NULL DEFAULT 0 CHECK (revisit_done IN (0, 1)),
  question TEXT,
  reflection TEXT
);
CREATE UNIQUE INDEX readings_in_journal_order ON readings (local_date, created_at, id);
CREATE UNIQUE INDEX readings_single_draft ON readings (status) WHERE status = 'in_progress';
CREATE INDEX readings_by_spread ON readings (spread_id, local_date, created_at, id);
CREATE INDEX readings_by_created_at ON readings (created_at);
CREATE INDEX readings_by_month_day ON readings (substr(local_date, 6), local_date, created_at);
CREATE INDEX readings_by_pending_revisit ON readings (revisit_on)
  WHERE revisit_on IS NOT NULL AND revisit_done = 0;

-- The distinct normalized words of each saved reading's question, reflection, stone notes and
-- follow-ups. The rows are stored in journal order, so that a search stops at its first full page.
CREATE TABLE search_texts (
  local_date TEXT NOT NULL,
  created_at TEXT NOT NULL,
  reading_id TEXT NOT NULL,
  signature TEXT NOT NULL,
  search_text TEXT NOT NULL,
  PRIMARY KEY (local_date, created_at, reading_id),
  FOREIGN KEY (local_date, created_at, reading_id) REFERENCES readings (local_date, created_at, id)
    ON UPDATE CASCADE ON DELETE CASCADE
) WITHOUT ROWID;

CREATE TABLE stones (
  reading_id TEXT NOT NULL REFERENCES readings (id) ON DELETE CASCADE,
  position_index INTEGER NOT NULL CHECK (position_index >= 0),
  rune_id TEXT NOT NULL,
  reversed INTEGER NOT NULL CHECK (reversed IN (0, 1)),
  note TEXT,
  PRIMARY KEY (reading_id, position_index),
  UNIQUE (rune_id, reading_id)
) WITHOUT ROWID;

CREATE TABLE tags (
  tag_key TEXT NOT NULL PRIMARY KEY,
  label TEXT NOT NULL,
  search_text TEXT NOT NULL,
  -- Maintained by the triggers on reading_tags, which delete the tag when it reaches 0.
  reading_count INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;

-- Each row copies the sort columns of its reading, so that one index serves a page of one tag.
CREATE TABLE reading_tags (
  reading_id TEXT NOT NULL,
  tag_key TEXT NOT NULL REFERENCES tags (tag_key),
  sort_index INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  created_at TEXT NOT NULL,
  PRIMARY KEY (reading_id, tag_key),
  FOREIGN KEY (local_date, created_at, reading_id) REFERENCES readings (local_date, created_at, id)
    ON UPDATE CASCADE ON DELETE CASCADE
) WITHOUT ROWID;
CREATE INDEX reading_tags_in_journal_order
  ON reading_tags (tag_key, local_date, created_at, reading_id);

CREATE TRIGGER increment_tag_reading_count AFTER INSERT ON reading_tags BEGIN
  UPDATE tags SET reading_count = reading_count + 1 WHERE tag_key = NEW.tag_key;
END;
CREATE TRIGGER decrement_tag_reading_count AFTER DELETE ON reading_tags BEGIN
  UPDATE tags SET reading_count = reading_count - 1 WHERE tag_key = OLD.tag_key;
  DELETE FROM tags WHERE tag_key = OLD.tag_key AND reading_count = 0;
END;

CREATE TABLE follow_ups (
  id TEXT NOT NULL PRIMARY KEY,
  reading_id TEXT NOT NULL REFERENCES readings (id) ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  local_date TEXT NOT NULL,
  text TEXT NOT NULL
);
CREATE INDEX follow_ups_by_reading ON follow_ups (reading_id, created_at);

CREATE TABLE comparisons (
  id TEXT NOT NULL PRIMARY KEY,
  reading_a_id TEXT NOT NULL REFERENCES readings (id) ON DELETE CASCADE,
  reading_b_id TEXT NOT NULL REFERENCES readings (id) ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  note TEXT NOT NULL,
  CHECK (reading_a_id <> reading_b_id)
);
CREATE INDEX comparisons_by_created_at ON comparisons (created_at, id);
CREATE INDEX comparisons_by_reading_a ON comparisons (reading_a_id);
CREATE INDEX comparisons_by_reading_b ON comparisons (reading_b_id);

CREATE TABLE daily_runes (
  local_date TEXT NOT NULL PRIMARY KEY,
  rune_id TEXT NOT NULL,
  reversed INTEGER NOT NULL CHECK (reversed IN (0, 1)),
  note TEXT
) WITHOUT ROWID;
CREATE INDEX daily_notes_by_rune ON daily_runes (rune_id, local_date) WHERE note IS NOT NULL;

CREATE TABLE draw_counters (
  local_date TEXT NOT NULL PRIMARY KEY,
  digital_draw_count INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE rune_notes (
  rune_id TEXT NOT NULL PRIMARY KEY,
  updated_at TEXT NOT NULL,
  text TEXT NOT NULL
);

CREATE TABLE review_items (
  rune_id TEXT NOT NULL,
  facet TEXT NOT NULL CHECK (facet IN ('name', 'theme')),
  added_at TEXT NOT NULL,
  last_result TEXT CHECK (last_result IN ('knew', 'missed')),
  last_reviewed_at TEXT,
  interval_days INTEGER NOT NULL,
  due_date TEXT NOT NULL,
  PRIMARY KEY (rune_id, facet)
);

CREATE TABLE review_sessions (
  id TEXT NOT NULL PRIMARY KEY,
  known_count INTEGER NOT NULL,
  total_count INTEGER NOT NULL
);

CREATE TABLE practice_progress (
  practice_id TEXT NOT NULL PRIMARY KEY,
  current_step INTEGER NOT NULL,
  completed INTEGER NOT NULL CHECK (completed IN (0, 1)),
  updated_at TEXT NOT NULL,
  step_answers_json TEXT NOT NULL
);

-- The rowid gives the order of the events of one day.
CREATE TABLE activity_events (
  id TEXT NOT NULL PRIMARY KEY,
  local_date TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('cast', 'journal_edit', 'review', 'practice', 'compare')),
  ref_id TEXT NOT NULL,
  step_index INTEGER
);
CREATE INDEX activity_events_by_date ON activity_events (local_date);
CREATE INDEX activity_events_by_ref ON activity_events (ref_id, local_date);

CREATE TRIGGER delete_reading_events AFTER DELETE ON readings BEGIN
  DELETE FROM activity_events WHERE ref_id = OLD.id AND type IN ('cast', 'journal_edit');
END;
CREATE TRIGGER delete_comparison_events AFTER DELETE ON comparisons BEGIN
  DELETE FROM activity_events WHERE ref_id = OLD.id AND type = 'compare';
END;

-- One JSON object each for the settings, the installation state and the cached entitlement.
CREATE TABLE app_state (
  name TEXT NOT NULL PRIMARY KEY,
  value_json TEXT NOT NULL
);
`;
