import { keysOf } from './names.js';
import { nameKey, wordsOf } from '@ultimate-tracker/rules/names';

const lookup = (listsByValue) =>
  new Map(Object.entries(listsByValue).flatMap(([value, list]) => keysOf(list).map((key) => [key, value])));

const DIVISION_TYPES = lookup({
  mixed: 'mixed, mix, mixto, mixta, mixte, misto, coed',
  women: `women, womens, woman, ladies, girls, female, damen, frauen, madchen, juniorinnen, weiblich,
    femenino, femenina, femenil, mujeres, damas, feminin, feminine, feminines, femmes, dames, filles`,
  open: `open, men, mens, boys, male, herren, manner, offen, abierto, abierta, masculino, masculina, varonil,
    hombres, masculin, hommes, ouvert`,
});
const DIVISION_LETTERS = lookup({ mixed: 'x, mx', women: 'w, f', open: 'o, m' });

/** `open`, `women` or `mixed` when the text says which; "Women's Open" is for women. */
export function divisionTypeOf(text) {
  const named = wordsOf(text).map((word) => DIVISION_TYPES.get(word.replace(/^u?\d+|\d+$/g, '')));
  return (
    ['mixed', 'women', 'open'].find((type) => named.includes(type)) ?? DIVISION_LETTERS.get(nameKey(text))
  );
}

const GENDERS = lookup({
  woman: 'f, w, woman, women, female, fmp, wmp, mujer, femenino, femme, feminin, frau, weiblich',
  man: 'm, h, man, men, male, mmp, hombre, masculino, homme, masculin, mann, mannlich',
});
export const genderOf = (text) => GENDERS.get(nameKey(text));

const MEDALS = lookup({
  gold: 'gold, oro, or, champion, champions, winner, campeon, meister, sieger, vainqueur',
  silver: 'silver, plata, silber, argent, runner up, finalist, subcampeon, vizemeister, finaliste',
  bronze: 'bronze, bronce, semifinalist, semifinalista, halbfinalist, demi finaliste',
});
export const MEDAL_ORDER = ['gold', 'silver', 'bronze'];
export const medalOf = (text) => MEDALS.get(nameKey(text));

const VERDICTS = lookup({
  win: 'w, win, won, g, ganado, victoria, v, victoire, gagne, s, sieg, gewonnen',
  loss: 'l, loss, lost, p, perdido, derrota, perdu, defaite, niederlage, verloren',
  forfeit: 'f, ff, forfeit, forfeited, forfait, np, no presentado, na, nicht angetreten, dq, default',
});
export const verdictOf = (text) => VERDICTS.get(nameKey(text));

const oneOf = (list) => {
  const keys = new Set(keysOf(list));
  return (text) => keys.has(nameKey(text));
};

export const isBye = oneOf('bye, (bye), freilos, spielfrei, descansa, descanso, libre, exempt, repos');
export const isUndecided = oneOf('tbd, tba, tbc, ?, ??, ???');
export const isTotal = oneOf('total, totals, grand total, totales, totaux, sum, summe, gesamt, average');
export const isYes = oneOf('yes, y, true, 1, x, c, si, ja, oui, captain, capitan, kapitan, capitaine');
export const isNotPlayed =
  oneOf(`v, vs, x, tbd, cancelled, canceled, postponed, not played, cancelado, aplazado,
  abgesagt, ausgefallen, annule, reporte`);

const NO_VALUE = /^(?:[-–—]*|n\/a|NA|NULL|null|NaN|nan|#[A-Z/0]+[!?]?|N\/A)$/;
export const isBlank = (text) => text.length < 9 && NO_VALUE.test(text);

const FINAL_WORDS = new Set(keysOf('final, finals, finale, finales, endstand, placement, platzierung'));
export const namesAFinal = (text) => wordsOf(text).some((word) => FINAL_WORDS.has(word));
