/** `code` is not in the subject, which SMTP servers log and lock screens display. */
export const buildSignInCodeDocument = (code) => ({
  subject: 'Your Vestry sign-in code',
  eyebrow: 'Sign in',
  title: 'Your code',
  paragraphs: ['Type this code into Vestry. It works once, within 10 minutes.'],
  code,
  footnote: 'If you did not ask for it, ignore this email. Never give the code to anyone.',
});
