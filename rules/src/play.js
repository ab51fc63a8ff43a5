import { LIMITS, limitsOf } from './format.js';
import { lineAfterSub } from './lines.js';
import { ratioOfPoint } from './ratio.js';

export const opponentOf = (game, teamId) => (teamId === game.teamAId ? game.teamBId : game.teamAId);

/** Whether a goal by this player, with nobody's assist, would be a Callahan after these events of its point. */
export function followsOwnBlock(pointEvents, scorerId) {
  const last = pointEvents.at(-1);
  return Boolean(scorerId) && last?.type === 'block' && last.playerIds?.[0] === scorerId;
}

/** For each team with a line in these events of a point, all who played it. */
function playersOfPoint(events) {
  const players = {};
  for (const { type, teamId, playerIds } of events) {
    if (type !== 'line' && !(type === 'sub' && players[teamId])) continue;
    const joining = type === 'line' ? playerIds : [playerIds[1]];
    players[teamId] = players[teamId] ? [...new Set([...players[teamId], ...joining])] : joining;
  }
  return players;
}

function receivePull(play, teamId) {
  play.possession = teamId;
  play.offenceId = teamId;
}

function scorePoint(play, goal, game) {
  if (goal.teamId === game.teamAId) play.scoreA += 1;
  else play.scoreB += 1;

  const number = play.points.length + 1;
  play.points.push({
    number,
    eventId: goal.id,
    teamId: goal.teamId,
    scorerId: goal.scorerId ?? null,
    assistId: goal.assistId ?? null,
    callahan: !goal.assistId && !goal.assistUnknown && followsOwnBlock(play.pointEvents, goal.scorerId),
    offenceId: play.offenceId,
    players: playersOfPoint(play.pointEvents),
    scoreA: play.scoreA,
    scoreB: play.scoreB,
    ratio: ratioOfPoint(play.firstRatio, number),
    events: play.pointEvents,
    goal,
  });
  play.pointEvents = [];
  Object.assign(play.previousLines, play.lines);
  play.lines = {};
  receivePull(play, opponentOf(game, goal.teamId));
}

const EFFECTS = {
  pullStart(play, event, game) {
    receivePull(play, opponentOf(game, event.teamId));
    if (play.firstPullTeamId) return;
    play.firstPullTeamId = event.teamId;
    play.firstRatio = game.divisionType === 'mixed' ? (event.ratio ?? null) : null;
    // A game that started offline keeps the caps that its scorekeeper saw.
    for (const limit of LIMITS) play[limit] = event[limit] ?? play[limit];
  },
  line(play, event) {
    play.lines[event.teamId] = event.playerIds;
  },
  sub(play, event) {
    const line = play.lines[event.teamId];
    if (line) play.lines[event.teamId] = lineAfterSub(line, event.playerIds);
  },
  block(play, event) {
    play.possession = event.teamId;
  },
  turnover(play, event, game) {
    const loserId = event.teamId ?? play.possession;
    if (loserId) play.possession = opponentOf(game, loserId);
  },
  timeout(play, { teamId }) {
    if (teamId) play.timeouts[teamId] = (play.timeouts[teamId] ?? 0) + 1;
  },
  cap(play, event) {
    play.playTo = event.pointCap;
  },
  half(play) {
    if (play.halfAfterPoint !== null) return;
    play.halfAfterPoint = play.points.length;
    if (play.firstPullTeamId) receivePull(play, play.firstPullTeamId);
  },
  goal: scorePoint,
};

/** Runs the standing events in order and returns where play on the field has got to. */
export function playThrough(standing, game) {
  const play = {
    scoreA: 0,
    scoreB: 0,
    possession: null,
    firstPullTeamId: null,
    firstRatio: null,
    offenceId: null,
    ...limitsOf(game),
    playTo: null,
    timeouts: {},
    halfAfterPoint: null,
    lines: {},
    previousLines: {},
    points: [],
    pointEvents: [],
  };
  for (const event of standing) {
    const effect = EFFECTS[event.type];
    if (!effect) continue;
    effect(play, event, game);
    if (event.type !== 'goal') play.pointEvents.push(event);
  }
  play.playTo ??= play.pointCap;
  return play;
}
