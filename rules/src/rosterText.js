import { email as emailField } from './fields.js';
import { foldName } from './names.js';
import { readHeader } from './rosterHeader.js';
import { readShirt } from './shirts.js';

const GENDER_WORDS = new Map([
  ...['w', 'f', 'woman', 'female', 'fmp', 'mujer', 'femenino'].map((word) => [word, 'woman']),
  ...['m', 'h', 'man', 'male', 'mmp', 'hombre', 'masculino'].map((word) => [word, 'man']),
]);
const EMAIL = /^<?([^@<>]+@[^@<>]+)>?$/;
const CAPTAIN = /^(\(c\)|captain|capitan|capitana)$/;
const CAPTAIN_MARK = /\(c\)$/i;
const YES = /^(y|yes|x|c|true|1|si)$/;

const genderOf = (word) => GENDER_WORDS.get(foldName(word).replace(/[()]/g, ''));
const emailOf = (word) => (EMAIL.exec(word)?.[1] ?? word).toLowerCase();

/** A line with no header over it, whose parts are told apart by their looks. */
function readWords(text) {
  const player = {};
  const words = [];
  for (const word of text.split(/[\s,;|]+/).filter(Boolean)) {
    const number = player.number === undefined ? readShirt(word.replace(/[.)]$/, '')) : null;
    if (EMAIL.test(word)) player.email = emailOf(word);
    else if (number !== null) player.number = number;
    else if (CAPTAIN.test(foldName(word))) player.captain = true;
    else words.push(word);
  }
  // Only the last word can be a gender, so that a middle initial stays in the name.
  const gender = words.length > 1 && genderOf(words.at(-1));
  if (gender) words.pop();
  return { ...player, ...(gender && { gender }), name: words.join(' ') };
}

/** A row under a header. A gender or shirt that is filled in but cannot be read is null. */
function readCells({ name, firstName, lastName, number, gender, email, captain }) {
  const written = [firstName ?? name, lastName].filter(Boolean).join(' ');
  const isCaptain =
    CAPTAIN_MARK.test(written) || [YES, CAPTAIN].some((word) => word.test(foldName(captain ?? '')));
  return {
    name: written.replace(CAPTAIN_MARK, '').trim(),
    ...(isCaptain && { captain: true }),
    ...(number && { number: readShirt(number) }),
    ...(gender && { gender: genderOf(gender) ?? null }),
    ...(email && { email: emailOf(email) }),
  };
}

function problemOf({ name, number, gender, email }, earlier) {
  if (!name) return 'name_missing';
  if (number === null) return 'number_invalid';
  if (email && !emailField.safeParse(email).success) return 'email_invalid';
  // An email signs in to one profile, so two children cannot share a parent's.
  if (email && earlier.some((player) => player.email === email)) return 'email_repeated';
  return gender ? null : 'gender_missing';
}

/**
 * Reads a pasted roster, one player a line, such as `7 Ana Ruiz, W, ana@example.org (C)`. A header row says
 * which column is which. Returns `{players, problems: [{line, text, code}], unreadColumns}`.
 */
export function parseRosterText(text, { defaultGender } = {}) {
  const players = [];
  const problems = [];
  let header = null;
  for (const [index, line] of text.split(/\r\n|\r|\n/).entries()) {
    if (/^[\s,;|]*$/.test(line)) continue;
    const newHeader = readHeader(line);
    header = newHeader ?? header;
    if (newHeader) continue;
    const cells = header?.cellsOf(line);
    const player = { gender: defaultGender, ...(cells ? readCells(cells) : readWords(line)) };
    const code = problemOf(player, players);
    if (code) problems.push({ line: index + 1, text: line.trim(), code });
    else players.push(player);
  }
  return { players, problems, unreadColumns: header?.unread ?? [] };
}
