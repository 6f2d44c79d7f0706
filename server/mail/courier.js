import { setTimeout as pause } from 'node:timers/promises';
import { codeMail } from './codeMail.js';
import { giveUpMail, listDueMails, postponeMail, removeMail } from './outbox.js';

/** Some mail services allow a mailbox no more connections than this. */
const AT_ONCE = 3;
const PATIENCE_AT_STOP_MS = 3000;

/**
 * Takes mail to the `mailer`, whose `send` rejects on a failure, with `permanent` on the error if
 * trying again is of no use. `transact(work)` gives `work` a call inside a transaction.
 */
export function createCourier({ db, mailer, clock, settings, log, events, transact }) {
  // While the database is full or locked a sent mail stays in the outbox, and must not go again.
  const sent = new Set();
  const codesOnTheirWay = new Set();
  let round = null;
  let stopped = false;

  async function deliver(mail) {
    const { id, to, kind, subject, text, html } = mail;
    try {
      if (!sent.has(id)) await mailer.send({ id, to, subject, text, html });
    } catch (error) {
      // The mail server's reply can quote the mail, so it is shown in the app but not logged.
      log.warn({ mail: id, kind, cause: error.code, permanent: error.permanent }, 'mail not sent');
      transact((call) => (error.permanent ? giveUpMail : postponeMail)(call, mail, error.message));
      return;
    }
    sent.add(id);
    transact((call) => removeMail(call, mail));
    sent.delete(id);
    log.info({ mail: id, kind }, 'mail sent');
  }

  async function deliverAll() {
    while (!stopped) {
      const mails = listDueMails({ db, now: clock.now() }, AT_ONCE);
      if (mails.length === 0) return;
      const outcomes = await Promise.allSettled(mails.map(deliver));
      const failure = outcomes.find(({ status }) => status === 'rejected');
      if (failure) throw failure.reason;
    }
  }

  /** Resolves once nothing is due. A round that is under way picks up new mail as it goes. */
  function deliverDue() {
    round ??= deliverAll()
      .catch((error) => log.error({ err: error }, 'outbox failed'))
      .finally(() => (round = null));
    return round;
  }

  function sendCode({ email, code }) {
    const sending = mailer
      .send({ to: email, ...codeMail({ code, settings }) })
      .catch(({ message }) => {
        log.error({ reason: message.replaceAll(code, '…') }, 'sign-in code not sent');
      })
      .finally(() => codesOnTheirWay.delete(sending));
    codesOnTheirWay.add(sending);
  }

  events.onAfterCommit('mailQueued', deliverDue);
  events.onAfterCommit('codeIssued', sendCode);

  return {
    deliverDue,

    /** Lets the mail in hand leave, unless the mail server has stopped answering. */
    async stop() {
      stopped = true;
      const inHand = Promise.all([round, ...codesOnTheirWay]);
      await Promise.race([inHand, pause(PATIENCE_AT_STOP_MS, null, { ref: false })]);
    },
  };
}
