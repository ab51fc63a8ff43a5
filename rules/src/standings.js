import { groupByMeasure, rankAround, sharedAmong } from './ranking.js';
import { ranksInForce, tiesSettledBy } from './typedRanks.js';

/**
 * A game as one of its teams saw it. Only a game played to a known score has points.
 * It can stand for `count` games that ended alike, with their scores added up, which keeps a long league quick.
 */
function resultFor(teamId, game) {
  const { count = 1 } = game;
  const isA = game.teamAId === teamId;
  const scored = game.outcome === 'played';
  const [own, other] = isA ? [game.scoreA, game.scoreB] : [game.scoreB, game.scoreA];
  const won = game.winnerId === teamId;
  const byForfeit = game.outcome === 'forfeit';
  return {
    opponentId: isA ? game.teamBId : game.teamAId,
    byForfeit,
    count,
    won: won ? count : 0,
    drawn: game.winnerId == null && !byForfeit ? count : 0,
    forfeited: byForfeit && !won ? count : 0,
    scored: scored ? count : 0,
    pointsFor: scored ? own : 0,
    pointsAgainst: scored ? other : 0,
  };
}

const sum = (results, field) => results.reduce((total, result) => total + result[field], 0);
const wins = (results) => sum(results, 'won');
const pointsFor = (results) => sum(results, 'pointsFor');
const differential = (results) => pointsFor(results) - sum(results, 'pointsAgainst');
const pointsPerGame = (results) => pointsFor(results) / (sum(results, 'scored') || 1);
const against = (team, opponentIds) => team.results.filter(({ opponentId }) => opponentIds.has(opponentId));

// Each step measures one team of a tie; more is better.
const TIEBREAK_STEPS = {
  default: {
    headToHead: (team, tie) => (tie.allHaveMet ? wins(against(team, tie.teamIds)) : 0),
    differential: (team) => differential(team.results),
    pointsFor: (team) => pointsFor(team.results),
  },
  wfdf: {
    headToHead: (team, tie) => wins(against(team, tie.teamIds)),
    forfeits: (team) => -sum(team.results, 'forfeited'),
    tiedDifferential: (team, tie) => differential(against(team, tie.teamIds)),
    commonDifferential: (team, tie) => differential(against(team, tie.commonOpponentIds)),
    tiedPointsPerGame: (team, tie) => pointsPerGame(against(team, tie.teamIds)),
    commonPointsPerGame: (team, tie) => pointsPerGame(against(team, tie.commonOpponentIds)),
  },
};

function describeTie(teams) {
  const haveAllMet = (teamId) =>
    teams.every((team) => team.teamId === teamId || team.opponentIds.has(teamId));
  const teamIds = new Set(teams.map((team) => team.teamId));
  return {
    teamIds,
    allHaveMet: [...teamIds].every(haveAllMet),
    commonOpponentIds: new Set(
      [...teams[0].opponentIds].filter((teamId) => !teamIds.has(teamId) && haveAllMet(teamId)),
    ),
  };
}

/** Splits a tie by the first step that tells any of its teams apart; each smaller tie starts again. */
function breakTie(teams, steps, decidedBy = null) {
  if (teams.length === 1) return [[{ ...teams[0], decidedBy }]];
  const tie = describeTie(teams);
  for (const [rule, measure] of Object.entries(steps)) {
    const groups = groupByMeasure(teams, (team) => measure(team, tie));
    if (groups.length > 1) return groups.flatMap((group) => breakTie(group, steps, rule));
  }
  return [teams.map((team) => ({ ...team, decidedBy: null }))];
}

function teamsWithResults(teamIds, games) {
  const blank = (teamId) => ({ teamId, results: [], opponentIds: new Set(), scheduled: 0, awaited: 0 });
  const teams = new Map(teamIds.map((teamId) => [teamId, blank(teamId)]));
  for (const game of games) {
    for (const team of [teams.get(game.teamAId), teams.get(game.teamBId)].filter(Boolean)) {
      team.scheduled += 1;
      if (game.outcome == null) team.awaited += Number(!game.cancelled);
      else {
        const result = resultFor(team.teamId, game);
        team.results.push(result);
        team.opponentIds.add(result.opponentId);
      }
    }
  }
  return [...teams.values()];
}

