import { sql } from 'kysely';
import { prepared, preparedVariants } from '../../storage/queries.js';
import { aliasesOf, columnsOf, listIn } from '../../storage/sql.js';
import { compareText, SCORING_STATS } from '../figures.js';
import { pageOf, readPage, windowed } from './paging.js';
import { liveLinesOfPlayer } from './playerFigures.js';

const LINE = [
  ...columnsOf('result', ['startDate', 'entryId']),
  ...columnsOf('line', ['gameId', 'teamId', 'live', 'played', ...SCORING_STATS]),
];
const AFTER_EVERY_FINAL = 1_000_000;

const finalLines = (db, $) =>
  db
    .selectFrom('player_results as result')
    .crossJoin('entries')
    .crossJoin('team_games')
    .crossJoin('game_lines as line')
    .where('result.playerId', '=', $.id)
    .whereRef('entries.id', '=', 'result.entryId')
    .whereRef('team_games.entryId', '=', 'result.entryId')
    .whereRef('line.gameId', '=', 'team_games.gameId')
    .whereRef('line.teamId', '=', 'entries.teamId')
    .where('line.playerId', 'in', aliasesOf(db, 'players', $.id));

const latestFirst = (query) =>
  ['startDate', 'entryId', 'turn', 'gameId'].reduce(
    (sorted, column) => sorted.orderBy(`page.${column}`, 'desc'),
    query,
  );

const ofOwnSide = (own, other) =>
  sql`case when page."teamId" = games."teamAId" then ${sql.ref(own)} else ${sql.ref(other)} end`;

const findGames = preparedVariants((db, $, { byTournament, byGame }) => {
  const narrowed = (lines, turn) =>
    lines
      .select([...LINE, turn.as('turn')])
      .$if(byTournament, (query) => query.where('entries.tournamentId', '=', $.tournamentId))
      .$if(byGame, (query) => query.where('line.gameId', '=', $.gameId));
  const lines = narrowed(finalLines(db, $), sql`turn`).unionAll(
    narrowed(liveLinesOfPlayer(db, $.id), sql`${sql.lit(AFTER_EVERY_FINAL)}`),
  );
  const page = db.selectFrom(lines.as('page')).selectAll().$call(latestFirst).$call(windowed($));
  return db
    .selectFrom(page.as('page'))
    .innerJoin('games', 'games.id', 'page.gameId')
    .innerJoin('team_results', 'team_results.entryId', 'page.entryId')
    .innerJoin('entries as opponent', (join) =>
      join
        .onRef('opponent.divisionId', '=', 'games.divisionId')
        .on('opponent.teamId', '=', ofOwnSide('games.teamBId', 'games.teamAId')),
    )
    .select(columnsOf('page', ['gameId', 'live', 'played', ...SCORING_STATS]))
    .select(columnsOf('team_results', ['tournamentId', 'tournamentName', 'teamId', 'name', 'logoUrl']))
    .select([
      'opponent.teamId as opponentId',
      'opponent.name as opponentName',
      'opponent.logoUrl as opponentLogoUrl',
    ])
    .select([
      ofOwnSide('scoreA', 'scoreB').as('pointsFor'),
      ofOwnSide('scoreB', 'scoreA').as('pointsAgainst'),
    ])
    .select(sql`coalesce(games.day, page."startDate")`.as('date'))
    .$call(latestFirst);
});

export async function playerGames(db, { id }, { tournamentId, gameId, ...page }) {
  const find = findGames({ byTournament: Boolean(tournamentId), byGame: Boolean(gameId) });
  const table = await readPage('rows', find, db, { id, tournamentId, gameId }, page);
  for (const row of table.rows) Object.assign(row, { live: Boolean(row.live), played: Boolean(row.played) });
  return table;
}

const findPartnerLists = prepared((db, $) =>
  db
    .selectFrom('player_results')
    .select('partners')
    .where('playerId', '=', $.id)
    .where('partners', 'is not', null),
);

const findNames = prepared((db, $) =>
  db.selectFrom('players').select(['id', 'name']).where('id', 'in', listIn(db, $.ids)),
);

/** Who a player has thrown to and caught from, in games that are over. */
export async function assistPartners(db, { id }, page) {
  const partners = new Map();
  for (const list of await findPartnerLists(db, { id })) {
    for (const [playerId, given, received] of JSON.parse(list.partners)) {
      if (!partners.has(playerId))
        partners.set(playerId, { playerId, name: null, assistsTo: 0, assistsFrom: 0, total: 0 });
      const partner = partners.get(playerId);
      partner.assistsTo += given;
      partner.assistsFrom += received;
      partner.total += given + received;
    }
  }
  const ranked = [...partners.values()].sort(
    (a, b) => b.total - a.total || compareText(a.playerId, b.playerId),
  );
  const table = pageOf('rows', ranked, page);
  const ids = JSON.stringify(table.rows.map(({ playerId }) => playerId));
  for (const player of await findNames(db, { ids })) partners.get(player.id).name = player.name;
  return table;
}
