// Word's own bullets are private-use characters, and its second level is the letter o and a tab.
const BULLET_PATTERN =
  /^(?:[•◦▪▫■□●○‣⁃·☐☑☒✓✔➢➤\uf000-\uf0ff]\s*|[-–—*+](?:\s+|$)|-(?=\p{L})|o(?:\t|\s{2,}))/u;
// "10.30 Coffee" and "2027 budget" begin with a number that belongs to the title.
const NUMBER_PATTERN = /^(?:\(?\d{1,3}[.)](?:\s+|$)|\d{1,3}[.)](?=\p{L})|\d[\d.]*\t)/u;
const LETTER_PATTERN = /^\(?(?:[a-z]|[ivx]{2,4})[.)](?:\s+|$)/i;
const FIRST_LETTER_PATTERN = /^\(?[ai][.)]\s/i;
const CHECKBOX_PATTERN = /^\[[ xX]?\]\s*/;
// WhatsApp pads list markers with word joiners. U+200D is kept, because emoji need it.
const ZERO_WIDTH_PATTERN = /[\u200b\u2060]/g;

/** "J. Smith" and "p. 14" are not list items: a lettered list has an "a." or "i." and another item. */
const isLetteredList = (lines) =>
  lines.some((line) => FIRST_LETTER_PATTERN.test(line)) &&
  lines.filter((line) => LETTER_PATTERN.test(line)).length > 1;

/** Returns the non-empty lines of `text` without list markers. `verbatimLines` are left unchanged. */
export function splitPastedList(text, verbatimLines = []) {
  const lines = text
    .replace(ZERO_WIDTH_PATTERN, '')
    .split(/[\r\n\v\u2028\u2029]+/)
    .map((line) => line.trim());
  const letterPatterns = isLetteredList(lines) ? [LETTER_PATTERN] : [];
  const patterns = [BULLET_PATTERN, NUMBER_PATTERN, ...letterPatterns, CHECKBOX_PATTERN];
  const removeMarkers = (line) =>
    patterns.reduce((rest, pattern) => rest.replace(pattern, ''), line);
  return lines
    .map((line) => (verbatimLines.includes(line) ? line : removeMarkers(line).trim()))
    .filter(Boolean);
}
