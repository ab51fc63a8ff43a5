/** The form in which names are matched and sorted: no case, accents or extra spaces. */
export const foldName = (name) =>
  name
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/\s+/g, ' ')
    .trim();

export const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/)
    .map((word) => `${[...word][0].toUpperCase()}.`)
    .join(' ');

const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe' };

/** The words of a name, without case, accents or punctuation. */
export const wordsOf = (text) =>
  foldName(text)
    .replace(/[øłđıæœ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/['’`.]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

/** Equal for two spellings that differ only in case, accents, spacing or punctuation. */
export const nameKey = (text) => wordsOf(text).join('') || foldName(text);
