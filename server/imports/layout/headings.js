import { readMoment, withoutYear, YEAR_IN_NAME, yearInName } from '../values/dates.js';
import { isOnlyADivision, meansDivision } from '../values/divisions.js';
import { meansPool, namesARound } from '../values/rounds.js';
import { oneOf, phraseOf } from '../values/words.js';

const BETWEEN_PARTS = / [-–—|·/] |: |, (?!\d)|[()]/;
const DECORATION = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}.]+$/gu;
const STAMP = /\d[-/.]\d{1,2}[-/.]\d/;

/** Words that say what a table is, and nothing of whose it is. */
const isFiller =
  oneOf(`results, result, standings, standing, placings, placements, places, place, final, finals,
  games, matches, scores, schedule, fixtures, table, tables, teams, roster, rosters, players, stats, statistics,
  play, stage, phase, pools, groups, overall, season, year, the, of, and, data, export, summary, history,
  champions, winners, awards, resultados, clasificacion, posiciones, partidos, equipos, jugadores, tabla,
  temporada, plantilla, fase, grupos, de, la, y, ergebnisse, endstand, platzierungen, tabelle, spiele,
  spielplan, kader, saison, vorrunde, resultats, classement, matchs, equipes, joueurs, poules, &, -`);

const SAYS_NOTHING =
  /^(?:sheet|hoja|tabelle|feuil|feuille|blatt|table|field|pitch|campo|cancha|feld|terrain|day|dia|tag|jour|page) ?\d*$|^sep$/;

export const namesAnEdition =
  oneOf(`spring, summer, fall, autumn, winter, indoor, outdoor, beach, grass, primavera, verano,
  otono, invierno, playa, fruhling, fruhjahr, sommer, herbst, halle, printemps, ete, automne, hiver, plage`);

const EVENT_WORD =
  /\b(?:cup|copa|coupe|coppa|\w*pokal|classic|clasico|champs|championships?|campeonato|championnat|\w*meisterschaft\w*|nationals|regionals|sectionals|nacional(?:es)?|invit\w+|tournament|torneo|\w*turnier|tournoi|trophy|trofeo|trophee|open|league|liga|ligue|tour|series|challenge)\b/;
export const soundsLikeAnEvent = (name) => EVENT_WORD.test(phraseOf(name));

function takePool(words) {
  const at = words.findIndex((word, index) => meansPool(word) && words[index + 1]);
  if (at === -1 || (words[at + 1].length > 1 && isFiller(words[at + 1]))) return undefined;
  return words.splice(at, 2).join(' ');
}

/** The longest run of words at either end that names a division and no more. */
function takeDivision(words) {
  for (let length = words.length; length > 0; length -= 1) {
    for (const start of [0, words.length - length]) {
      const run = words.slice(start, start + length);
      const isNumbered = length === 2 && meansDivision(run[0]) && run[1].length <= 3;
      if (isNumbered || isOnlyADivision(run.join(' '))) return words.splice(start, length).join(' ');
    }
  }
  return undefined;
}

function trimFillers(words) {
  const isWord = (word) => !isFiller(word) && !meansPool(word);
  return words.slice(Math.max(0, words.findIndex(isWord)), words.findLastIndex(isWord) + 1);
}

function readPart(text) {
  const moment = readMoment(text, 'dmy') ?? readMoment(text, 'mdy');
  if (moment?.monthDay || moment?.date?.length === 10) return { date: text };
  if ((moment && !moment.date) || SAYS_NOTHING.test(phraseOf(text))) return {};
  const year = STAMP.test(text) ? undefined : yearInName(text);
  const season = year && YEAR_IN_NAME.exec(text)[0];
  const label = season === text ? '' : year ? withoutYear(text) : text;
  const all = label.split(' ').filter(Boolean);
  const round = [...all];
  const divisionOfRound = takeDivision(round);
  const isTitleOfResults = round.length > 1 && round.every(isFiller);
  if (label.length > 1 && namesARound(round.join(' ')) && !isTitleOfResults)
    return { season, division: divisionOfRound, round: round.join(' ') };

  const pool = takePool(all);
  const words = trimFillers(all);
  const name = words.join(' ');
  const division = takeDivision(words);
  const rest = trimFillers(words).join(' ');
  // "Spring Open" is a tournament.
  if (namesAnEdition(rest) && !soundsLikeAnEvent(name))
    return { season, pool, division, edition: rest, endsPools: true };
  return { season, pool, division, ...(rest && { name, rest }), endsPools: true };
}

/**
 * What a heading or a tab's name says of the rows under it: `{season, edition, date, division, pool, round}`, as far as it
 * does. Words that mean none of these are its `rest`, and `name` is those with the division left in.
 */
export function readHeading(text) {
  const heading = {};
  for (const part of text.split(BETWEEN_PARTS).map((each) => each.replace(DECORATION, ''))) {
    for (const [role, value] of Object.entries(part ? readPart(part) : {})) {
      const isAdded = ['division', 'name', 'rest'].includes(role) && heading[role];
      if (value) heading[role] = isAdded ? `${heading[role]} ${value}` : value;
    }
  }
  return heading;
}

export const ROLES = ['season', 'edition', 'date', 'division', 'pool', 'round'];

/**
 * What holds for the rows under a heading, given what held above it.
 * `loose` lists the roles that came out of a title, which give way to what the admin says.
 */
export function under(above, heading, isTitle = Boolean(heading.name || heading.date)) {
  const context = { ...above, loose: { ...above.loose } };
  if (heading.endsPools || heading.round) context.pool = context.round = undefined;
  if (heading.season) context.date = undefined;
  for (const role of ROLES.filter((each) => heading[each])) {
    context[role] = heading[role];
    context.loose[role] = isTitle;
  }
  // "Open Elite" ends at "Women", but "Harbour Cup" does not.
  if (heading.name || (heading.division && above.label?.division)) {
    context.label = heading.name || above.label ? heading : undefined;
    if (!heading.division && above.label?.division) context.division = undefined;
  }
  return context;
}
