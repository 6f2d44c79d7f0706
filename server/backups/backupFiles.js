import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

/** How many of each kind are kept. One made by hand is its maker's to delete. */
const KEPT = { nightly: 14, upgrade: 14, manual: Infinity };
const NAME = /^vestry-(?<date>[\d-]{10})T(?<time>[\d.-]{12})Z-(?<kind>[a-z]+)\.db$/;

const fileName = (kind, at) =>
  `vestry-${new Date(at).toISOString().replaceAll(':', '-')}-${kind}.db`;

/** The backups in a folder as `{ file, kind, at }`, newest first. */
export function listBackups(backupDir) {
  if (!fs.existsSync(backupDir)) return [];
  return fs
    .readdirSync(backupDir)
    .map((name) => NAME.exec(name))
    .filter(Boolean)
    .map(({ input, groups: { date, time, kind } }) => ({
      file: path.join(backupDir, input),
      kind,
      at: Date.parse(`${date}T${time.replaceAll('-', ':')}Z`),
    }))
    .sort((a, b) => b.at - a.at);
}

function checkIntegrity(file) {
  const copy = new Database(file, { readonly: true });
  try {
    const verdict = copy.pragma('integrity_check', { simple: true });
    if (verdict !== 'ok') throw new Error(`The copy failed its integrity check: ${verdict}`);
  } finally {
    copy.close();
  }
}

/**
 * Copies the database as of one instant, whoever is writing to it, and returns the copy's path.
 * A file gets a backup's name only once it is whole and checked, and only then do old ones go.
 */
export function makeBackup(db, { backupDir, kind, at }) {
  const file = path.join(backupDir, fileName(kind, at));
  const unchecked = `${file}.partial`;
  fs.mkdirSync(backupDir, { recursive: true, mode: 0o700 });
  try {
    // SQLite fills an empty file as it finds it, so the copy is private from its first byte.
    fs.writeFileSync(unchecked, '', { mode: 0o600 });
    db.prepare('VACUUM INTO ?').run(unchecked);
    checkIntegrity(unchecked);
    fs.renameSync(unchecked, file);
  } finally {
    fs.rmSync(unchecked, { force: true });
  }

  const ofKind = listBackups(backupDir).filter((backup) => backup.kind === kind);
  for (const old of ofKind.slice(KEPT[kind])) fs.rmSync(old.file);
  return file;
}
