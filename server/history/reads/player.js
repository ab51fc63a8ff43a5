import { sql } from 'kysely';
import { canEditPlayer } from '../../access/rights.js';
import { prepared, preparedVariants } from '../../storage/queries.js';
import { aliasesOf, columnsOf, isPublished, listIn } from '../../storage/sql.js';
import {
  addKnown,
  compareText,
  groupBy,
  pick,
  PLAYER_STATS,
  SCORING_STATS,
  sumOf,
  yearOf,
} from '../figures.js';
import { countTournaments, FINISH, latestFirst } from './finishes.js';
import { readPage, windowed } from './paging.js';
import { addUpFigures, asFigures, liveLinesOfPlayer } from './playerFigures.js';

const resultsOfPlayer = (db, $, { byTournament } = {}) =>
  db
    .selectFrom('player_results as result')
    .innerJoin('team_results', 'team_results.entryId', 'result.entryId')
    .where('result.playerId', '=', $.id)
    .$if(Boolean(byTournament), (query) => query.where('team_results.tournamentId', '=', $.tournamentId));

const withFigures = (query) =>
  query.select(columnsOf('result', [...PLAYER_STATS, 'imported'])).$call(latestFirst('result'));

const findCareer = prepared((db, $) =>
  resultsOfPlayer(db, $)
    .select(columnsOf('team_results', ['entryId', 'tournamentId', 'startDate', 'season', 'teamId', 'place']))
    .$call(withFigures),
);

const findLiveLines = prepared((db, $) => asFigures(liveLinesOfPlayer(db, $.id)).select('result.entryId'));

async function addLiveLines(db, id, results) {
  for (const line of await findLiveLines(db, { id })) {
    const result = results.find(({ entryId }) => entryId === line.entryId);
    if (result) for (const stat of PLAYER_STATS) result[stat] = addKnown(result[stat], line[stat]);
  }
  return results;
}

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

export const seasonsIn = (career) =>
  [...groupBy(career, ({ season }) => season)]
    .map(([season, results]) => ({ season, ...summarize(results) }))
    .sort((a, b) => compareText(a.season, b.season));

export async function teamsIn(db, career) {
  const byTeam = groupBy(career, ({ teamId }) => teamId);
  const teams = await findTeams(db, { ids: JSON.stringify([...byTeam.keys()]) });
  return [...byTeam].map(([teamId, results]) => ({
    ...teams.find((team) => team.teamId === teamId),
    firstYear: yearOf(results.at(-1).startDate),
    lastYear: yearOf(results[0].startDate),
    ...summarize(results),
  }));
}

/** A rate counts only the tournaments in which both the stat and the games played are known. */
function rateOf(career, stat) {
  const known = career.filter((result) => result[stat] !== null && result.gamesPlayed > 0);
  return known.length > 0 ? sumOf(known, stat) / sumOf(known, 'gamesPlayed') : null;
}

const totalsIn = (career) => Object.fromEntries(PLAYER_STATS.map((stat) => [stat, sumOf(career, stat)]));

export async function playerPage(db, player, actor) {
  const career = await careerOf(db, player.id);
  const overall = summarize(career);
  const podiumIds = career.filter(({ place }) => place !== null && place <= 3).map(({ entryId }) => entryId);
  return {
    ...pick(player, ['id', 'name', 'gender']),
    hidden: Boolean(player.hidden),
    claimed: Boolean(player.userId),
    isMe: Boolean(actor.userId) && player.userId === actor.userId,
    canEdit: await canEditPlayer(db, actor, player),
    totals: totalsIn(career),
    unknown: PLAYER_STATS.filter((stat) => overall[stat] === null),
    imported: overall.imported,
    tournaments: overall.tournaments,
    rates: Object.fromEntries(SCORING_STATS.map((stat) => [stat, rateOf(career, stat)])),
    awards: await awardsOf(db, player.id),
    finishes: podiumIds.length > 0 ? await findFinishes(db, { ids: JSON.stringify(podiumIds) }) : [],
    seasons: seasonsIn(career),
    teams: await teamsIn(db, career),
  };
}

const findTournaments = preparedVariants((db, $, shape) =>
  resultsOfPlayer(db, $, shape)
    .select(columnsOf('team_results', FINISH))
    .$call(withFigures)
    .$call(windowed($)),
);

export async function playerTournaments(db, { id }, { tournamentId, ...page }) {
  const find = findTournaments({ byTournament: Boolean(tournamentId) });
  const table = await readPage('rows', find, db, { id, tournamentId }, page);
  for (const row of await addLiveLines(db, id, table.rows)) row.imported = Boolean(row.imported);
  return table;
}
