import { replay } from '@ultimate-tracker/rules/replay';
import { prepared } from '../storage/queries.js';

const findGenders = prepared((db, $) =>
  db
    .selectFrom('roster_entries')
    .innerJoin('players', 'players.id', 'playerId')
    .select(['playerId', 'gender'])
    .where('tournamentId', '=', $.tournamentId)
    .where('teamId', '=', $.teamId),
);

/** A game as it stands: `{game, log, state}`. */
export async function openSheet(tx, logs, game) {
  const log = await logs.read(tx, game);
  return { game, log, state: replay(log, game) };
}

/** What `refusalOf` needs to judge these events. Only the rosters that they can name are read. */
export async function judgingContext(tx, { game, log }, events) {
  const rosters = new Map();
  for (const teamId of [game.teamAId, game.teamBId]) {
    if (!teamId || !events.some((event) => event.teamId === teamId || event.type === 'amend')) continue;
    const players = await findGenders(tx, { tournamentId: game.tournamentId, teamId });
    rosters.set(teamId, new Map(players.map(({ playerId, gender }) => [playerId, gender])));
  }
  return { game, rosters, known: new Map(log.map((event) => [event.id, event])) };
}
