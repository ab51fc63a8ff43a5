import { groupBy } from 'es-toolkit';
import { notFound } from '../../http/errors.js';
import { prepared } from '../../storage/queries.js';
import { selectGameCards, toGameCard } from '../../tournaments/gameCards.js';
import { withFlags } from './finishes.js';
import { addUpFigures, asFigures, fromResults, liveLinesOfTeam } from './playerFigures.js';
import { ENTRY_SUMMARY } from './team.js';
import { resultsOfTeam, withLiveGames } from './teamResults.js';
import { fromStoredShirt } from '@ultimate-tracker/rules/shirts';

const entriesOf = (db, $) => resultsOfTeam(db, $).where('tournamentId', '=', $.tournamentId);

const findEntries = prepared((db, $) => entriesOf(db, $).select(ENTRY_SUMMARY).orderBy('entryId'));

// The ids under which the team was entered, which differ from its own after a merge.
const listedAs = (db, $) =>
  db
    .selectFrom('entries')
    .select('entries.teamId')
    .where('entries.id', 'in', entriesOf(db, $).select('entryId'));

const findListed = prepared((db, $) =>
  db
    .selectFrom('roster_entries')
    .innerJoin('players as listed', 'listed.id', 'playerId')
    .innerJoin('players', 'players.id', 'listed.canonicalId')
    .select(['players.id as playerId', 'players.name', 'number', 'captain'])
    .where('tournamentId', '=', $.tournamentId)
    .where('teamId', 'in', listedAs(db, $))
    .where('disowned', '=', 0)
    .orderBy('number', (order) => order.nullsLast())
    .orderBy('players.sortName'),
);

const findFigures = prepared((db, $) =>
  fromResults(entriesOf(db, $)).unionAll(
    asFigures(liveLinesOfTeam(db, $.id)).where('games.tournamentId', '=', $.tournamentId),
  ),
);

const findGames = prepared((db, $) => {
  const playedAs = (side) =>
    db
      .selectFrom('games')
      .select('id')
      .where(`team${side}Id`, 'in', listedAs(db, $))
      .where('divisionId', 'in', entriesOf(db, $).select('divisionId'));
  return selectGameCards(db)
    .where('games.id', 'in', playedAs('A').unionAll(playedAs('B')))
    .orderBy('day', (order) => order.nullsLast())
    .orderBy('time', (order) => order.nullsLast())
    .orderBy('games.id');
});

/** A team's roster, figures and games at one tournament. */
export async function teamAtTournament(db, { id }, { tournamentId }) {
  const values = { id, tournamentId };
  const entries = withFlags(await withLiveGames(db, id, await findEntries(db, values)));
  if (entries.length === 0) throw notFound('entry');

  const byPlayer = (rows) => groupBy(rows, ({ playerId }) => playerId);
  const figures = byPlayer(await findFigures(db, values));
  const roster = Object.entries(byPlayer(await findListed(db, values))).map(([playerId, listings]) => ({
    ...listings[0],
    number: fromStoredShirt(listings[0].number),
    captain: listings.some(({ captain }) => captain),
    ...addUpFigures(figures[playerId] ?? []),
  }));
  const { tournamentName, startDate } = entries[0];
  const games = (await findGames(db, values)).map((game) =>
    Object.assign(toGameCard(game), { tournamentName, startDate }),
  );
  return { entries, roster, games };
}
