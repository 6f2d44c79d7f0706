import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { findSignInCode } from '../../dev/apiClient.js';

const MAIL_TIMEOUT_MS = 20_000;

/**
 * Starts a real SMTP server on loopback. Each accepted mail is parsed into
 * `{ to, from, subject, text, html, raw }`. `options` are passed to smtp-server.
 */
export async function startSmtpServer(options = {}) {
  const mails = [];
  const consumedMails = new Set();
  const errorsByRecipient = new Map();
  const attemptedRecipients = [];
  const emitter = new EventEmitter().setMaxListeners(0);
  let server = null;
  let port = 0;

  function checkRecipient({ address }, session, callback) {
    attemptedRecipients.push(address);
    callback(errorsByRecipient.get(address));
  }

  async function receiveMail(stream, { envelope }) {
    const raw = Buffer.concat(await stream.toArray()).toString();
    const { from, subject, text, html } = await simpleParser(raw);
    for (const { address } of envelope.rcptTo) {
      mails.push({ to: address, from: from.value[0], subject, text, html, raw });
    }
    emitter.emit('mail');
  }

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      disabledCommands: ['STARTTLS'],
      closeTimeout: 1,
      onRcptTo: checkRecipient,
      onData: (stream, session, callback) => receiveMail(stream, session).then(callback, callback),
      ...options,
    });
    // Tests kill the sending process mid-message, which smtp-server emits as an error.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }

  async function stop() {
    if (server) await new Promise((resolve) => server.close(resolve));
    server = null;
  }

  async function waitForMail(to, predicate = () => true) {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    const isMatch = (mail) => mail.to === to && !consumedMails.has(mail) && predicate(mail);
    while (!mails.some(isMatch)) {
      await once(emitter, 'mail', { signal }).catch(() => {
        throw new Error(`No matching mail to ${to} within ${MAIL_TIMEOUT_MS} ms`);
      });
    }
    const mail = mails.find(isMatch);
    consumedMails.add(mail);
    return mail;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    /** Every accepted mail, oldest first. */
    mails,
    /** The address of every RCPT TO command, accepted or rejected. */
    attemptedRecipients,
    /** Resolves to the oldest matching mail to `to` that no earlier call has returned. */
    waitForMail,
    waitForCode: async (to) => findSignInCode(await waitForMail(to, findSignInCode)),
    /** A 5xx `responseCode` is a permanent failure, and a 4xx a transient one. */
    rejectRecipient(address, responseCode = 550, message = 'No such mailbox') {
      errorsByRecipient.set(address, Object.assign(new Error(message), { responseCode }));
    },
    acceptRecipient: (address) => errorsByRecipient.delete(address),
    /** `start` after `stop` listens on the same port, which simulates an outage. */
    start,
    stop,
  };
}
