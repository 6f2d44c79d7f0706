import { letterHtml, letterText } from '../../domain/letter.js';

/** A letter under the church's masthead, as the `{ subject, text, html }` that a mailer takes. */
export function composeMail(letter, { publicUrl, churchName }) {
  const name = churchName ? `Vestry · ${churchName}` : 'Vestry';
  const headed = { ...letter, masthead: { name, iconUrl: `${publicUrl}/icon-192.png` } };
  return { subject: letter.subject, text: letterText(headed), html: letterHtml(headed) };
}
