import { MEDAL_ORDER, medalOf } from './words.js';

const MAX_PLACE = 999;
const COUNT = /^#?(\d{1,5})(?:[.,]0{0,2})?$/;
const DECIMAL = /^\d+(?:[.,]\d+)?$/;
const EXPONENT = /^\d(?:[.,]\d+)?e[+-]\d+$/i;
const TIED = '(?:t|tie|tied|joint|shared|=|ex aequo)';
const SHARED = new RegExp(`^${TIED}|\\d[ -]?\\(?${TIED}\\)?$|\\d\\D*[-–/] ?\\d|\\(${TIED}\\)`, 'i');
const ORDINAL = '(?:[.,]0+|\\.?(?:st|nd|rd|th|er|ere|eme|e|ro|do|to|mo|vo|no|o|a|°)?\\.?)';
const PLACE = new RegExp(
  `^(?:${TIED}[ -]?|#|platz )?(\\d+)${ORDINAL}(?: ?[-–/] ?\\d+${ORDINAL})?` +
    `(?: (?:place|platz|lugar|puesto))?(?:[ -]?\\(?${TIED}\\)?|\\*)?$`,
);

/** Ordinary digits for a number that was typed with a full stop or a footnote mark, or saved as `1.5E+01`. */
function plainDigits(text) {
  const narrow = text.normalize('NFKC').replace(/(?<=\d)[.*†]$/, '');
  return EXPONENT.test(narrow) ? String(Number(narrow.replace(',', '.'))) : narrow;
}

/** A whole number, also when a spreadsheet wrote it `2.0` or `2,0`. Undefined when it is none. */
export function readCount(text) {
  const match = COUNT.exec(plainDigits(text));
  return match ? Number(match[1]) : undefined;
}

export function readDecimal(text) {
  const plain = plainDigits(text);
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : undefined;
}

/** `3`, `T3`, `3rd`, `3=`, `3.`, `3º`, `3-4` and `Bronze` are all third. */
export function readPlace(text) {
  const match = PLACE.exec(plainDigits(text).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase());
  const place = match ? Number(match[1]) : MEDAL_ORDER.indexOf(medalOf(text)) + 1;
  return place >= 1 && place <= MAX_PLACE ? place : undefined;
}

/** Whether a place is written as one that several teams share, as `T1`, `1=` and `1-2` are. */
export const isSharedPlace = (text) => SHARED.test(text);
