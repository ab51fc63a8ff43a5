import { namesTheWinner } from '../layout/vocabulary.js';
import { Skip } from '../skips.js';
import { countryCodeOf } from '../values/countries.js';
import { personName } from '../values/names.js';
import { readCount, readDecimal, readPlace } from '../values/numbers.js';
import { readSide, resultOf, splitScore } from '../values/results.js';
import { genderOf, isNotPlayed, isTotal, isYes, MEDAL_ORDER, medalOf, verdictOf } from '../values/words.js';
import { checkedName } from './row.js';
import { email } from '@ultimate-tracker/rules/fields';
import { SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';

const MAX_CATEGORY = 4;
const MAX_SPIRIT = 20;
const LONGEST_FIELD_NAME = 60;
const PLACE_PROBLEMS = { missing: 'no_place', unreadable: 'bad_place' };

const atMost = (limit, read) => (text) => (read(text) <= limit ? read(text) : undefined);
const readNumber = atMost(999, readCount);
const readCategory = atMost(MAX_CATEGORY, readCount);
const readCategoryAverage = atMost(MAX_CATEGORY, readDecimal);
const readSpiritTotal = atMost(MAX_SPIRIT, readDecimal);
const readEmail = (text) => email.safeParse(text).data;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const counts = (row, fields) => Object.fromEntries(fields.map((f) => [f, row.optional(f, readCount)]));

function sidesOf(row) {
  const { remembered, headers, columns } = row.sheet;
  const listsWinnerFirst = remembered(namesTheWinner)(headers[columns.teamA]);
  const verdict = listsWinnerFirst ? 'win' : remembered(verdictOf)(row.text('outcome'));
  const [a, b, both] = ['scoreA', 'scoreB', 'score'].map((field) => row.text(field));
  if (a || b || !both || isNotPlayed(both)) {
    return { a: remembered(readSide)(a), b: remembered(readSide)(b), verdict };
  }
  const sides = remembered(splitScore)(both) ?? {};
  return { a: sides.a, b: sides.b, verdict: sides.verdict ?? verdict };
}

function game(row) {
  const [teamA, teamB] = [row.team('teamA'), row.team('teamB')];
  const result = resultOf(sidesOf(row));
  if (!result)
    throw new Skip('bad_score', row.text('score') || `${row.text('scoreA')}–${row.text('scoreB')}`);
  if (result.unplayed) throw new Skip('unplayed');
  const field = row.label('field').slice(0, LONGEST_FIELD_NAME);
  return { type: 'game', teamA, teamB, result, pool: row.label('pool'), round: row.label('round'), field };
}

/** A team's average over the tournament, given outright, as a sum over its games, or by category. */
function spiritAverage(row) {
  if (row.sheet.spiritIsSummed) {
    const [total, played] = [row.optional('spirit', readDecimal), row.optional('played', readCount)];
    return total && played && total / played <= MAX_SPIRIT ? total / played : null;
  }
  // Exports write 0 for a team that nobody rated.
  if (row.text('spirit')) return row.optional('spirit', readSpiritTotal) || null;
  const categories = SPIRIT_CATEGORIES.map((category) => row.optional(category, readCategoryAverage));
  return categories.includes(null) ? null : sum(categories);
}

const team = (row) => ({
  type: 'entry',
  team: row.team('team'),
  club: row.label('club'),
  country: row.optional('country', countryCodeOf),
  pool: row.label('pool'),
  spirit: spiritAverage(row),
  place: null,
});

function placing(row) {
  const record = team(row);
  const canDoWithout = record.spirit !== null && !row.text('place');
  return canDoWithout ? record : { ...record, place: row.required('place', readPlace, PLACE_PROBLEMS) };
}

const PODIUM_PLACES = { gold: 1, silver: 2, bronze: 3, sharedBronze: 3 };

function podium(row) {
  const steps = Object.entries(PODIUM_PLACES).filter(([field]) => row.text(field));
  if (steps.length === 0) throw new Skip('no_team');
  return steps.flatMap(([field, place]) => {
    // Both losing semi-finalists often share the bronze cell.
    const names = field === 'bronze' ? row.team(field).split(/ \/ |; /) : [row.team(field)];
    return names.map((name) => ({ type: 'entry', team: name, place, spirit: null }));
  });
}

function tableRow(row) {
  const [name, pool] = [row.team('team'), row.label('pool')];
  if (!pool) throw new Skip('no_pool');
  const figures = counts(row, ['played', 'wins', 'losses', 'pointsFor', 'pointsAgainst']);
  return {
    type: 'tableRow',
    team: name,
    pool,
    rank: row.required('place', readPlace, PLACE_PROBLEMS),
    figures,
  };
}

function person(row) {
  const [firstName, lastName, player] = ['firstName', 'lastName', 'player'].map((field) => row.text(field));
  const name = checkedName(personName({ firstName, lastName, player }));
  if (!name) throw new Skip('no_player');
  if (isTotal(name)) throw new Skip('not_data');
  return { name, email: row.optional('email', readEmail), gender: genderOf(row.text('gender')) ?? null };
}

const rosterEntry = (row) => ({
  type: 'rosterEntry',
  person: person(row),
  team: row.team('team', row.sheet.defaults.team),
  club: row.label('club'),
  number: row.optional('number', readNumber),
  captain: row.sheet.remembered(isYes)(row.text('captain')),
  isOneGame: row.has('game') && !row.has('played'),
  totals: counts(row, ['goals', 'assists', 'blocks', 'played']),
});

function award(row) {
  const title = row.label('award');
  if (!title) throw new Skip('no_award');
  const medal = medalOf(row.text('medal')) ?? MEDAL_ORDER[readPlace(row.text('medal')) - 1] ?? 'special';
  return { type: 'award', person: person(row), team: row.label('team'), title, medal };
}

function spiritSheet(row) {
  const problems = { missing: 'no_spirit', unreadable: 'bad_spirit' };
  const sides = { team: row.team('team'), fromTeam: row.team('fromTeam') };
  const record = { type: 'spiritSheet', ...sides, pool: row.label('pool'), round: row.label('round') };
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
export const holdsSpiritSums = (rows, columns) =>
  'played' in columns && rows.some((cells) => readDecimal(cells[columns.spirit] ?? '') > MAX_SPIRIT);
