import { deleteExpiredFailures, resetBackoff } from './mail/outbox.js';
import { enqueueReminders } from './notices/reminders.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';

/** The background jobs. Each one is idempotent and determines from stored state what is due. */
export function createJobs({ api, mailWorker, backups, log }) {
  const jobs = {
    outbox: { intervalMs: 2 * SECOND_MS, run: mailWorker.flushOutbox },
    outboxCleanup: { intervalMs: HOUR_MS, run: () => api.runTransaction(deleteExpiredFailures) },
    reminders: { intervalMs: MINUTE_MS, run: () => api.runTransaction(enqueueReminders) },
    backup: { intervalMs: 10 * MINUTE_MS, run: backups.createIfDue },
  };
  let timers = [];

  async function runJob(name) {
    try {
      await jobs[name].run();
    } catch (error) {
      log.error({ err: error, job: name }, 'job failed');
    }
  }

  function startJobs() {
    // A restart often follows a corrected SMTP setting, so pending mail is retried immediately.
    api.runTransaction(resetBackoff);
    runJob('outbox');
    runJob('reminders');
    timers = Object.keys(jobs).map((name) => setInterval(runJob, jobs[name].intervalMs, name));
  }

  const stopJobs = () => timers.forEach(clearInterval);

  return { runJob, startJobs, stopJobs };
}
