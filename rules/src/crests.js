/** "Disc Rangers" gives DR, and "Fury" gives FU. */
export function initialsOf(name) {
  const words = (name ?? '').match(/[\p{L}\p{N}]+/gu) ?? [];
  const letters = words.length > 1 ? words.map(([first]) => first) : [...(words[0] ?? '')];
  return letters.slice(0, 2).join('').toUpperCase();
}

/** Picks the same one of `choices` for a name every time. */
export function pickFor(name, choices) {
  const hash = [...(name ?? '')].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)) % 65_521, 0);
  return choices[hash % choices.length];
}
