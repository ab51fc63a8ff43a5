import { lineAfterSub } from './lines.js';
import { ratioOfPoint } from './ratio.js';

export const opponentOf = (game, teamId) => (teamId === game.teamAId ? game.teamBId : game.teamAId);

function scorePoint(play, goal, game) {
  if (goal.teamId === game.teamAId) play.scoreA += 1;
  else play.scoreB += 1;

  const number = play.points.length + 1;
  const last = play.pointEvents.at(-1);
  const caughtOwnBlock = last?.type === 'block' && last.playerIds?.[0] === goal.scorerId;
  play.points.push({
    number,
    eventId: goal.id,
    teamId: goal.teamId,
    scorerId: goal.scorerId ?? null,
    assistId: goal.assistId ?? null,
    callahan: Boolean(goal.scorerId) && !goal.assistId && caughtOwnBlock,
    scoreA: play.scoreA,
    scoreB: play.scoreB,
    ratio: ratioOfPoint(play.firstRatio, number),
    events: play.pointEvents,
  });
  play.pointEvents = [];
  Object.assign(play.previousLines, play.lines);
  play.lines = {};
  play.possession = opponentOf(game, goal.teamId);
}

const EFFECTS = {
  pullStart(play, event, game) {
    play.possession = opponentOf(game, event.teamId);
    if (play.firstPullTeamId) return;
    play.firstPullTeamId = event.teamId;
    play.firstRatio = game.divisionType === 'mixed' ? (event.ratio ?? null) : null;
    // A game that started offline keeps the caps that its scorekeeper saw.
    play.pointCap = event.pointCap ?? play.pointCap;
    play.halfAt = event.halfAt ?? play.halfAt;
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
  timeout() {},
  half(play) {
    if (play.halfAfterPoint !== null) return;
    play.halfAfterPoint = play.points.length;
    play.possession = play.firstPullTeamId ?? play.possession;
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
    pointCap: game.pointCap,
    halfAt: game.halfAt,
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
  return play;
}
