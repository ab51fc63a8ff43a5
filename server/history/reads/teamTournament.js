import { notFound } from '../../http/errors.js';
import { prepared } from '../../storage/queries.js';
import { aliasesOf } from '../../storage/sql.js';
import { selectGameCards, toGameCard } from '../../tournaments/gameCards.js';
import { groupBy } from '../figures.js';
import { addUpFigures, asFigures, fromResults, liveLinesOfTeam } from './playerFigures.js';
import { ENTRY_SUMMARY, resultsOfTeam } from './team.js';

const entriesOf = (db, $) => resultsOfTeam(db, $).where('tournamentId', '=', $.tournamentId);

const findEntries = prepared((db, $) => entriesOf(db, $).select(ENTRY_SUMMARY).orderBy('entryId'));

const findListed = prepared((db, $) =>
  db
    .selectFrom('roster_entries')
    .innerJoin('players as listed', 'listed.id', 'playerId')
    .innerJoin('players', 'players.id', 'listed.canonicalId')
    .select(['players.id as playerId', 'players.name', 'number', 'captain'])
    .where('tournamentId', '=', $.tournamentId)
    .where('teamId', 'in', aliasesOf(db, 'teams', $.id))
    .where('disowned', '=', 0)
    .orderBy('number', (order) => order.nullsLast())
    .orderBy('players.sortName'),
);

const findFigures = prepared((db, $) =>
  fromResults(db)
    .where('entryId', 'in', entriesOf(db, $).select('entryId'))
    .unionAll(asFigures(liveLinesOfTeam(db, $.id)).where('games.tournamentId', '=', $.tournamentId)),
);

const findGames = prepared((db, $) => {
  const playedAs = (side) =>
    db
      .selectFrom('games')
      .select('id')
      .where(`team${side}Id`, 'in', aliasesOf(db, 'teams', $.id))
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
  const entries = await findEntries(db, values);
  if (entries.length === 0) throw notFound('entry');

  const byPlayer = (rows) => groupBy(rows, ({ playerId }) => playerId);
  const figures = byPlayer(await findFigures(db, values));
  const roster = [...byPlayer(await findListed(db, values))].map(([playerId, listings]) => ({
    ...listings[0],
    captain: listings.some(({ captain }) => captain),
    ...addUpFigures(figures.get(playerId) ?? []),
  }));
  const { tournamentName, startDate } = entries[0];
  const games = (await findGames(db, values)).map((game) =>
    Object.assign(toGameCard(game), { tournamentName, startDate }),
  );
  return { entries, roster, games };
}
