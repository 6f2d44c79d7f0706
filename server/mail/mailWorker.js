import { composeMail } from './compose.js';
import {
  deleteMail,
  listDueMails,
  recordPermanentFailure,
  recordTransientFailure,
} from './outbox.js';
import { buildSignInCodeDocument } from './signInCode.js';

/** Some providers limit a mailbox to this many concurrent SMTP connections. */
const MAX_CONCURRENT_SENDS = 3;

/**
 * Sends outbox mails and sign-in codes. `mailer.send` rejects on failure, with `error.permanent`
 * set if a retry cannot succeed.
 */
export function createMailWorker({ api, db, mailer, clock, settings, log }) {
  // Sent mails whose row could not be deleted (database full or locked), which must not be resent.
  const undeletedMailIds = new Set();
  const pendingCodeSends = new Set();
  let activeFlush = null;
  let isStopped = false;

  async function sendOutboxMail(mail) {
    const { id, to, kind, subject, text, html } = mail;
    try {
      if (!undeletedMailIds.has(id)) await mailer.send({ id, to, subject, text, html });
    } catch ({ message, code, permanent }) {
      // `message` is the SMTP response, which can quote the mail, so it is not logged.
      log.warn({ mailId: id, kind, errorCode: code, permanent }, 'mail not sent');
      const recordFailure = permanent ? recordPermanentFailure : recordTransientFailure;
      api.runTransaction((context) => recordFailure(context, mail, message));
      return;
    }
    undeletedMailIds.add(id);
    api.runTransaction((context) => deleteMail(context, id));
    undeletedMailIds.delete(id);
    log.info({ mailId: id, kind }, 'mail sent');
  }

  async function sendDueMails() {
    while (!isStopped) {
      const mails = listDueMails({ db, now: clock.now() }, MAX_CONCURRENT_SENDS);
      if (mails.length === 0) return;
      // Not Promise.all: if the flush ended with a send in flight, the next one would repeat it.
      const results = await Promise.allSettled(mails.map(sendOutboxMail));
      const rejection = results.find(({ status }) => status === 'rejected');
      if (rejection) throw rejection.reason;
    }
  }

  return {
    /** Resolves once no mail is due. An active flush also sends the mails enqueued during it. */
    flushOutbox() {
      activeFlush ??= sendDueMails()
        .catch((error) => log.error({ err: error }, 'outbox flush failed'))
        .finally(() => (activeFlush = null));
      return activeFlush;
    },

    /** Bypasses the outbox, so that `code` is never stored in plain text. */
    sendSignInCode({ email, code }) {
      const pendingSend = mailer
        .send({ to: email, ...composeMail(buildSignInCodeDocument(code), settings) })
        .catch(({ message }) => {
          log.error({ reason: message.replaceAll(code, '[redacted]') }, 'sign-in code not sent');
        })
        .finally(() => pendingCodeSends.delete(pendingSend));
      pendingCodeSends.add(pendingSend);
    },

    /** Starts no further outbox send, and resolves when the sends in flight have settled. */
    stop() {
      isStopped = true;
      return Promise.all([activeFlush, ...pendingCodeSends]);
    },
  };
}
