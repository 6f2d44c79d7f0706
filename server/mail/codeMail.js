import { composeMail } from './compose.js';

/** The code stays out of the subject, which mail servers log and locked phones show. */
export const codeMail = ({ code, settings }) =>
  composeMail(
    {
      subject: 'Your Vestry sign-in code',
      eyebrow: 'Sign in',
      title: 'Your code',
      paragraphs: ['Type this code into Vestry. It works once, within 10 minutes.'],
      code,
      footnote: 'If you did not ask for it, ignore this email. Never give the code to anyone.',
    },
    settings,
  );
