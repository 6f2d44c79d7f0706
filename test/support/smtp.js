import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const PATIENCE_MS = 20_000;

export const codeIn = (mail) => /^\d{8}$/m.exec(mail.text)?.[0];

/**
 * A real SMTP listener on loopback. Each mail that it accepts is parsed into
 * `{ to, from, subject, text, html, raw }`. `options` go to smtp-server.
 */
export async function startSmtp(options = {}) {
  const mails = [];
  const taken = new Set();
  const refusals = new Map();
  const attempts = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  let listener = null;
  let port = 0;

  function onRcptTo({ address }, session, answer) {
    attempts.push(address);
    answer(refusals.get(address));
  }

  async function receive(stream, { envelope }) {
    const raw = Buffer.concat(await stream.toArray()).toString();
    const { from, subject, text, html } = await simpleParser(raw);
    for (const { address } of envelope.rcptTo) {
      mails.push({ to: address, from: from.value[0], subject, text, html, raw });
    }
    arrivals.emit('mail');
  }

  async function start() {
    listener = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      disabledCommands: ['STARTTLS'],
      closeTimeout: 1,
      onRcptTo,
      onData: (stream, session, answer) => receive(stream, session).then(() => answer(), answer),
      ...options,
    });
    // Tests kill senders in the middle of a mail, which the listener reports as an error.
    listener.on('error', () => {});
    await once(listener.listen(port, '127.0.0.1'), 'listening');
    port = listener.server.address().port;
  }

  async function stop() {
    if (listener) await new Promise((resolve) => listener.close(resolve));
    listener = null;
  }

  async function nextMail(to, matches = () => true) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const mail = mails.find((each) => each.to === to && !taken.has(each) && matches(each));
      if (mail) {
        taken.add(mail);
        return mail;
      }
      await once(arrivals, 'mail', { signal }).catch(() => {
        throw new Error(`No such mail reached ${to}`);
      });
    }
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    /** Every accepted mail, oldest first. */
    mails,
    /** The recipient of every try, accepted or refused. */
    attempts,
    /** Waits for the oldest matching mail to an address that no earlier call has returned. */
    nextMail,
    nextCode: async (to) => codeIn(await nextMail(to, codeIn)),
    /** Refuses an address from now on: for good with a 5xx code, for the moment with a 4xx. */
    refuse(address, responseCode = 550, message = 'No such mailbox') {
      refusals.set(address, Object.assign(new Error(message), { responseCode }));
    },
    accept: (address) => refusals.delete(address),
    /** `stop` is an outage as well as the end; `start` comes back on the same port. */
    start,
    stop,
  };
}
