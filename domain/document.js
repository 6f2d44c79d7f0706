import escape from 'lodash/escape.js';
import { PALETTE } from './palette.js';

/**
 * Renders every mail and printout. A document is plain data, and every string in it is escaped:
 *
 *   subject, title   required
 *   header           { brand, organisation? }; text only, because mail clients block remote images
 *   eyebrow          a label above the title; rendered in upper case, so never user input
 *   paragraphs       [string]
 *   code             a sign-in code
 *   sections         [{ heading, lines: [{ text, detail?, ticked? }] }]; `ticked` adds a checkbox
 *   link             { label, url }
 *   footnote         string
 */

const { page, line, ink, muted, accent, tint } = PALETTE.light;

const FONT = "'Space Grotesk',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const UPPERCASE_LABEL =
  'font-size:12px;font-weight:700;letter-spacing:2px;text-transform:uppercase';

// Many mail clients strip style sheets, so every style is inline.
const STYLES = {
  body: `margin:0;background:${page};color:${ink};font:16px/1.5 ${FONT}`,
  container: 'max-width:560px;margin:0 auto;padding:32px 20px;word-break:break-word',
  header: 'margin:0 0 32px;font-size:18px;font-weight:700',
  brand: `display:inline-block;margin-right:10px;padding:4px 12px;border-radius:10px;background:${accent};color:${page}`,
  eyebrow: `margin:0 0 4px;color:${accent};${UPPERCASE_LABEL}`,
  title: 'margin:0 0 14px;font-size:28px;line-height:1.2;letter-spacing:-0.5px',
  paragraph: 'margin:0 0 10px',
  code: `margin:20px 0;padding:18px 0;border-radius:16px;background:${tint};color:${accent};font-size:34px;font-weight:700;letter-spacing:6px;text-align:center`,
  heading: `margin:28px 0 8px;color:${muted};${UPPERCASE_LABEL}`,
  table: `width:100%;border-collapse:collapse;border-bottom:1px solid ${line};font:inherit`,
  cell: `padding:10px 0;border-top:1px solid ${line};vertical-align:top`,
  box: 'width:16px;height:16px;margin-top:2px;border:2px solid;border-radius:6px;font-size:13px;font-weight:700;line-height:16px;text-align:center',
  text: 'font-weight:600',
  detail: `color:${muted};font-size:14px`,
  action: 'margin:28px 0 0',
  button: `display:inline-block;padding:12px 22px;border-radius:14px;background:${accent};color:${page};font-weight:700;text-decoration:none`,
  footnote: `margin:28px 0 0;color:${muted};font-size:13px`,
};

const PRINT_STYLES = `
@page { margin: 18mm; @bottom-right { content: counter(page) " of " counter(pages); color: ${muted}; font: 12px ${FONT} } }
@media print {
  body > div { max-width: none !important; padding: 0 !important }
  h2 { break-after: avoid }
  tr { break-inside: avoid }
}`;

const renderElement = (tag, style, html) => `<${tag} style="${STYLES[style]}">${html}</${tag}>`;
const renderTextElement = (tag, style, text) =>
  text ? renderElement(tag, style, escape(text).replace(/\n/g, '<br>')) : '';

const renderHeaderHtml = ({ brand, organisation }) =>
  renderElement('p', 'header', renderTextElement('span', 'brand', brand) + escape(organisation));

function renderCheckboxCell(ticked) {
  const box = `<div style="${STYLES.box};color:${ticked ? accent : muted}">${ticked ? '✓' : ''}</div>`;
  return `<td width="32" style="${STYLES.cell}">${box}</td>`;
}

function renderLineHtml({ text, detail, ticked }) {
  const content =
    renderTextElement('div', 'text', text) + renderTextElement('div', 'detail', detail);
  const checkbox = ticked === undefined ? '' : renderCheckboxCell(ticked);
  return `<tr>${checkbox}${renderElement('td', 'cell', content)}</tr>`;
}

const renderSectionHtml = ({ heading, lines }) =>
  `${renderTextElement('h2', 'heading', heading)}
<table role="presentation" style="${STYLES.table}">
${lines.map(renderLineHtml).join('\n')}
</table>`;

const renderLinkHtml = ({ label, url }) =>
  renderElement(
    'p',
    'action',
    `<a href="${escape(url)}" style="${STYLES.button}">${escape(label)}</a>`,
  );

export function renderDocumentHtml(document) {
  const { header, paragraphs = [], sections = [], link } = document;
  const parts = [
    header && renderHeaderHtml(header),
    renderTextElement('p', 'eyebrow', document.eyebrow),
    renderTextElement('h1', 'title', document.title),
    ...paragraphs.map((paragraph) => renderTextElement('p', 'paragraph', paragraph)),
    renderTextElement('p', 'code', document.code),
    ...sections.map(renderSectionHtml),
    link && renderLinkHtml(link),
    renderTextElement('p', 'footnote', document.footnote),
  ];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(document.subject)}</title>
<style>${PRINT_STYLES}</style>
</head>
${renderElement('body', 'body', renderElement('div', 'container', parts.filter(Boolean).join('\n')))}
</html>`;
}

function renderLineText({ text, detail, ticked }) {
  const bullet = ticked === undefined ? '- ' : `[${ticked ? 'x' : ' '}] `;
  const rows = [text, ...(detail ? detail.split('\n') : [])];
  return bullet + rows.join(`\n${' '.repeat(bullet.length)}`);
}

const renderSectionText = ({ heading, lines }) =>
  [heading.toUpperCase(), ...lines.map(renderLineText)].join('\n');

export function renderDocumentText(document) {
  const { header, eyebrow, paragraphs = [], sections = [], link } = document;
  const parts = [
    [eyebrow?.toUpperCase(), document.title].filter(Boolean).join('\n'),
    ...paragraphs,
    document.code,
    ...sections.map(renderSectionText),
    link && `${link.label}:\n${link.url}`,
    document.footnote,
    header && [header.brand, header.organisation].filter(Boolean).join(' · '),
  ];
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}
