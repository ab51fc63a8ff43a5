import { wordsOf } from './names.js';

// The first column whose words fit wins, so "Parent email" is an email and "Last name" a last name.
const COLUMN_WORDS = Object.entries({
  email: 'email mail correo',
  lastName: 'last surname family apellido apellidos',
  firstName: 'first given',
  gender: 'gender sex matching genero sexo',
  captain: 'captain capitan capitana',
  number: 'number no num nr jersey shirt numero dorsal camiseta',
  name: 'name names player players nombre nombres jugador jugadora jugadores',
}).map(([column, words]) => [column, words.split(' ')]);
const FILLERS = 'e de del full completo electronico address parent parents guardian'.split(' ');
const KNOWN_WORDS = new Set([...COLUMN_WORDS.flatMap(([, words]) => words), ...FILLERS]);
const MAX_LINE = 2000;
const DELIMITERS = ['\t', ';', '|', ','];

const wordsIn = (text) => wordsOf(text.replace(/#|n[°º]/gi, ' number '));

/** Null for a title such as "Team name" or "Phone number", which has a word of another meaning. */
function columnOf(title) {
  const words = wordsIn(title);
  if (!words.every((word) => KNOWN_WORDS.has(word))) return null;
  const column = COLUMN_WORDS.find(([, own]) => words.some((word) => own.includes(word)))?.[0] ?? null;
  return column === 'name' && words.some((word) => /^(parents?|guardian)$/.test(word)) ? null : column;
}

/** A delimiter inside quotes is part of its cell. */
const split = (line, delimiter) =>
  line
    .split(new RegExp(`[${delimiter}](?=(?:[^"]*"[^"]*")*[^"]*$)`))
    .map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));

/**
 * Null unless the line is a header. `cellsOf(row)` then gives a row's filled cells by column, or null when the
 * row is not laid out like the header. `unread` are the titles of the columns that a roster has no use for.
 */
export function readHeader(line) {
  if (line.length > MAX_LINE || /[\d@]/.test(line)) return null;
  const delimiter = DELIMITERS.find((character) => line.includes(character));
  const titles = delimiter ? split(line, delimiter) : [line];
  const columns = titles.map(columnOf);
  if (!delimiter) return columns[0] ? { cellsOf: () => null, unread: [] } : null;
  if (!columns.includes('name') && !columns.includes('firstName')) return null;

  const isRead = (index) => columns[index] !== null && columns.indexOf(columns[index]) === index;
  function cellsOf(row) {
    const cells = row.length > MAX_LINE ? [row] : split(row, delimiter);
    if (cells.length === 1 || cells.slice(titles.length).some(Boolean)) return null;
    return Object.fromEntries(
      cells.flatMap((cell, index) => (cell && isRead(index) ? [[columns[index], cell]] : [])),
    );
  }
  return { cellsOf, unread: titles.filter((title, index) => title && !isRead(index)) };
}
