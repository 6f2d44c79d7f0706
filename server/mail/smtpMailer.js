import nodemailer from 'nodemailer';

/** The real mailer. `smtp` and `mailFrom` are as `readSettings` gives them. */
export function createSmtpMailer({ smtp, mailFrom }) {
  const transport = nodemailer.createTransport(
    { ...smtp, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 },
    // The header keeps out-of-office replies away (RFC 3834).
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );

  return {
    async send({ to, subject, text, html }) {
      await transport.sendMail({ to: { name: '', address: to }, subject, text, html });
    },
  };
}
