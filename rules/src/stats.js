import { GAME_FIGURES, POINT_STATS, SCORING_STATS, sumKnown } from './figures.js';

const filled = (figures, value) => Object.fromEntries(figures.map((figure) => [figure, value]));
const UNKNOWN = filled(GAME_FIGURES, null);
const NO_CREDITS = { ...UNKNOWN, ...filled(SCORING_STATS, 0) };
const NO_POINTS = filled(POINT_STATS, 0);

const newLine = (teamId, playerId, figures, imported = 0) => ({
  teamId,
  playerId,
  ...figures,
  played: imported,
  imported,
  assistsTo: {},
});

function newSheet(teamId) {
  const players = new Map();
  function lineOf(playerId) {
    if (!players.has(playerId)) players.set(playerId, newLine(teamId, playerId, NO_CREDITS));
    return players.get(playerId);
  }
  return { team: newLine(teamId, null, NO_CREDITS), players, lineOf };
}

const CREDITS = {
  line({ playerIds }, { team, lineOf }) {
    team.played = 1;
    for (const playerId of playerIds) lineOf(playerId).played = 1;
  },
  sub({ playerIds }, { lineOf }) {
    lineOf(playerIds[1]).played = 1;
  },
  block({ playerIds }, { team, lineOf }) {
    team.blocks += 1;
    if (playerIds?.[0]) lineOf(playerIds[0]).blocks += 1;
  },
  goal({ scorerId, assistId }, { team, lineOf }) {
    team.goals += 1;
    if (scorerId) lineOf(scorerId).goals += 1;
    if (!assistId) return;
    const thrower = lineOf(assistId);
    team.assists += 1;
    thrower.assists += 1;
    if (scorerId) thrower.assistsTo[scorerId] = (thrower.assistsTo[scorerId] ?? 0) + 1;
  },
};

function addPoint(line, { offenceId, teamId: scoredId }) {
  const onOffence = offenceId === line.teamId;
  line[onOffence ? 'offencePoints' : 'defencePoints'] += 1;
  if (scoredId === line.teamId) line[onOffence ? 'holds' : 'breaks'] += 1;
}

// With fewer lines than this, a player's count would say more about the scorekeeper than about her.
const LEAST_SHARE_WITH_LINES = 0.8;

/** A team's points need only the first pull. Its players' also need the lines. */
function addPoints({ team, players, lineOf }, points) {
  Object.assign(team, NO_POINTS);
  for (const point of points) addPoint(team, point);

  const withLines = points.filter((point) => point.players[team.teamId]);
  if (withLines.length / points.length < LEAST_SHARE_WITH_LINES) return;
  for (const line of players.values()) Object.assign(line, NO_POINTS);
  for (const point of withLines) {
    for (const playerId of point.players[team.teamId]) addPoint(lineOf(playerId), point);
  }
}

function sheetsOfPlay({ teamIds, standing, points, outcome }) {
  const sheets = new Map(teamIds.map((teamId) => [teamId, newSheet(teamId)]));
  for (const event of standing) {
    if (sheets.has(event.teamId)) CREDITS[event.type]?.(event, sheets.get(event.teamId));
  }
  if (points.length === 0 && [...sheets.values()].every(({ players }) => players.size === 0)) return [];

  // They wait for the result, since they would have every goal rewrite the lines of both teams.
  const countsPoints = outcome !== null && points.length > 0 && points.every(({ offenceId }) => offenceId);
  return [...sheets.values()].map((sheet) => {
    const { team, players } = sheet;
    if (countsPoints) addPoints(sheet, points);
    // A scorekeeper who names nobody is keeping the score alone.
    if (players.size === 0) Object.assign(team, { assists: null, blocks: team.blocks || null });
    return { team, players: [...players.values()] };
  });
}

const sheetsOfBoxScore = ({ teamIds, boxScore }) =>
  teamIds.flatMap((teamId) => {
    const players = boxScore.lines
      .filter((line) => line.teamId === teamId)
      .map((line) => newLine(teamId, line.playerId, { ...UNKNOWN, ...sumKnown([line], SCORING_STATS) }, 1));
    return players.length > 0
      ? { team: newLine(teamId, null, sumKnown(players, GAME_FIGURES), 1), players }
      : [];
  });

/**
 * A replayed game's figures, as `{team, players}` for each side that has any. They come from its events, or
 * from its box score when no point was recorded.
 *
 * Each line is `{teamId, playerId, played, imported, assistsTo}` and the `GAME_FIGURES`, null where unknown.
 * `played` is 1 for anyone on a line or brought on, and for a team whose lines were kept. `assistsTo` counts
 * assists by scorer. A team's goals are its score, whoever caught them.
 */
export function gameSheets(state) {
  if (state.cancelled || state.outcome === 'forfeit') return [];
  const sheets = state.boxScore && state.points.length === 0 ? sheetsOfBoxScore(state) : sheetsOfPlay(state);
  if (state.outcome === 'played') {
    for (const { team } of sheets)
      team.goals = team.teamId === state.teamIds[0] ? state.scoreA : state.scoreB;
  }
  return sheets;
}

export const playerLines = (state) => gameSheets(state).flatMap(({ players }) => players);
