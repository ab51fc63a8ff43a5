import { MEDAL_ORDER, medalOf } from './words.js';

const MAX_PLACE = 999;
const COUNT = /^#?(\d{1,5})(?:[.,]0{0,2})?$/;
const DECIMAL = /^\d+(?:[.,]\d+)?$/;
const TIED = '(?:t|tie|tied|=|ex aequo)';
const ORDINAL = '(?:[.,]0+|\\.?(?:st|nd|rd|th|er|ere|eme|e|ro|do|to|mo|vo|no|o|a|°)?\\.?)';
const PLACE = new RegExp(
  `^(?:${TIED}[ -]?|#|platz )?(\\d+)${ORDINAL}(?: ?[-–/] ?\\d+${ORDINAL})?` +
    `(?: (?:place|platz|lugar|puesto))?(?:[ -]?\\(?${TIED}\\)?|\\*)?$`,
);

/** A whole number, also when a spreadsheet wrote it `2.0` or `2,0`. Undefined when it is none. */
export function readCount(text) {
  const match = COUNT.exec(text.normalize('NFKC'));
  return match ? Number(match[1]) : undefined;
}

export function readDecimal(text) {
  const plain = text.normalize('NFKC');
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : undefined;
}

/** `3`, `T3`, `3rd`, `3=`, `3.`, `3º`, `3-4` and `Bronze` are all third. */
export function readPlace(text) {
  const match = PLACE.exec(text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase());
  const place = match ? Number(match[1]) : MEDAL_ORDER.indexOf(medalOf(text)) + 1;
  return place >= 1 && place <= MAX_PLACE ? place : undefined;
}
