import { groupBy, pick, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { canEditPlayer } from '../../access/rights.js';
import { prepared, preparedVariants } from '../../storage/queries.js';
import { aliasesOf, columnsOf, isPublished, listIn } from '../../storage/sql.js';
import { bySeason, countTournaments, FINISH, latestFirst, spanOf, withFlags } from './finishes.js';
import { readPage, windowed } from './paging.js';
import { addUpFigures, asFigures, liveLinesOfPlayer } from './playerFigures.js';
import { addLines } from './teamResults.js';
import {
  PLAYER_FIGURES,
  PLAYER_STATS,
  POINT_STATS,
  SCORING_STATS,
  yearOf,
} from '@ultimate-tracker/rules/figures';

const resultsOfPlayer = (db, $, { byTournament } = {}) =>
  db
    .selectFrom('player_results as result')
    .innerJoin('team_results', 'team_results.entryId', 'result.entryId')
    .where('result.playerId', '=', $.id)
    .$if(Boolean(byTournament), (query) => query.where('team_results.tournamentId', '=', $.tournamentId));

// A team that entered two divisions has two places, and nothing may say which was this player's.
const ownPlace = sql`case when result."sideUnknown" = 0 then team_results.place end`.as('place');

const withFigures = (columns) => (query) =>
  query
    .select([...columnsOf('team_results', columns), ownPlace])
    .select(columnsOf('result', [...PLAYER_FIGURES, 'imported']))
    .$call(latestFirst('result'));

const findCareer = prepared((db, $) =>
  resultsOfPlayer(db, $)
    .$call(withFigures(['entryId', 'tournamentId', 'startDate', 'season', 'teamId', 'played']))
    .select('rated'),
);

const findLiveLines = prepared((db, $) => asFigures(liveLinesOfPlayer(db, $.id)).select('result.entryId'));

const addLiveLines = async (db, id, results) =>
  addLines(results, await findLiveLines(db, { id }), PLAYER_STATS);

/** A player's result in each entry, latest first. */
export const careerOf = async (db, id) => addLiveLines(db, id, await findCareer(db, { id }));

const findFinishes = prepared((db, $) =>
  db
    .selectFrom('team_results')
    .select(FINISH)
    .where('entryId', 'in', listIn(db, $.ids))
    .$call(latestFirst('team_results')),
);

const findTeams = prepared((db, $) =>
  db.selectFrom('teams').select(['id as teamId', 'name', 'logoUrl']).where('id', 'in', listIn(db, $.ids)),
);

// An award goes with the entry: one in a tournament that the player has disowned is not theirs either.
const findAwards = prepared((db, $) => {
  const disowned = db
    .selectFrom('roster_entries')
    .select(sql`min(disowned)`.as('disowned'))
    .whereRef('roster_entries.tournamentId', '=', 'awards.tournamentId')
    .whereRef('roster_entries.playerId', '=', 'awards.playerId');
  return db
    .selectFrom('awards')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentId')
    .select(['awards.id', 'title', 'medal', 'tournamentId', 'name as tournamentName', 'startDate'])
    .where('playerId', 'in', aliasesOf(db, 'players', $.id))
    .where(isPublished)
    .where(sql`coalesce(${disowned}, 0) = 0`)
    .orderBy('startDate', 'desc')
    .orderBy('awards.id');
});

export const awardsOf = async (db, id) =>
  (await findAwards(db, { id })).map(({ startDate, ...award }) => ({ ...award, year: yearOf(startDate) }));

const summarize = (results) => ({ tournaments: countTournaments(results), ...addUpFigures(results) });

export const seasonsIn = (career) => bySeason(career, summarize);

export async function teamsIn(db, career) {
  const byTeam = groupBy(career, ({ teamId }) => teamId);
  const teams = await findTeams(db, { ids: JSON.stringify(Object.keys(byTeam)) });
  return Object.entries(byTeam).map(([teamId, results]) => ({
    ...teams.find((team) => team.teamId === teamId),
    ...(spanOf(results) ?? { firstYear: null, lastYear: null }),
    ...summarize(results),
  }));
}

/** A rate counts only finished games, in tournaments where the figure and the games behind it are both known. */
function rateOf(career, stat) {
  const known = career.filter((result) => result.rated && result[stat] !== null && result.gamesPlayed > 0);
  const total = (figure) => sumBy(known, (result) => result[figure]);
  return known.length > 0 ? total(stat) / total('gamesPlayed') : null;
}

export async function playerPage(db, player, actor) {
  const career = await findCareer(db, player);
  const rates = Object.fromEntries(SCORING_STATS.map((stat) => [stat, rateOf(career, stat)]));
  const overall = summarize(await addLiveLines(db, player.id, career));
  const podiumIds = career.filter(({ place }) => place !== null && place <= 3).map(({ entryId }) => entryId);
  return {
    ...pick(player, ['id', 'name', 'gender']),
    hidden: Boolean(player.hidden),
    claimed: Boolean(player.userId),
    isMe: Boolean(actor.userId) && player.userId === actor.userId,
    canEdit: await canEditPlayer(db, actor, player),
    totals: Object.fromEntries(PLAYER_STATS.map((stat) => [stat, overall[stat] ?? 0])),
    unknown: PLAYER_STATS.filter((stat) => overall[stat] === null),
    pointsPlayed: pick(overall, POINT_STATS),
    imported: overall.imported,
    tournaments: overall.tournaments,
    span: spanOf(career),
    rates,
    awards: await awardsOf(db, player.id),
    finishes:
      podiumIds.length > 0 ? withFlags(await findFinishes(db, { ids: JSON.stringify(podiumIds) })) : [],
    seasons: seasonsIn(career),
    teams: await teamsIn(db, career),
  };
}

const findTournaments = preparedVariants((db, $, shape) =>
  resultsOfPlayer(db, $, shape)
    .$call(withFigures(FINISH.filter((column) => column !== 'place')))
    .$call(windowed($)),
);

export async function playerTournaments(db, { id }, { tournamentId, ...page }) {
  const find = findTournaments({ byTournament: Boolean(tournamentId) });
  const table = await readPage('rows', find, db, { id, tournamentId }, page);
  withFlags(await addLiveLines(db, id, table.rows));
  return table;
}