const isIdle = ({ results }) => results.every(({ byForfeit }) => byForfeit);

/** All of its games are behind it, and it turned up for none. One that only won by forfeits did turn up. */
const neverCame = (team) =>
  team.scheduled > 0 &&
  team.awaited === 0 &&
  isIdle(team) &&
  (team.results.length === 0 || team.results.some(({ forfeited }) => forfeited));

/** Groups of level teams, best first. Absent and withdrawn teams come last, and are in no tie. */
function levelGroups({ teamIds, games, tiebreak = 'default', withdrawnIds = new Set() }, typed) {
  const teams = teamsWithResults(teamIds, games);
  const staying = teams.filter(({ teamId }) => !withdrawnIds.has(teamId));
  // A pool that was rained off as a whole has no absentees.
  const absentees = staying.every(neverCame) ? [] : staying.filter(neverCame);
  for (const team of teams) {
    team.withdrawn = withdrawnIds.has(team.teamId);
    team.absent = absentees.includes(team) && !typed.has(team.teamId);
  }
  const byWins = (test) => groupByMeasure(teams.filter(test), (team) => wins(team.results));
  const oneByOne = (test) =>
    byWins(test)
      .flat()
      .map((team) => [{ ...team, decidedBy: null }]);
  return [
    ...byWins((team) => !team.withdrawn && !team.absent).flatMap((level) =>
      breakTie(level, TIEBREAK_STEPS[tiebreak]),
    ),
    ...oneByOne((team) => team.absent),
    ...oneByOne((team) => team.withdrawn),
  ];
}

const idsIn = (groups) => groups.map((group) => group.map((team) => team.teamId));

/** Which of these typed ranks settle a tie, as the `settledTies` that `computeStandings` takes. */
export function findSettledTies(pool, typed) {
  const groups = levelGroups(pool, typed);
  const playedIds = new Set(
    groups.flat().flatMap(({ teamId, results }) => (results.length > 0 ? [teamId] : [])),
  );
  return tiesSettledBy(idsIn(groups), typed, (teamId) => playedIds.has(teamId));
}

function recordOf(results) {
  const draws = sum(results, 'drawn');
  return {
    played: sum(results, 'count'),
    wins: wins(results),
    draws,
    losses: sum(results, 'count') - wins(results) - draws,
    pointsFor: pointsFor(results),
    pointsAgainst: sum(results, 'pointsAgainst'),
    differential: differential(results),
  };
}

/**
 * A pool's table, best first, from `{teamIds, games, tiebreak, withdrawnIds}`. A game counts once it has an
 * `outcome`. `publishedRanks` maps a team id to a rank that wins over the computed one.
 */
export function computeStandings({ publishedRanks = new Map(), settledTies = new Map(), ...pool }) {
  const groups = levelGroups(pool, publishedRanks);
  const groupIds = idsIn(groups);
  const typed = ranksInForce(groupIds, publishedRanks, settledTies);
  const computed = rankAround(groupIds);
  const ranks = rankAround(groupIds, typed);
  const wasShared = sharedAmong(computed.values());
  const isShared = sharedAmong(ranks.values());

  return groups
    .flat()
    .map(({ teamId, results, decidedBy, withdrawn, absent }) => {
      const rank = ranks.get(teamId);
      const settled = wasShared(computed.get(teamId)) && !isShared(rank);
      return {
        teamId,
        rank,
        shared: isShared(rank),
        published: typed.has(teamId),
        overruled: typed.has(teamId) && !settledTies.has(teamId),
        withdrawn,
        absent,
        idle: isIdle({ results }),
        decidedBy: settled || rank !== computed.get(teamId) ? 'organizer' : decidedBy,
        ...recordOf(results),
      };
    })
    .sort((a, b) => a.rank - b.rank);
}

/** A pool is over when none of its games is still to count and every team has had one. */
export function isPoolComplete(teamIds, games) {
  const scheduled = new Set(games.flatMap((game) => [game.teamAId, game.teamBId]));
  return (
    games.every((game) => game.outcome != null || game.cancelled) &&
    teamIds.every((teamId) => scheduled.has(teamId))
  );
}
