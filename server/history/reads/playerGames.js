import { sql } from 'kysely';
import { prepared, preparedVariants } from '../../storage/queries.js';
import { aliasesOf, columnsOf, listIn } from '../../storage/sql.js';
import { withFlags } from './finishes.js';
import { atStage, daysOf, hasYears, withinYears } from './narrowing.js';
import { pageOf, readPage, windowed } from './paging.js';
import { liveLinesOfPlayer } from './playerFigures.js';
import { GAME_FIGURES } from '@ultimate-tracker/rules/figures';
import { compareText } from '@ultimate-tracker/rules/order';

const OF_LINE = ['gameId', 'live', 'played', 'imported', ...GAME_FIGURES];
const LINE = [...columnsOf('result', ['startDate', 'entryId']), ...columnsOf('line', ['teamId', ...OF_LINE])];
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

// An imported game may have a winner and no score.
const scoreOf = (own, other) =>
  sql`case when coalesce(games.outcome, 'played') = 'played' then ${ofOwnSide(own, other)} end`;

const findGames = preparedVariants((db, $, { byTournament, byGame, ...shape }) => {
  const narrowed = (lines, turn, result) =>
    lines
      .select([...LINE, turn.as('turn'), result.as('result')])
      .$call(withinYears($, shape, 'result'))
      .$call(atStage(shape.stage, 'line.gameId'))
      .$if(byTournament, (query) => query.where('entries.tournamentId', '=', $.tournamentId))
      .$if(byGame, (query) => query.where('line.gameId', '=', $.gameId));
  const lines = narrowed(finalLines(db, $), sql`turn`, sql`team_games.result`).unionAll(
    narrowed(liveLinesOfPlayer(db, $.id), sql`${sql.lit(AFTER_EVERY_FINAL)}`, sql`null`),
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
    .select(columnsOf('page', [...OF_LINE, 'result']))
    .select(columnsOf('team_results', ['tournamentId', 'tournamentName', 'teamId', 'name', 'logoUrl']))
    .select([
      'opponent.teamId as opponentId',
      'opponent.name as opponentName',
      'opponent.logoUrl as opponentLogoUrl',
    ])
    .select([scoreOf('scoreA', 'scoreB').as('pointsFor'), scoreOf('scoreB', 'scoreA').as('pointsAgainst')])
    .select(sql`coalesce(games.day, page."startDate")`.as('date'))
    .$call(latestFirst);
});

export async function playerGames(db, { id }, { tournamentId, gameId, stage, ...page }) {
  const find = findGames({
    byTournament: Boolean(tournamentId),
    byGame: Boolean(gameId),
    stage,
    byYears: hasYears(page),
  });
  const table = await readPage('rows', find, db, { id, tournamentId, gameId, ...daysOf(page) }, page);
  withFlags(table.rows);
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
