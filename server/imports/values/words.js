import { keysOf } from './names.js';
import { nameKey, wordsOf } from '@ultimate-tracker/rules/names';

/** From `{value: 'word, word'}` to a function that gives a text's value. */
export function lookup(listsByValue) {
  const values = new Map(
    Object.entries(listsByValue).flatMap(([value, list]) => keysOf(list).map((key) => [key, value])),
  );
  return (text) => values.get(nameKey(text));
}

export function oneOf(list) {
  const keys = new Set(keysOf(list));
  return (text) => keys.has(nameKey(text));
}

/** A text's words, for matching phrases whatever their case, accents or punctuation. */
export const phraseOf = (text) => wordsOf(text).join(' ');

export const genderOf = lookup({
  woman: 'f, w, woman, women, female, fmp, wmp, mujer, femenino, femme, feminin, frau, weiblich',
  man: 'm, h, man, men, male, mmp, hombre, masculino, homme, masculin, mann, mannlich',
});

export const MEDAL_ORDER = ['gold', 'silver', 'bronze'];
export const medalOf = lookup({
  gold: 'gold, oro, or, champion, champions, winner, campeon, meister, sieger, vainqueur',
  silver: 'silver, plata, silber, argent, runner up, finalist, subcampeon, vizemeister, finaliste',
  bronze: 'bronze, bronce, semifinalist, semifinalista, halbfinalist, demi finaliste',
});

export const verdictOf = lookup({
  win: `w, win, won, winner, g, ganado, gano, victoria, victory, victoire, gagne, s, sieg, gewonnen, vittoria,
    vitoria, winst, vinst`,
  loss: `l, loss, lost, lose, loser, p, perdido, perdio, derrota, defeat, perdu, defaite, niederlage, verloren,
    sconfitta, verlies, forlust`,
  draw: 't, tie, tied, draw, drawn, e, empate, u, unentschieden, remis, nul',
  forfeit: `f, ff, forfeit, forfeited, forfait, np, no presentado, na, nicht angetreten, dq, default, wo,
    walkover, kampflos`,
});

/** These letters mean opposite things in different languages, so only a column's other letters can tell. */
const LETTERS_BESIDE = {
  v: { loss: 'gsw', win: 'dp' },
  d: { draw: 'wl', loss: 'v' },
  n: { loss: 's', draw: 'vgd' },
};

export const isVerdictLetter = (text) => nameKey(text) in LETTERS_BESIDE;

/** Like `verdictOf`, for a column that holds these cells. */
export function verdictsAmong(cells) {
  const letters = new Set(cells.map((cell) => nameKey(cell.replace(/[\d\s:–-]/g, ''))));
  const byLetter = new Map(
    Object.entries(LETTERS_BESIDE).map(([letter, meanings]) => [
      letter,
      Object.keys(meanings).find((verdict) => [...meanings[verdict]].some((other) => letters.has(other))),
    ]),
  );
  return (text) => verdictOf(text) ?? byLetter.get(nameKey(text));
}

export const isYes = oneOf('yes, y, true, 1, x, c, si, ja, oui, captain, capitan, kapitan, capitaine');
export const isNotPlayed =
  oneOf(`v, vs, x, tbd, cancelled, canceled, postponed, not played, cancelado, aplazado,
  abgesagt, ausgefallen, annule, reporte`);

const NO_VALUE = /^(?:[-–—]*|n\/a|NA|NULL|null|NaN|nan|#[A-Z/0]+[!?]?|N\/A)$/;
export const isBlank = (text) => text.length < 9 && NO_VALUE.test(text);

const DITTO =
  /^(?:[-–—]? ?(?:["“”„〃″»]{1,2}|''|’’|,,) ?[-–—]?|(?:ditto|dito|idem|ídem|same|as above)\.?|(?:do|dto|id)\.)$/i;
export const isDitto = (text) => text.length < 10 && DITTO.test(text);
