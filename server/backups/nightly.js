import dayjs from 'dayjs';
import { listBackups, makeBackup } from './backupFiles.js';

const BACKUP_HOUR = 3;

/** The latest 03:00 on the server's own clock. */
function lastNight(now) {
  const today = dayjs(now).startOf('day').hour(BACKUP_HOUR);
  return (today.isAfter(now) ? today.subtract(1, 'day') : today).valueOf();
}

/** The folder itself is the record of what is backed up, so a restore cannot make it lie. */
export function createNightlyBackup({ db, clock, settings: { backupDir }, log }) {
  let lastError = null;

  return {
    /** Called every hour, so that a night that failed or was missed is made up. */
    runIfDue() {
      const now = clock.now();
      try {
        const latest = listBackups(backupDir).find(({ kind }) => kind === 'nightly');
        if (!latest || latest.at < lastNight(now)) {
          const file = makeBackup(db, { backupDir, kind: 'nightly', at: now });
          log.info({ file }, 'backup made');
        }
        lastError = null;
      } catch (error) {
        lastError = error.message;
        log.error({ err: error }, 'backup failed');
      }
    },

    status() {
      try {
        const [latest] = listBackups(backupDir);
        const lastBackupAt = latest ? new Date(latest.at).toISOString() : null;
        return { lastBackupAt, backupError: lastError };
      } catch (error) {
        return { lastBackupAt: null, backupError: error.message };
      }
    },
  };
}
