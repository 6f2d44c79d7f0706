import { renderDocumentHtml, renderDocumentText } from '../../domain/document.js';

/** Renders `document`, with the sender's header, as a mailer's `{ subject, text, html }`. */
export function composeMail(document, { churchName }) {
  const mailDocument = { ...document, header: { brand: 'Vestry', organisation: churchName } };
  return {
    subject: document.subject,
    text: renderDocumentText(mailDocument),
    html: renderDocumentHtml(mailDocument),
  };
}
