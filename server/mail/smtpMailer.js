import nodemailer from 'nodemailer';

const SMTP_AUTH_REQUIRED = 530;

/**
 * A 5xx response to RCPT TO or DATA concerns one mail. A 5xx response to AUTH or MAIL FROM is a
 * configuration error, so the mail is retried until the settings are corrected.
 */
const isPermanentFailure = ({ command, responseCode }) =>
  ['RCPT TO', 'DATA'].includes(command) &&
  responseCode >= 500 &&
  responseCode !== SMTP_AUTH_REQUIRED;

/** `smtp` and `mailFrom` come from `readSettings`. */
export function createSmtpMailer({ smtp, mailFrom }) {
  const transport = nodemailer.createTransport(
    { ...smtp, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 },
    // Auto-Submitted suppresses out-of-office replies (RFC 3834).
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  const [, domain] = mailFrom.address.split('@');

  return {
    async send({ id, to, ...content }) {
      // A crash can cause a resend. A stable Message-ID lets mailboxes deduplicate it.
      const messageId = id && `<${id}@${domain}>`;
      try {
        await transport.sendMail({ to: { name: '', address: to }, messageId, ...content });
      } catch (error) {
        const failure = new Error(error.response || error.message, { cause: error });
        throw Object.assign(failure, { code: error.code, permanent: isPermanentFailure(error) });
      }
    },
  };
}
