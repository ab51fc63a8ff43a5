import { prepared } from '../storage/queries.js';
import { lineRows } from './projection.js';
import { formatOf } from '@ultimate-tracker/rules/format';
import { compareEvents } from '@ultimate-tracker/rules/order';
import { replay } from '@ultimate-tracker/rules/replay';

const findGenders = prepared((db, $) =>
  db
    .selectFrom('roster_entries')
    .innerJoin('players', 'players.id', 'playerId')
    .select(['playerId', 'gender'])
    .where('tournamentId', '=', $.tournamentId)
    .where('teamId', '=', $.teamId),
);

const NAMES_EITHER_TEAM = new Set(['amend', 'boxScore']);

// What was derived from a remembered log lasts as long as the log, so a goal replays its game once.
const derivedByLog = new WeakMap();

/** A game with this log: `{game, log, state, lines}`. */
export function sheetOf(game, log) {
  const terms = JSON.stringify(formatOf(game));
  if (derivedByLog.get(log)?.terms !== terms) {
    const state = replay(log, game);
    derivedByLog.set(log, { terms, state, lines: lineRows(game.id, state) });
  }
  const { state, lines } = derivedByLog.get(log);
  return { game, log, state, lines };
}

export const openSheet = async (tx, logs, game) => sheetOf(game, await logs.read(tx, game));

/** What a sheet becomes with `events`, which are new to it. */
export function extended({ game, log }, events) {
  const longer = events.length > 0 ? [...log, ...events].sort(compareEvents) : log;
  return Object.assign(sheetOf(game, longer), { events });
}

/** What `refusalOf` needs to judge these events. Only the rosters that they can name are read. */
export async function judgingContext(tx, { game, log }, events) {
  const rosters = new Map();
  for (const teamId of [game.teamAId, game.teamBId]) {
    if (!teamId || !events.some((event) => event.teamId === teamId || NAMES_EITHER_TEAM.has(event.type)))
      continue;
    const players = await findGenders(tx, { tournamentId: game.tournamentId, teamId });
    rosters.set(teamId, new Map(players.map(({ playerId, gender }) => [playerId, gender])));
  }
  const known = new Map();
  for (const event of log) known.set(event.id, event);
  return { game, rosters, known, arriving: new Set(events.map(({ id }) => id)) };
}
