import { email as emailField } from './fields.js';
import { foldName } from './names.js';

const GENDER_WORDS = new Map([
  ...['w', 'f', 'woman', 'female', 'fmp', 'mujer', 'femenino'].map((word) => [word, 'woman']),
  ...['m', 'h', 'man', 'male', 'mmp', 'hombre', 'masculino'].map((word) => [word, 'man']),
]);
const HEADER_WORDS = new Set(['name', 'player', 'nombre', 'jugador']);
const EMAIL = /^<?([^@<>]+@[^@<>]+)>?$/;
const NUMBER = /^#?(\d{1,3})[.)]?$/;
const CAPTAIN = /^(\(c\)|captain|capitan|capitana)$/;

function readLine(text, defaultGender) {
  const player = { gender: defaultGender };
  const words = [];
  for (const word of text.split(/[\s,;|]+/).filter(Boolean)) {
    if (EMAIL.test(word)) player.email = EMAIL.exec(word)[1].toLowerCase();
    else if (NUMBER.test(word) && player.number === undefined) player.number = Number(NUMBER.exec(word)[1]);
    else if (CAPTAIN.test(foldName(word))) player.captain = true;
    else words.push(word);
  }
  // Only the last word can be a gender, so that a middle initial stays in the name.
  const gender = words.length > 1 && GENDER_WORDS.get(foldName(words.at(-1)).replace(/[()]/g, ''));
  if (gender) words.pop();
  return { ...player, ...(gender && { gender }), name: words.join(' ') };
}

function problemOf({ name, gender, email }) {
  if (!name) return 'name_missing';
  if (email && !emailField.safeParse(email).success) return 'email_invalid';
  return gender ? null : 'gender_missing';
}

/**
 * Reads a pasted roster, one player a line, such as `7 Ana Ruiz, W, ana@example.org (C)`.
 * Returns `{players, problems: [{line, text, code}]}`. Blank lines and a header row are passed over.
 */
export function parseRosterText(text, { defaultGender } = {}) {
  const players = [];
  const problems = [];
  for (const [index, line] of text.split(/\r\n|\r|\n/).entries()) {
    const cells = line.split(/[\t,;|]/).map(foldName);
    if (cells.every((cell) => cell === '') || cells.some((cell) => HEADER_WORDS.has(cell))) continue;
    const player = readLine(line, defaultGender);
    const code = problemOf(player);
    if (code) problems.push({ line: index + 1, text: line.trim(), code });
    else players.push(player);
  }
  return { players, problems };
}
