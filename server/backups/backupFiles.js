import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

/** Number of backups retained, by kind. */
const RETENTION_COUNTS = { nightly: 14, upgrade: 14, manual: Infinity };
const FILE_NAME_PATTERN = /^vestry-(?<date>[\d-]{10})T(?<time>[\d.-]{12})Z-(?<kind>[a-z]+)\.db$/;

const formatFileName = (kind, createdAt) =>
  `vestry-${new Date(createdAt).toISOString().replaceAll(':', '-')}-${kind}.db`;

/** Returns the backups in `backupDir` as `{ file, kind, createdAt }`, newest first. */
export function listBackups(backupDir) {
  if (!fs.existsSync(backupDir)) return [];
  return fs
    .readdirSync(backupDir)
    .map((name) => FILE_NAME_PATTERN.exec(name))
    .filter(Boolean)
    .map(({ input, groups: { date, time, kind } }) => ({
      file: path.join(backupDir, input),
      kind,
      createdAt: Date.parse(`${date}T${time.replaceAll('-', ':')}Z`),
    }))
    .sort((a, b) => b.createdAt - a.createdAt);
}

function checkIntegrity(file) {
  const copy = new Database(file, { readonly: true });
  try {
    const result = copy.pragma('integrity_check', { simple: true });
    if (result !== 'ok') throw new Error(`The backup failed its integrity check: ${result}`);
  } finally {
    copy.close();
  }
}

/**
 * Writes a consistent snapshot of `db`, also during concurrent writes, and returns its path. The
 * file is renamed, and expired backups are deleted, only after it passes the integrity check.
 */
export function createBackup(db, { backupDir, kind, createdAt }) {
  const file = path.join(backupDir, formatFileName(kind, createdAt));
  const temporaryFile = `${file}.partial`;
  fs.mkdirSync(backupDir, { recursive: true, mode: 0o700 });
  try {
    // VACUUM INTO keeps the mode of an existing empty file.
    fs.writeFileSync(temporaryFile, '', { mode: 0o600 });
    db.prepare('VACUUM INTO ?').run(temporaryFile);
    checkIntegrity(temporaryFile);
    fs.renameSync(temporaryFile, file);
  } finally {
    fs.rmSync(temporaryFile, { force: true });
  }

  const sameKindBackups = listBackups(backupDir).filter((backup) => backup.kind === kind);
  for (const expired of sameKindBackups.slice(RETENTION_COUNTS[kind])) fs.rmSync(expired.file);
  return file;
}
