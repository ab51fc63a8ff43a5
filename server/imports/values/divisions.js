import { lookup, oneOf, phraseOf } from './words.js';
import { wordsOf } from '@ultimate-tracker/rules/names';

const typeOfWord = lookup({
  mixed: 'mixed, mix, mixto, mixta, mixtos, mixte, misto, mista, coed, gemengd',
  women: `women, womens, woman, ladies, girls, female, damen, frauen, madchen, juniorinnen, weiblich,
    femenino, femenina, femenil, mujeres, damas, feminin, feminine, feminines, femmes, dames, filles, feminino,
    femminile, donne, vrouwen`,
  open: `open, men, mens, boys, male, herren, manner, offen, abierto, abierta, masculino, masculina, varonil,
    hombres, masculin, hommes, ouvert, maschile, heren`,
});
const typeOfLetter = lookup({ mixed: 'x, mx', women: 'w, f', open: 'o, m' });
const withoutAge = (word) => word.replace(/^u?\d+|u?\d+$/g, '');

/** `open`, `women` or `mixed` when the text says which; "Women's Open" is for women. */
export function divisionTypeOf(text) {
  const named = wordsOf(text).map((word) => typeOfWord(withoutAge(word)));
  return ['mixed', 'women', 'open'].find((type) => named.includes(type)) ?? typeOfLetter(text);
}

const CLASSES = [
  ['greatgrandmasters', /\b(?:great ?grand ?masters?|ggm)\b/g],
  ['grandmasters', /\b(?:gran(?:d|des)? ?masters?|gm)\b/g],
  ['masters', /\b(?:masters?|veterans?|veteran[oa]s?|maestros)\b/g],
  ['u$1', /(?:\bu|\bunder|\bunter|\bsub|\bmoins de) ?([12]\d)(?!\d)/g],
  ['youth', /\b(?:juniors?|juniores|junioren|juniorinnen|youth|jugend|juvenil(?:es)?|jeunes|boys|girls)\b/g],
  ['school', /\b(?:(?:high |middle )?schools?|escolar|schulen?|scolaire)\b/g],
  [
    'college',
    /\b(?:college|collegiate|uni|university|universitari[oa]s?|universitaire|hochschul\w*|students?)\b/g,
  ],
];

/** `{teamClass, rest}`: the age group or level that a text names, and its other words. */
function splitClass(text) {
  let rest = phraseOf(text);
  const found = [];
  for (const [name, pattern] of CLASSES) {
    rest = rest.replace(pattern, (_, age) => {
      found.push(name.replace('$1', age));
      return '';
    });
  }
  const hasAge = found.some((name) => /^u\d/.test(name));
  return { teamClass: [...new Set(found.filter((name) => !hasAge || name !== 'youth'))].join(' '), rest };
}

/** Teams of one name are different teams in different age groups and levels. Club teams have the class ''. */
export const teamClassOf = (text) => splitClass(text).teamClass;

export const isSeniorClub = oneOf(
  'club, clubs, clubes, verein, vereine, senior, seniors, adult, adults, mayores',
);

export const meansDivision = oneOf(`division, divisions, div, category, categoria, rama, kategorie, categorie,
  klasse, divisione, s, club, clubs`);

/** The words of a division's name that say more than who plays in it. */
const ownWordsOf = (name) =>
  wordsOf(splitClass(name).rest).filter((word) => !typeOfWord(withoutAge(word)) && !meansDivision(word));

/** Equal for "Mixed Division" and "Mixto", and for "Men's Masters" and "Masters Open". */
export const divisionKeyOf = (name, type) =>
  [type, teamClassOf(name), ...(typeOfLetter(name) ? [] : ownWordsOf(name))].join(' ');

/** True for "Women" and "U20 Mixed", but not for "Lantern Open". */
export const isOnlyADivision = (text) =>
  Boolean(wordsOf(text).some((word) => typeOfWord(withoutAge(word))) || teamClassOf(text)) &&
  ownWordsOf(text).length === 0;

/** Whether all that one division's name says is also said by the other's. */
export function isShorterForm(name, other) {
  const [fewer, more] = [ownWordsOf(name), ownWordsOf(other)].sort((a, b) => a.length - b.length);
  return fewer.every((word) => more.includes(word));
}
