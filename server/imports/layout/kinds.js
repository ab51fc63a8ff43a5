import { readPlace } from '../values/numbers.js';
import { findColumns } from './columns.js';
import { isBareName, namesAPerson, namesATeam, namesTheWinner } from './vocabulary.js';
import { SHEET_KINDS } from '@ultimate-tracker/rules/imports';
import { SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';

const PERSON = [['player'], ['lastName']];

/** For each kind, the things that it cannot do without, each as the sets of fields that would supply it. */
const NEEDS = {
  spirit: [[['team']], [['fromTeam']], [SPIRIT_CATEGORIES, ['spirit']]],
  awards: [PERSON, [['award']]],
  rosters: [PERSON],
  games: [[['teamA']], [['teamB']], [['scoreA', 'scoreB'], ['score'], ['outcome'], ['winner'], ['loser']]],
  podiums: [[['gold']]],
  tables: [[['team']], [['pool']], [['place']]],
  placings: [[['team']], [['place']]],
  teams: [[['team']]],
};

/** The fields that still need a column before a sheet can be read as this kind. */
export function missingFields(kind, columns, headers) {
  const isMapped = (field) => field in columns;
  const needsNoScore = kind === 'games' && namesTheWinner(headers[columns.teamA]) && !isMapped('scoreA');
  return NEEDS[kind]
    .slice(0, needsNoScore ? 2 : undefined)
    .filter((ways) => !ways.some((fields) => fields.every(isMapped)))
    .flatMap(([fields]) => fields.filter((field) => !isMapped(field)));
}

const hasAny = (columns, fields) => fields.some((field) => field in columns);

/** In pool tables the ranks start again in each pool; a list of final places may name the pool too. */
function ranksEachPool(columns, sample) {
  const pools = new Set(sample.map((cells) => cells[columns.pool]));
  const leaders = sample.filter((cells) => readPlace(cells[columns.place] ?? '') === 1);
  return new Set(leaders.map((cells) => cells[columns.pool])).size * 2 > pools.size;
}

const canBe = (kind, headers, sample) =>
  missingFields(kind, findColumns(kind, headers, sample), headers).length === 0;

/** A bare "Name" beside places or scores is that of a team or a game. */
function listsPeople(columns, sample, headers, isUnderNames) {
  if (hasAny(columns, ['firstName', 'lastName', 'assists'])) return true;
  if (isUnderNames && namesAPerson(headers[columns.player])) return true;
  const isOtherwise =
    isBareName(headers[columns.player]) && ['games', 'placings'].some((kind) => canBe(kind, headers, sample));
  const isLeaderboard =
    'goals' in columns && namesATeam(headers[columns.team]) && !canBe('games', headers, sample);
  return hasAny(columns, ['team', 'number']) && (!isOtherwise || isLeaderboard);
}

/** What else must hold before a kind is assumed without being asked for. */
const EVIDENCE = {
  spirit: (columns, sample, headers) => 'rules' in columns || !canBe('games', headers, sample),
  rosters: listsPeople,
  podiums: (columns, sample, headers) =>
    hasAny(columns, ['silver', 'season', 'date', 'tournament', 'division']) &&
    !('teamB' in findColumns('games', headers, sample)),
  tables: ranksEachPool,
  // A list of games or players whose other columns are unknown is not a list of teams.
  teams: (columns, sample, headers) =>
    hasAny(columns, ['spirit', 'rules', 'club', 'country', 'pool', 'division', 'formerly']) &&
    !('teamB' in findColumns('games', headers, sample)),
};

/** The most specific kind that these headers make complete, with its columns. */
export function findKind(headers, sample, isUnderNames = false) {
  for (const kind of SHEET_KINDS) {
    const columns = findColumns(kind, headers, sample);
    const isComplete = missingFields(kind, columns, headers).length === 0;
    if (isComplete && (EVIDENCE[kind]?.(columns, sample, headers, isUnderNames) ?? true))
      return { kind, columns };
  }
  return null;
}
