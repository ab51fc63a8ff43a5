import { sum } from 'es-toolkit';
import { namesNotes, namesSeveralTeams } from '../layout/vocabulary.js';
import { Skip } from '../skips.js';
import { countryCodeOf } from '../values/countries.js';
import { personName } from '../values/names.js';
import { isSharedPlace, readCount, readDecimal, readPlace } from '../values/numbers.js';
import { formerNameIn, nameProblemOf, readTeamName, withoutNotes } from '../values/teamNames.js';
import { genderOf, isYes, MEDAL_ORDER, medalOf } from '../values/words.js';
import { game } from './gameRow.js';
import { checkedName } from './row.js';
import { email } from '@ultimate-tracker/rules/fields';
import { readShirt, toStoredShirt } from '@ultimate-tracker/rules/shirts';
import { SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';

const MAX_CATEGORY = 4;
const MAX_SPIRIT = 20;
const CAPTAIN_MARK = / ?\((?:c|capt?\.?|captain)\)$/i;
const TEAM_TOTAL = /\b(?:totals?|totales|gesamt)\b/i;
const OPPONENT_MARK = /^(?:vs?\.?|@|at|gegen|contra|contre) /i;
const PLACE_PROBLEMS = { missing: 'no_place', unreadable: 'bad_place' };

const atMost = (limit, read) => (text) => (read(text) <= limit ? read(text) : undefined);
const readNumber = (text) => toStoredShirt(readShirt(text) ?? atMost(999, readCount)(text));
const readCategory = atMost(MAX_CATEGORY, readCount);
const readCategoryAverage = atMost(MAX_CATEGORY, readDecimal);
const readSpiritTotal = atMost(MAX_SPIRIT, readDecimal);
const readEmail = (text) => email.safeParse(text).data;
const counts = (row, fields) => Object.fromEntries(fields.map((f) => [f, row.optional(f, readCount)]));

/** A team's average over the tournament, given outright, as a sum over its games, or by category. */
function spiritAverage(row) {
  if (row.table.spiritIsSummed) {
    const [total, played] = [row.optional('spirit', readDecimal), row.optional('played', readCount)];
    return total && played && total / played <= MAX_SPIRIT ? total / played : null;
  }
  // Exports write 0 for a team that nobody rated.
  if (row.text('spirit')) return row.optional('spirit', readSpiritTotal) || null;
  const categories = SPIRIT_CATEGORIES.map((category) => row.optional(category, readCategoryAverage));
  return categories.includes(null) ? null : sum(categories);
}

/** A "Formerly" column holds the name alone; a column of notes has to say that it is one. */
function noteRenames(row, name) {
  const { headers, columns } = row.table;
  const text = row.label('formerly');
  const former = formerNameIn(text) ?? (namesNotes(headers[columns.formerly]) ? '' : text);
  if (former && !nameProblemOf(former)) row.rename(withoutNotes(former), name);
  if (row.label('renamedTo')) row.rename(name, withoutNotes(row.label('renamedTo')));
  return name;
}

const team = (row) => ({
  type: 'entry',
  team: noteRenames(row, row.team('team')),
  club: row.label('club'),
  country: row.optional('country', countryCodeOf),
  pool: row.pool(),
  spirit: spiritAverage(row),
  place: null,
});

function placing(row) {
  if (row.defaults.pool) return tableRow(row);
  const record = team(row);
  if (record.spirit !== null && !row.text('place')) return record;
  record.place = row.required('place', readPlace, PLACE_PROBLEMS);
  record.isShared = row.table.remembered(isSharedPlace)(row.text('place'));
  return record;
}

const PODIUM_PLACES = { gold: 1, silver: 2, bronze: 3, sharedBronze: 3, fourth: 4 };

/** A step that nobody is known to have stood on costs only its own cell. */
function podium(row) {
  const { headers, columns, warnings } = row.table;
  const filled = Object.keys(PODIUM_PLACES).filter((field) => row.text(field));
  const named = filled.filter((field) => !row.problemWith(row.text(field)));
  if (named.length === 0) row.team(filled[0]);
  for (const field of filled)
    if (!named.includes(field)) warnings.add(row.position, 'no_name', row.text(field));
  return named.map((field) => ({
    type: 'entry',
    team: field === 'gold' ? noteRenames(row, row.team(field)) : row.team(field),
    place: PODIUM_PLACES[field],
    spirit: null,
    isOnPodium: true,
    maybeSeveral: namesSeveralTeams(headers[columns[field]]),
  }));
}

function tableRow(row) {
  const [name, pool] = [row.team('team'), row.pool()];
  if (!pool) throw new Skip('no_pool');
  const figures = counts(row, ['played', 'wins', 'losses', 'pointsFor', 'pointsAgainst']);
  const rank = row.required('place', readPlace, PLACE_PROBLEMS);
  return { type: 'tableRow', team: name, pool, rank, figures };
}

function person(row) {
  const [firstName, lastName, player] = ['firstName', 'lastName', 'player'].map((field) => row.text(field));
  const written = personName({ firstName, lastName, player: player.replace(CAPTAIN_MARK, '') });
  const name = checkedName(withoutNotes(written));
  if (!name) throw new Skip('no_player');
  if (TEAM_TOTAL.test(name)) throw new Skip('not_data');
  row.assertNames(name);
  const gender = row.table.remembered(genderOf)(row.text('gender')) ?? null;
  return { name, email: row.optional('email', readEmail), gender };
}

/** The game that a player's line is from, as far as the row says. */
function gameOfLine(row) {
  if (row.has('played') || !['opponent', 'game'].some((field) => row.text(field))) return null;
  const opponent = readTeamName(row.label('opponent').replace(OPPONENT_MARK, '')).name;
  const [scoreA, scoreB] = ['scoreA', 'scoreB'].map((field) => row.optional(field, readCount));
  if (scoreA === 0 && scoreB === 0) throw new Skip('unplayed');
  const result = opponent && scoreA !== null && scoreB !== null ? { scoreA, scoreB } : null;
  return { opponent, label: row.label('game') || row.defaults.round, result };
}

const rosterEntry = (row) => ({
  type: 'rosterEntry',
  person: person(row),
  team: row.team('team', row.defaults.team),
  club: row.label('club'),
  number: row.optional('number', readNumber),
  captain: row.table.remembered(isYes)(row.text('captain')) || CAPTAIN_MARK.test(row.text('player')),
  game: gameOfLine(row),
  totals: counts(row, ['goals', 'assists', 'blocks', 'played']),
});

function award(row) {
  const title = row.label('award');
  if (!title) throw new Skip('no_award');
  const medal = medalOf(row.text('medal')) ?? MEDAL_ORDER[readPlace(row.text('medal')) - 1] ?? 'special';
  return { type: 'award', person: person(row), team: withoutNotes(row.label('team')), title, medal };
}

function spiritSheet(row) {
  const problems = { missing: 'no_spirit', unreadable: 'bad_spirit' };
  const sides = { team: row.team('team'), fromTeam: row.team('fromTeam') };
  const record = { type: 'spiritSheet', ...sides, pool: row.pool(), round: row.round() };
  if (!SPIRIT_CATEGORIES.every((category) => row.text(category))) {
    return { ...record, marks: null, total: row.required('spirit', readSpiritTotal, problems) };
  }
  const marks = SPIRIT_CATEGORIES.map((category) => [
    category,
    row.required(category, readCategory, problems),
  ]);
  return { ...record, marks: Object.fromEntries(marks), total: sum(marks.map(([, mark]) => mark)) };
}

/** For each kind of sheet, what one row says: a record or a list of them. They throw a `Skip`. */
export const READERS = {
  games: game,
  placings: placing,
  podiums: podium,
  teams: team,
  tables: tableRow,
  rosters: rosterEntry,
  awards: award,
  spirit: spiritSheet,
};

/** Only sums over several games can pass 20. */
export const holdsSpiritSums = (columns, cellsOf) =>
  'played' in columns && cellsOf('spirit').some((cell) => readDecimal(cell) > MAX_SPIRIT);
