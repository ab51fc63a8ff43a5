import { nameKey } from '@ultimate-tracker/rules/names';

export const LANGUAGES = ['en', 'es', 'de', 'fr'];

/** A list of words or phrases, written with commas, as keys. */
export const keysOf = (list) => list.split(',').map(nameKey);

const SURNAME_FIRST = /^([^,]+), ?(?!(?:jr|sr|ii|iii|iv)\.?$)([^,]+)$/i;

/** "Name" is the surname beside "Vorname", and the given name beside "Apellido". */
export function personName({ firstName, lastName, player }) {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  if (!firstName && !lastName) return player.replace(SURNAME_FIRST, '$2 $1');
  const isWhole = player.startsWith(`${firstName} `) || player.endsWith(` ${lastName}`);
  return isWhole ? player : [firstName, player, lastName].filter(Boolean).join(' ');
}
