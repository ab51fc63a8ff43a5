import { sortBy } from 'es-toolkit';
import { winnerOf } from '../values/results.js';
import { groupBy } from './collections.js';

const MOST_DIVISIONS = 60;
const MOST_TEAMS = 48;
const MOST_PLAYERS = 5;
const MOST_ROWS = 1500;
const LONGEST_CELL = 120;
const UNPLACED = Number.MAX_SAFE_INTEGER;

const sourceOf = (record) => (record ? { sheet: record.sheet, table: record.table, row: record.row } : null);

function teamsOf({ draft }, { entries, spellings }) {
  const spellingOf = new Map([...spellings.values()].map((spelling) => [spelling.match.team, spelling]));
  const teams = [...entries.values()].map(({ row, team, source, placedBy }) => ({
    name: row.name,
    place: row.place,
    key: spellingOf.get(team)?.key ?? null,
    // New to the archive, new to this tournament, given a place by the file, or there already.
    status: team.isNew ? 'new' : draft.isNew(row) ? 'entered' : placedBy ? 'placed' : 'stored',
    source: sourceOf(source),
  }));
  return sortBy(teams, [({ place }) => place ?? UNPLACED]).slice(0, MOST_TEAMS);
}

const gameOf = ({ record, entryA, entryB, status }) => ({
  teamA: entryA.row.name,
  teamB: entryB.row.name,
  scoreA: record.result.scoreA ?? null,
  scoreB: record.result.scoreB ?? null,
  winner: winnerOf(record.result) ?? null,
  isForfeit: Boolean(record.result.forfeit),
  label: [record.pool, record.round, record.day].filter(Boolean).join(' · '),
  status,
  source: sourceOf(record),
});

const playerOf = ({ players }, { person, seat, team, totals, game, ...record }) => ({
  key: players.keyFor(seat.team, person),
  name: person.name,
  team,
  opponent: game?.opponent,
  ...totals,
  source: sourceOf(record),
});

function divisionOf(plan, [division, records]) {
  const { row, tournament, entries, pools, games, firstGames = [] } = division;
  const hasPlaces = [...entries.values()].some((entry) => entry.row.place !== null);
  return {
    tournament,
    name: row.name,
    type: row.type,
    teamCount: entries.size,
    gameCount: games.length,
    pools: [...pools.values()].map((pool) => pool.row.name),
    isDecidedByPool: !hasPlaces && pools.size === 1 && games.every((game) => game.row.poolId),
    teams: teamsOf(plan, division),
    games: firstGames.map(gameOf),
    players: records
      .filter(({ seat }) => seat)
      .slice(0, MOST_PLAYERS)
      .map((record) => playerOf(plan, record)),
  };
}

/** The first tournaments as they will stand, each line with the row that it comes from. */
export function previewOf(plan, records) {
  const byDivision = groupBy(
    records.filter(({ division }) => division),
    ({ division }) => division,
  );
  const divisions = [...byDivision].slice(0, MOST_DIVISIONS).map((entry) => divisionOf(plan, entry));
  return [...groupBy(divisions, ({ tournament }) => tournament)].map(([tournament, own]) => ({
    name: tournament.name,
    season: tournament.season,
    startDate: tournament.startDate,
    endDate: tournament.endDate,
    isNew: plan.draft.isNew(tournament),
    divisions: own.map(({ tournament: _, ...division }) => division),
  }));
}

/** The cells of the rows that a report points to, by `sheet:row`. */
export function cellsFor({ preview, doubts, skipped, warnings }, rows) {
  const lines = preview
    .flatMap(({ divisions }) => divisions)
    .flatMap(({ teams, games, players }) => [...games, ...players, ...teams]);
  const groups = [
    doubts.flatMap((doubt) => doubt.rows),
    lines.flatMap(({ source }) => source ?? []),
    warnings,
    skipped.filter(({ code }) => code !== 'already_there'),
  ];
  return Object.fromEntries(
    groups
      .flatMap((positions) => positions.slice(0, MOST_ROWS))
      .map(({ sheet, row }) => [
        `${sheet}:${row}`,
        rows[sheet][row - 1]?.map((cell) => cell.slice(0, LONGEST_CELL)),
      ]),
  );
}
