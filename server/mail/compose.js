import { renderDocumentHtml, renderDocumentText } from '../../domain/document.js';

/** Renders `document`, with the sender's header, as a mailer's `{ subject, text, html }`. */
export function composeMail(document, { publicUrl, churchName }) {
  const name = churchName ? `Vestry · ${churchName}` : 'Vestry';
  const mailDocument = { ...document, header: { name, iconUrl: `${publicUrl}/icon-192.png` } };
  return {
    subject: document.subject,
    text: renderDocumentText(mailDocument),
    html: renderDocumentHtml(mailDocument),
  };
}
