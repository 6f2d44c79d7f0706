import nodemailer from 'nodemailer';

const LOGIN_NEEDED = 530;

/**
 * A 5xx to the recipient or the message is about this one mail. One to Vestry's own login or sender
 * is about the settings, and the mail should go once the host has mended them.
 */
const isPermanent = ({ command, responseCode }) =>
  ['RCPT TO', 'DATA'].includes(command) && responseCode >= 500 && responseCode !== LOGIN_NEEDED;

/** The real mailer. `smtp` and `mailFrom` are as `readSettings` gives them. */
export function createSmtpMailer({ smtp, mailFrom }) {
  const transport = nodemailer.createTransport(
    { ...smtp, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 },
    // The header keeps out-of-office replies away (RFC 3834).
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  const [, domain] = mailFrom.address.split('@');

  return {
    async send({ id, to, ...content }) {
      // A crash can send a mail twice. Under one Message-ID, most mailboxes show it once.
      const messageId = id && `<${id}@${domain}>`;
      try {
        await transport.sendMail({ to: { name: '', address: to }, messageId, ...content });
      } catch (error) {
        const failure = new Error(error.response || error.message, { cause: error });
        throw Object.assign(failure, { code: error.code, permanent: isPermanent(error) });
      }
    },
  };
}
