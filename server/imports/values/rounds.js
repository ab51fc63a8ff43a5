import { oneOf, phraseOf } from './words.js';
import { nameKey, wordsOf } from '@ultimate-tracker/rules/names';

export const meansPool = oneOf('pool, group, grupo, gruppe, poule, groupe, girone, grupa, grupp');

/** Equal for "Pool A", "Grupo A" and "A". */
export const poolKeyOf = (name) =>
  wordsOf(name)
    .filter((word) => !meansPool(word))
    .join('') || nameKey(name);

const FINAL =
  /^(?:(?:the|la|grand|gran|grande|grosses|cup|championship) )?(?:f|finals?|finale|finales|finaali|endspiel|championship|gold(?: medal)?)(?: (?:game|match))?$/;
const THIRD = /^(?:bronze|bronce)(?: medal)?(?: (?:game|match|final))?$|^(?:petite|kleines|small) finale?$/;
const PLACE_WORD = /\b(?:place|platz|puesto|lugar|posto)\b/;
const SPELT_PLACES = {
  first: 1,
  primer: 1,
  third: 3,
  tercer: 3,
  troisieme: 3,
  fifth: 5,
  quinto: 5,
  seventh: 7,
};
const EARLY_ROUNDS = {
  semi: /\b(?:semis?|semifinal\w*|halbfinal\w*|demi|demies|halve|sf\d?)\b/,
  quarter: /\b(?:quarters?|quarterfinal\w*|viertelfinal\w*|cuartos|quarts?|qf\d?)\b/,
  playoff: /\b(?:prequarter\w*|achtelfinal\w*|octavos|huitiemes?|crossovers?|playoffs?|bracket|placement)\b/,
};
const NUMBERED =
  /^(?:round|rd|r|ronda|jornada|runde|spieltag|tour|week|semana|woche|game|match|partido|spiel)? ?(\d+)$/;

const earlyRoundOf = (phrase) => Object.keys(EARLY_ROUNDS).find((round) => EARLY_ROUNDS[round].test(phrase));

/** The place that the winner of a game so labelled takes: 1 for "Final", 3 for "Spiel um Platz 3". */
export function placeAtStake(label) {
  const phrase = phraseOf(label);
  if (FINAL.test(phrase)) return 1;
  if (THIRD.test(phrase)) return 3;
  if (earlyRoundOf(phrase.replace('playoff', ''))) return undefined;
  const [place, next = place + 1, ...more] = (phrase.match(/\d+/g) ?? []).map(Number);
  const spelt = SPELT_PLACES[phrase.split(' ').find((word) => word in SPELT_PLACES)];
  const namesPlaces =
    PLACE_WORD.test(phrase) || /^finale? \d+ \d+$|^\d+(?:st|rd|th) \d+(?:nd|th)/.test(phrase);
  if (!namesPlaces || /relegation/.test(phrase)) return undefined;
  return spelt ?? (place % 2 === 1 && next === place + 1 && more.length === 0 ? place : undefined);
}

/** Equal for one round in any language: "Semi-final" and "Halbfinale 1", or "Round 2" and "2". */
export function roundKeyOf(label) {
  const phrase = phraseOf(label);
  const place = placeAtStake(label);
  return place ? `for ${place}` : (earlyRoundOf(phrase) ?? NUMBERED.exec(phrase)?.[1] ?? nameKey(label));
}

export const isKnockoutKey = (key) => Boolean(key) && (key.startsWith('for ') || key in EARLY_ROUNDS);

/** Whether a heading is the name of a round and no more. */
export function namesARound(text) {
  const key = roundKeyOf(text);
  return isKnockoutKey(key) ? wordsOf(text).length <= 4 : /^\d+$/.test(key) && /\p{L}/u.test(text);
}

const meansLastRound = oneOf('final, finals, finale, finales, endstand, placement, platzierung');
export const namesAFinal = (text) => wordsOf(text).some(meansLastRound);
