// Word's own bullets are private-use characters, and its second level is the letter o and a tab.
const BULLET =
  /^(?:[•◦▪▫■□●○‣⁃·☐☑☒✓✔➢➤\uf000-\uf0ff]\s*|[-–—*+](?:\s+|$)|-(?=\p{L})|o(?:\t|\s{2,}))/u;
// "10.30 Coffee" and "2027 budget" begin with a number that belongs to the title.
const NUMBER = /^(?:\(?(?:\d{1,3}|[a-z]|[ivx]{2,4})[.)](?:\s+|$)|\d{1,3}[.)](?=\p{L})|\d[\d.]*\t)/u;
const CAPITAL = /^\(?(?:[A-Z]|[IVX]{2,4})[.)]\s+/;
// WhatsApp pads list markers with word joiners. U+200D is left alone, because emoji need it.
const ZERO_WIDTH_SPACES = /[\u200b\u2060]/g;
const CHECKBOX = /^\[[ xX]?\]\s*/;

/** The lines of a pasted list, each without its bullet or number. */
export function splitPastedList(text) {
  const lines = text
    .replace(ZERO_WIDTH_SPACES, '')
    .split(/[\r\n\v\u2028\u2029]+/)
    .map((line) => line.trim());
  // "J. Smith's report" alone is an initial; "A." followed by "B." is a list.
  const lettered = lines.filter((line) => CAPITAL.test(line)).length > 1;
  const markers = [BULLET, NUMBER, ...(lettered ? [CAPITAL] : []), CHECKBOX];
  return lines
    .map((line) => markers.reduce((rest, marker) => rest.replace(marker, ''), line).trim())
    .filter(Boolean);
}
