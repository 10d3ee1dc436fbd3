/** Migration N, counted from 1, takes a database to format N. A released one is never edited. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE treatments (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (name <> ''),
    kind TEXT NOT NULL CHECK (kind IN ('cedar', 'dustMite', 'other')),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    createdAt TEXT NOT NULL CHECK (unixepoch(createdAt) IS NOT NULL),
    totalDays INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE doses (
    id TEXT PRIMARY KEY,
    treatmentId TEXT NOT NULL REFERENCES treatments (id),
    date TEXT NOT NULL CHECK (date IS date(date)),
    takenAt TEXT NOT NULL CHECK (substr(takenAt, 1, 10) = date AND unixepoch(takenAt) IS NOT NULL),
    createdAt TEXT NOT NULL,
    note TEXT NOT NULL,
    UNIQUE (treatmentId, date)
  ) STRICT;

  -- Counting doses at each read would be the one cost that grows with the years.
  CREATE TRIGGER countDose AFTER INSERT ON doses BEGIN
    UPDATE treatments SET totalDays = totalDays + 1 WHERE id = NEW.treatmentId;
  END;
  CREATE TRIGGER uncountDose AFTER DELETE ON doses BEGIN
    UPDATE treatments SET totalDays = totalDays - 1 WHERE id = OLD.treatmentId;
  END;

  CREATE TABLE timers (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    durationSec INTEGER NOT NULL CHECK (durationSec IN (60, 300)),
    startedAt TEXT NOT NULL,
    endsAt TEXT NOT NULL CHECK (unixepoch(endsAt) - unixepoch(startedAt) IS durationSec),
    state TEXT NOT NULL CHECK (state IN ('running', 'completed', 'cancelled')),
    doseLogId TEXT REFERENCES doses (id) ON DELETE SET NULL
  ) STRICT;
  CREATE UNIQUE INDEX oneRunningTimer ON timers (state) WHERE state = 'running';
  CREATE INDEX timersByDose ON timers (doseLogId);

  CREATE TABLE symptomEntries (
    id TEXT PRIMARY KEY,
    treatmentId TEXT REFERENCES treatments (id),
    date TEXT NOT NULL CHECK (date IS date(date)),
    conditionScore INTEGER NOT NULL CHECK (conditionScore BETWEEN 1 AND 5),
    symptoms TEXT NOT NULL CHECK (json_type(symptoms) = 'array'),
    createdAt TEXT NOT NULL,
    note TEXT NOT NULL
  ) STRICT;
  CREATE INDEX symptomEntriesByDate ON symptomEntries (date, treatmentId);

  CREATE TABLE appointments (
    id TEXT PRIMARY KEY,
    startsAt TEXT NOT NULL,
    date TEXT NOT NULL AS (substr(startsAt, 1, 10)),
    startsAtSeconds INTEGER NOT NULL AS (unixepoch(startsAt)),
    place TEXT NOT NULL,
    note TEXT NOT NULL
  ) STRICT;
  CREATE INDEX appointmentsByDate ON appointments (date);
  CREATE INDEX appointmentsByStart ON appointments (startsAtSeconds);

  CREATE TABLE reminders (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    treatmentId TEXT NOT NULL REFERENCES treatments (id),
    time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1))
  ) STRICT;

  CREATE TABLE reminderWeekdays (
    treatmentId TEXT NOT NULL REFERENCES treatments (id),
    weekday INTEGER NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    reminderId TEXT NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
    PRIMARY KEY (treatmentId, weekday)
  ) STRICT;

  CREATE TABLE snoozes (
    treatmentId TEXT PRIMARY KEY REFERENCES treatments (id),
    day TEXT NOT NULL CHECK (day IS date(day)),
    until TEXT NOT NULL CHECK (unixepoch(until) IS NOT NULL)
  ) STRICT;

  CREATE TABLE handledResponses (
    position INTEGER PRIMARY KEY,
    key TEXT NOT NULL UNIQUE
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    disclaimerAcceptedAt TEXT,
    defaultTimerSec INTEGER NOT NULL DEFAULT 60 CHECK (defaultTimerSec IN (60, 300)),
    themeColor TEXT NOT NULL DEFAULT '#5B8C7A' CHECK (themeColor GLOB '#??????'),
    darkMode TEXT NOT NULL DEFAULT 'system' CHECK (darkMode IN ('system', 'light', 'dark')),
    isPremium INTEGER NOT NULL DEFAULT 0 CHECK (isPremium IN (0, 1)),
    activeTreatmentId TEXT REFERENCES treatments (id),
    lastPremiumCheck TEXT
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);
  `,
];
