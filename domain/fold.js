/**
 * Text folding for search. The server stores and matches folded text, and the app highlights
 * matches with the same rules. Changing `foldText` requires a migration that recomputes every
 * `folded` column and rebuilds the search index.
 */
const APOSTROPHES = /['‘’‛ʻʼ`´′]/g;
const HYPHENS = /[-\u2010-\u2015\u2212]/g;
const CURLY_QUOTES = /[“”„]/g;
const MARKS_AND_FORMAT_CHARACTERS = /[\p{Mn}\p{Cf}]/gu;

/** Letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in lower case, without accents, apostrophes or hyphens. */
export const foldText = (text) =>
  text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_FORMAT_CHARACTERS, '')
    .replace(HYPHENS, '')
    .replace(CURLY_QUOTES, '"')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]);

/**
 * Returns the unique folded words of `query`. A hyphen is a delimiter here, so "follow-up" matches
 * "follow up" as well as "follow-up".
 */
export function splitQuery(query) {
  const words = foldText(query.replace(HYPHENS, ' ')).split(/\s+/);
  return [...new Set(words.filter(Boolean))];
}

/** Returns `text` folded, and for each folded code unit its `[start, end)` range in `text`. */
function foldWithSourceRanges(text) {
  let folded = '';
  const sourceRanges = [];
  // A character is folded with its combining marks, so that a range never separates them.
  for (const { 0: character, index } of text.matchAll(/\P{M}\p{M}*/gu)) {
    folded += foldText(character);
    while (sourceRanges.length < folded.length) {
      sourceRanges.push([index, index + character.length]);
    }
  }
  return { folded, sourceRanges };
}

function mergeRanges(ranges) {
  const merged = [];
  for (const [start, end] of ranges.sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else merged.push([start, end]);
  }
  return merged;
}

/** Returns the sorted, merged `[start, end)` ranges of `text` that match a word of `query`. */
export function findMatchRanges(text, query) {
  const { folded, sourceRanges } = foldWithSourceRanges(text);
  const ranges = [];
  for (const word of splitQuery(query)) {
    let index = folded.indexOf(word);
    while (index !== -1) {
      ranges.push([sourceRanges[index][0], sourceRanges[index + word.length - 1][1]]);
      index = folded.indexOf(word, index + 1);
    }
  }
  return mergeRanges(ranges);
}
