import { nameKey } from '@ultimate-tracker/rules/names';

export const LANGUAGES = ['en', 'es', 'de', 'fr'];

/** A list of words or phrases, written with commas, as keys. */
export const keysOf = (list) => list.split(',').map(nameKey);

/** A file repeats the same few values thousands of times, so each is worked out once. */
export function memoized(compute) {
  const known = new Map();
  return (text) => {
    if (!known.has(text)) known.set(text, compute(text));
    return known.get(text);
  };
}

const SURNAME_FIRST = /^([^,]+), ?(?!(?:jr|sr|ii|iii|iv)\.?$)([^,]+)$/i;

/** "Name" is the surname beside "Vorname", and the given name beside "Apellido". */
export function personName({ firstName, lastName, player }) {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  if (!firstName && !lastName) return player.replace(SURNAME_FIRST, '$2 $1');
  const isWhole = player.startsWith(`${firstName} `) || player.endsWith(` ${lastName}`);
  return isWhole ? player : [firstName, player, lastName].filter(Boolean).join(' ');
}
