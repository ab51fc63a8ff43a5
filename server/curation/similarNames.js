import { distance } from 'fastest-levenshtein';
import { wordsOf } from '@ultimate-tracker/rules/names';

const MOST_COMPARED = 150;
const MOST_SUGGESTED = 3;
const SHORTEST_LIKENESS = 4;
const SQUAD_MARK = /^(?:\d+|i{1,3}|iv|[a-d])$/;

/** "Fury 2" and "Fury II" are other teams than "Fury", however alike they are spelt. */
function describe(name) {
  const parts = wordsOf(name).flatMap((word) => word.split(/(\d+)/).filter(Boolean));
  const words = parts.filter((part) => !SQUAD_MARK.test(part));
  const marks = parts.filter((part) => SQUAD_MARK.test(part)).join(' ');
  const letters = words.join('');
  // One slip leaves either the start or the end of a name intact.
  const shelves = [`${marks}<${letters.slice(0, 2)}`, `${marks}>${letters.slice(-2)}`];
  return { letters, marks, spaced: ` ${words.join(' ')} `, shelves };
}

const sorted = (letters) => [...letters].sort().join('');

function areSpeltAlike(a, b) {
  const length = Math.min(a.letters.length, b.letters.length);
  const slips = length < 10 ? 1 : 2;
  if (length < SHORTEST_LIKENESS || Math.abs(a.letters.length - b.letters.length) > slips) return false;
  const edits = distance(a.letters, b.letters);
  // Two letters swapped are two edits, but one slip.
  return edits <= slips || (edits === 2 && sorted(a.letters) === sorted(b.letters));
}

const extendsName = (longer, shorter) =>
  shorter.letters.length >= SHORTEST_LIKENESS &&
  (longer.spaced.startsWith(shorter.spaced) || longer.spaced.endsWith(shorter.spaced));

export const isMisspelling = (name, other) => areSpeltAlike(describe(name), describe(other));

const abbreviates = (short, long) =>
  short.letters.length > 1 && short.letters === long.spaced.replace(/ (.)\S*/g, '$1').trim();

/** Whether two names could be one team's: by a slip, by more words, or by initials. */
export function areAlike(name, other) {
  const [a, b] = [describe(name), describe(other)];
  const isFormOf = (short, long) =>
    abbreviates(short, long) || (short.letters.length > 2 && long.spaced.includes(short.spaced));
  return a.marks === b.marks && (areSpeltAlike(a, b) || isFormOf(a, b) || isFormOf(b, a));
}

/** Finds names that are a slip of the keyboard apart, or that add words: "Sturmflut" and "Sturmflut Hamburg". */
export class SimilarNames {
  #shelves = new Map();

  add(name, item) {
    const { shelves, letters, spaced } = describe(name);
    const known = { letters, spaced, item };
    for (const shelf of shelves) {
      if (!this.#shelves.has(shelf)) this.#shelves.set(shelf, []);
      this.#shelves.get(shelf).push(known);
    }
  }

  like(name) {
    const wanted = describe(name);
    const near = wanted.shelves.flatMap((shelf) => this.#shelves.get(shelf)?.slice(-MOST_COMPARED) ?? []);
    const alike = [
      ...near.filter((known) => areSpeltAlike(known, wanted)),
      ...near.filter((known) => extendsName(known, wanted) || extendsName(wanted, known)),
    ];
    return [...new Set(alike.map(({ item }) => item))].slice(0, MOST_SUGGESTED);
  }
}
