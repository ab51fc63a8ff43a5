import { maxBy } from 'es-toolkit';

const MOST_SECTIONS = 24;
const SHORTEST_GUIDE = 2;

/** As much of `name` as tells it from `other`. */
function guideWord(name, other = '') {
  const [letters, others] = [[...name], [...other]];
  const differsAt = letters.findIndex((letter, index) => letter !== others[index]);
  return differsAt < 0 ? name : letters.slice(0, Math.max(differsAt + 1, SHORTEST_GUIDE)).join('');
}

/**
 * Cuts sorted names into even sections of at least `pageSize`, as a book's index is cut into pages. A section
 * holds the names from `from` up to but not including `to`, and `last` is the guide word of its final name.
 * Namesakes stay together, so names that cannot be cut give no sections.
 */
export function sectionsOf(names, pageSize) {
  const size = Math.max(pageSize, Math.ceil(names.length / MOST_SECTIONS));
  const sections = [];
  for (let start = 0, end; start < names.length; start = end) {
    end = Math.min(start + size, names.length);
    const firstNamesake = end < names.length ? names.indexOf(names[end], start) : end;
    end = firstNamesake > start ? firstNamesake : names.lastIndexOf(names[start]) + 1;
    sections.push({
      from: guideWord(names[start], names[start - 1]),
      to: end < names.length ? guideWord(names[end], names[end - 1]) : null,
      last: maxBy(
        [names[end], names[start]].map((other) => guideWord(names[end - 1], other)),
        (word) => word.length,
      ),
    });
  }
  return sections.length > 1 ? sections : [];
}
