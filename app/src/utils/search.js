// Text matching that ignores case, accents, punctuation and word order.

const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;
const APOSTROPHE_PATTERN = /['‘’`]/g;
const PUNCTUATION_PATTERN = /[.,;:/()"“”_–—-]/g;

// Unicode normalisation has no decomposition for these letters.
const BASE_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}

/** Joins the searchable `texts` of one record. Null and undefined elements are ignored. */
export function createSearchKey(texts) {
  return foldText(texts.join(' ')).replace(PUNCTUATION_PATTERN, '');
}

/** Returns the entries whose `searchKey` contains every word of `query`. */
export function searchEntries(entries, query) {
  const terms = new Set(foldText(query).replace(PUNCTUATION_PATTERN, ' ').match(/\S+/g));
  let matches = entries;
  for (const term of terms) matches = matches.filter((entry) => entry.searchKey.includes(term));
  return matches;
}
