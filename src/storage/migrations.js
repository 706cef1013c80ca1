const OWNER = 'profileId TEXT NOT NULL REFERENCES Profile (id) ON DELETE CASCADE';

// Entry n takes a database from version n to n + 1. A released entry is never edited.
export const MIGRATIONS = [
  `
  CREATE TABLE AppSettings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    schemaVersion INTEGER NOT NULL,
    pinSet INTEGER NOT NULL
  );
  INSERT INTO AppSettings VALUES (1, 0, 0);

  CREATE TABLE Profile (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    avatarColor TEXT NOT NULL,
    grade INTEGER NOT NULL,
    dailyGoal INTEGER NOT NULL,
    nudge INTEGER NOT NULL,
    xp INTEGER NOT NULL,
    level INTEGER NOT NULL,
    streak INTEGER NOT NULL,
    bestStreak INTEGER NOT NULL,
    lastGoalDate TEXT,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE CardState (
    ${OWNER},
    questionId TEXT NOT NULL,
    box INTEGER NOT NULL,
    dueDate TEXT NOT NULL,
    timesSeen INTEGER NOT NULL,
    timesMissed INTEGER NOT NULL,
    missReviewed INTEGER NOT NULL,
    lastAnsweredAt TEXT NOT NULL,
    lastAnsweredDate TEXT NOT NULL,
    PRIMARY KEY (profileId, questionId)
  );

  CREATE TABLE Answer (
    id INTEGER PRIMARY KEY,
    ${OWNER},
    questionId TEXT NOT NULL,
    skillId TEXT NOT NULL,
    chosenIndex INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    answeredAt TEXT NOT NULL,
    date TEXT NOT NULL,
    msTaken INTEGER NOT NULL,
    phase TEXT NOT NULL
  );
  CREATE INDEX AnswerBySkill ON Answer (profileId, skillId);

  CREATE TABLE DayLog (
    ${OWNER},
    date TEXT NOT NULL,
    answered INTEGER NOT NULL,
    newAnswered INTEGER NOT NULL,
    reviewsAnswered INTEGER NOT NULL,
    distinctAnswered INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    activeMs INTEGER NOT NULL,
    goalMet INTEGER NOT NULL,
    PRIMARY KEY (profileId, date)
  );

  CREATE TABLE BadgeAward (
    ${OWNER},
    badgeId TEXT NOT NULL,
    earnedAt TEXT NOT NULL,
    PRIMARY KEY (profileId, badgeId)
  );

  CREATE TABLE Goal (
    ${OWNER},
    type TEXT NOT NULL,
    target INTEGER NOT NULL,
    skillId TEXT,
    createdAt TEXT NOT NULL,
    completedAt TEXT,
    PRIMARY KEY (profileId)
  );

  CREATE TABLE Deal (
    id TEXT NOT NULL PRIMARY KEY,
    ${OWNER},
    conditionType TEXT NOT NULL,
    target INTEGER NOT NULL,
    reward TEXT NOT NULL,
    state TEXT NOT NULL,
    baseline INTEGER NOT NULL,
    proposedAt TEXT NOT NULL,
    decidedAt TEXT,
    metAt TEXT
  );
  `,
];

export const SCHEMA_VERSION = MIGRATIONS.length;
