import { groupBy } from 'es-toolkit';

const resultOf = ({ outcome, scoreA, scoreB, winnerId, teamAId }) => {
  if (scoreA || scoreB) return `${scoreA}-${scoreB}`;
  const loss = outcome === 'forfeit' ? 'F' : 'L';
  return winnerId === teamAId ? `W-${loss}` : `${loss}-W`;
};

/** An organization's history as plain lists, each row with its tournament's `event` name, `year` and `division`. */
export async function storedHistory(db, organizationId) {
  const inDivision = (table) =>
    db
      .selectFrom(table)
      .innerJoin('divisions', 'divisions.id', `${table}.divisionId`)
      .innerJoin('tournaments', 'tournaments.id', 'divisions.tournamentId')
      .selectAll(table)
      .select(['tournaments.name as event', 'season as year', 'divisions.name as division', 'divisions.type'])
      .where('tournaments.organizationId', '=', organizationId)
      .orderBy(`${table}.id`);

  const entries = await inDivision('entries').execute();
  const names = new Map(entries.map(({ divisionId, teamId, name }) => [divisionId + teamId, name]));
  const games = await inDivision('games')
    .leftJoin('pools', 'pools.id', 'poolId')
    .select('pools.name as pool')
    .execute();
  const rosters = await inDivision('roster_entries')
    .innerJoin('players', 'players.id', 'playerId')
    .select('players.name')
    .execute();
  const lines = await inDivision('games')
    .innerJoin('game_lines', 'game_lines.gameId', 'games.id')
    .innerJoin('players', 'players.id', 'playerId')
    .select(['gameId', 'teamId', 'playerId', 'goals', 'assists', 'blocks'])
    .execute();
  return {
    entries: entries.map((entry) => ({ ...entry, place: entry.place ?? entry.proposedPlace })),
    games: games.map((game) => {
      const [teamA, teamB] = [game.teamAId, game.teamBId].map((id) => names.get(game.divisionId + id));
      return { ...game, teamA, teamB, text: `${teamA} ${resultOf(game)} ${teamB}` };
    }),
    rosters: rosters.map((row) => ({ ...row, team: names.get(row.divisionId + row.teamId) })),
    lines,
  };
}

const inLines = (groups, describe) => Object.values(groups).map(describe).sort();

/** The same history in short lines that a test can spell out. */
export function inBrief({ entries, games, rosters }) {
  const placed = entries
    .filter(({ place }) => place)
    .sort((a, b) => a.place - b.place || a.name.localeCompare(b.name));
  const spellings = (rows) => [...new Set(rows.map(({ name }) => name))].join('/');
  return {
    places: inLines(
      groupBy(placed, ({ divisionId }) => divisionId),
      (rows) => {
        const [{ event, year, division }] = rows;
        const title = event.includes(year) ? event : `${event} ${year}`;
        return `${title} ${division}: ${rows.map(({ place, name }) => `${place} ${name}`).join(', ')}`;
      },
    ),
    games: games.map(({ text, pool }) => (pool ? `${text} (${pool})` : text)).sort(),
    teams: inLines(
      groupBy(entries, ({ teamId }) => teamId),
      spellings,
    ),
    players: inLines(
      groupBy(rosters, ({ playerId }) => playerId),
      (rows) => {
        const goals = rows.reduce((sum, { importedGoals }) => sum + importedGoals, 0);
        return `${rows[0].name} ${goals}`;
      },
    ),
  };
}
