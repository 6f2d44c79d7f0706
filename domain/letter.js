import escape from 'lodash/escape.js';
import { PALETTE } from './palette.js';

/**
 * The one renderer for every mail and printout. A letter is plain data, and all of it is text:
 *
 *   subject, title   always present
 *   masthead         { name, iconUrl }: who it is from
 *   eyebrow          a few fixed words over the title; shown in capitals, so nothing people typed
 *   paragraphs       [string]
 *   code             a sign-in code, set large
 *   sections         [{ heading, lines: [{ text, detail?, ticked? }] }]; `ticked` draws a checkbox
 *   link             { label, url }
 *   footnote         small print
 */

const { page, line, ink, muted, accent, tint } = PALETTE.light;

const FONT = "'Space Grotesk',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const CAPITALS = 'font-size:12px;font-weight:700;letter-spacing:2px;text-transform:uppercase';

// Many mail programs drop style sheets, so each element carries its own style.
const STYLES = {
  body: `margin:0;background:${page};color:${ink};font:16px/1.5 ${FONT}`,
  sheet: 'max-width:560px;margin:0 auto;padding:32px 20px;word-break:break-word',
  masthead: 'margin:0 0 32px;font-size:18px;font-weight:700',
  icon: `margin-right:10px;border-radius:9px;background:${accent};vertical-align:middle`,
  eyebrow: `margin:0 0 4px;color:${accent};${CAPITALS}`,
  title: 'margin:0 0 14px;font-size:28px;line-height:1.2;letter-spacing:-0.5px',
  paragraph: 'margin:0 0 10px',
  code: `margin:20px 0;padding:18px 0;border-radius:16px;background:${tint};color:${accent};font-size:34px;font-weight:700;letter-spacing:6px;text-align:center`,
  heading: `margin:28px 0 8px;color:${muted};${CAPITALS}`,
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

const element = (tag, style, html) => `<${tag} style="${STYLES[style]}">${html}</${tag}>`;
const textElement = (tag, style, text) =>
  text ? element(tag, style, escape(text).replace(/\n/g, '<br>')) : '';

function mastheadHtml({ name, iconUrl }) {
  const icon = `<img src="${escape(iconUrl)}" alt="" width="32" height="32" style="${STYLES.icon}">`;
  return element('p', 'masthead', icon + escape(name));
}

function checkboxCell(ticked) {
  const box = `<div style="${STYLES.box};color:${ticked ? accent : muted}">${ticked ? '✓' : ''}</div>`;
  return `<td width="32" style="${STYLES.cell}">${box}</td>`;
}

function lineHtml({ text, detail, ticked }) {
  const words = textElement('div', 'text', text) + textElement('div', 'detail', detail);
  const checkbox = ticked === undefined ? '' : checkboxCell(ticked);
  return `<tr>${checkbox}${element('td', 'cell', words)}</tr>`;
}

const sectionHtml = ({ heading, lines }) =>
  `${textElement('h2', 'heading', heading)}
<table role="presentation" style="${STYLES.table}">
${lines.map(lineHtml).join('\n')}
</table>`;

const linkHtml = ({ label, url }) =>
  element('p', 'action', `<a href="${escape(url)}" style="${STYLES.button}">${escape(label)}</a>`);

export function letterHtml(letter) {
  const { masthead, paragraphs = [], sections = [], link } = letter;
  const parts = [
    masthead && mastheadHtml(masthead),
    textElement('p', 'eyebrow', letter.eyebrow),
    textElement('h1', 'title', letter.title),
    ...paragraphs.map((paragraph) => textElement('p', 'paragraph', paragraph)),
    textElement('p', 'code', letter.code),
    ...sections.map(sectionHtml),
    link && linkHtml(link),
    textElement('p', 'footnote', letter.footnote),
  ];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(letter.subject)}</title>
<style>${PRINT_STYLES}</style>
</head>
${element('body', 'body', element('div', 'sheet', parts.filter(Boolean).join('\n')))}
</html>`;
}

function lineText({ text, detail, ticked }) {
  const bullet = ticked === undefined ? '- ' : `[${ticked ? 'x' : ' '}] `;
  const rows = [text, ...(detail ? detail.split('\n') : [])];
  return bullet + rows.join(`\n${' '.repeat(bullet.length)}`);
}

const sectionText = ({ heading, lines }) =>
  [heading.toUpperCase(), ...lines.map(lineText)].join('\n');

export function letterText(letter) {
  const { masthead, eyebrow, paragraphs = [], sections = [], link } = letter;
  const parts = [
    [eyebrow?.toUpperCase(), letter.title].filter(Boolean).join('\n'),
    ...paragraphs,
    letter.code,
    ...sections.map(sectionText),
    link && `${link.label}:\n${link.url}`,
    letter.footnote,
    masthead?.name,
  ];
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}
