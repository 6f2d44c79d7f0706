import dayjs from 'dayjs';
import { toIso } from '../time.js';
import { createBackup, listBackups } from './backupFiles.js';

const BACKUP_HOUR = 3;

/** Returns the latest BACKUP_HOUR at or before `now`, in the server's time zone. */
function getLastScheduledTime(now) {
  const today = dayjs(now).startOf('day').hour(BACKUP_HOUR);
  return (today.isAfter(now) ? today.subtract(1, 'day') : today).valueOf();
}

/** Omits a backup that a wrong system clock dated after `now`, which would always be the latest. */
const listPastBackups = (backupDir, now) =>
  listBackups(backupDir).filter(({ createdAt }) => createdAt <= now);

/** State is read from `backupDir`, not from the database, so it stays correct after a restore. */
export function createNightlyBackups({ db, clock, settings: { backupDir }, log }) {
  let lastError = null;

  return {
    /** Idempotent, so calling it repeatedly retries a failed or missed backup. */
    createIfDue() {
      const now = clock.now();
      try {
        const latest = listPastBackups(backupDir, now).find(({ kind }) => kind === 'nightly');
        if (!latest || latest.createdAt < getLastScheduledTime(now)) {
          const file = createBackup(db, { backupDir, kind: 'nightly', createdAt: now });
          log.info({ file }, 'backup created');
        }
        lastError = null;
      } catch (error) {
        lastError = error.message;
        log.error({ err: error }, 'backup failed');
      }
    },

    getStatus() {
      try {
        const [latest] = listPastBackups(backupDir, clock.now());
        return { lastBackupAt: toIso(latest?.createdAt ?? null), backupError: lastError };
      } catch (error) {
        return { lastBackupAt: null, backupError: error.message };
      }
    },
  };
}
