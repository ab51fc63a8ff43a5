/** The form in which names are matched and sorted: no case, accents or extra spaces. */
export const foldName = (name) =>
  name
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/\s+/g, ' ')
    .trim();

export const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/)
    .map((word) => `${[...word][0].toUpperCase()}.`)
    .join(' ');
