import { amendmentOf, eventsOfPoint, halfMend, removalOf, startOfPoint } from '@ultimate-tracker/rules/mends';
import assert from 'node:assert/strict';
import {
  askBlock,
  askCredit,
  askGoal,
  askSubstitution,
  changeLine,
  NO_ASSIST,
} from '../../../src/helpers/questions.helper.js';

const PLAY_TYPES = new Set(['block', 'turnover', 'sub', 'timeout']);
const MAX_MENDS = 2000;

/** Goes through a question of the editor with these answers, and "Not sure" for any more. */
function answered(question, ...answers) {
  let next = question;
  while (!Array.isArray(next)) {
    const answer = answers.shift() ?? null;
    if (typeof answer === 'string')
      assert.ok(next.among?.includes(answer) ?? true, 'the editor offers the player');
    next = next.answer(answer);
  }
  return next;
}

/**
 * Finds what a scoresheet has wrong, one mend of the editor at a time, as `{point, why, drafts}`.
 * `idOf(side, player)` gives the player's id on this sheet, adding her to `gameNow()` if need be.
 */
export function differences(
  { game, state },
  { truth, teamIds, ledger, isSame },
  { idOf, gameNow = () => game },
) {
  const throwerOf = ({ team, assist }) => (assist ? idOf(team, assist) : NO_ASSIST);
  const areSame = (ids, players) =>
    ids.length === players.length && players.every((player) => ids.some((id) => isSame(id, player)));
  const pointAt = (index) => ledger.pointOf(state.points[index]?.goal);

  function extraGoal() {
    const extra = state.points.find((_, index) => pointAt(index) <= pointAt(index - 1));
    return (
      extra && { point: ledger.pointOf(extra.goal), why: 'a goal too many', drafts: [removalOf(extra.goal)] }
    );
  }

  function missedGoal(point) {
    if (state.points.some((_, index) => pointAt(index) === point)) return null;
    const { goal } = truth.points[point];
    const number = state.points.filter((_, index) => pointAt(index) < point).length + 1;
    const question = askGoal(teamIds[goal.team], {}, { beforeEventId: startOfPoint(state, number) });
    const drafts = answered(question, idOf(goal.team, goal.scorer), throwerOf(goal));
    return { point, why: 'a missed goal', drafts, meaning: { what: `goal ${point}`, point } };
  }

  function wrongCredit({ goal: event }) {
    const point = ledger.pointOf(event);
    const { goal } = truth.points[point];
    const mend = (role, answer) => ({
      point,
      why: `the ${role}`,
      drafts: answered(askCredit(event, role), answer),
    });
    if (!isSame(event.scorerId, goal.scorer)) return mend('scorer', idOf(goal.team, goal.scorer));
    const isRight = goal.assist
      ? isSame(event.assistId, goal.assist)
      : !event.assistId && !event.assistUnknown;
    return !isRight && mend('thrower', throwerOf(goal));
  }

  function wrongStart() {
    const pull = state.standing.find((event) => event.type === 'pullStart');
    const teamId = teamIds[truth.firstPull];
    return (
      pull.teamId !== teamId && { point: 0, why: 'the first pull', drafts: [amendmentOf(pull, { teamId })] }
    );
  }

  function wrongHalf() {
    const point = truth.points.findIndex(({ opensHalf }) => opensHalf);
    const halves = state.standing.filter((event) => event.type === 'half');
    const [first] = eventsOfPoint(state, point + 1).filter((event) => event.type !== 'line');
    return (
      point > 0 &&
      (halves.length !== 1 || halves[0] !== first) && {
        point,
        why: 'half time',
        drafts: halfMend(state, point + 1),
      }
    );
  }

  function wrongLine(point, side) {
    const teamId = teamIds[side];
    const events = eventsOfPoint(state, point + 1);
    const own = events.filter((event) => event.teamId === teamId && ['line', 'sub'].includes(event.type));
    const wanted = truth.points[point].lines[side];
    const mend = (drafts) => ({ point, why: `${side}’s line`, drafts });
    const [line, ...later] = own;
    const stray = line?.type === 'sub' ? line : later.find((event) => event.type === 'line');
    if (stray) return mend([removalOf(stray)]);
    if (line && areSame(line.playerIds, wanted)) return null;
    if (later.length > 0) return mend([removalOf(later.at(-1))]);
    return mend(
      answered(
        changeLine(
          events,
          teamId,
          wanted.map((player) => idOf(side, player)),
        ),
      ),
    );
  }

  function wrongPlay(point) {
    const events = eventsOfPoint(state, point + 1);
    const recorded = events.filter((event) => PLAY_TYPES.has(event.type));
    // A timeout that nobody recorded changes no result, and the editor cannot put one in.
    const isTimeout = ({ type }) => type === 'timeout';
    const [have, want] = [recorded, truth.points[point].plays].map((plays) =>
      plays.filter((play) => !isTimeout(play)),
    );
    const isAlike = (event, play) => event?.type === play?.type && event.teamId === teamIds[play.team];
    const isRight = (event, play) =>
      isAlike(event, play) && play.players.every((player, index) => isSame(event.playerIds?.[index], player));
    const index = [...want, null].findIndex((play, place) =>
      play ? !isRight(have[place], play) : have[place],
    );
    if (index < 0) return null;

    const [event, play] = [have[index], want[index]];
    const mend = (drafts) => ({ point, why: `play ${index + 1}`, drafts });
    const ids = play?.players.map((player) => idOf(play.team, player));
    if (play?.type === 'block' && isAlike(event, play))
      return mend(answered(askCredit(event, 'blocker'), ...ids));
    if (have.length >= want.length) return mend([removalOf(event)]);
    const teamId = teamIds[play.team];
    const line = events.find((one) => one.type === 'line' && one.teamId === teamId);
    const place = { beforeEventId: (event ?? events.at(-1)).id };
    if (play.type === 'turnover') return mend([{ type: 'turnover', teamId, ...place }]);
    if (play.type === 'block') return mend(answered(askBlock(teamId, {}, place), ...ids));
    // A substitution comes after its line, wherever that was recorded.
    const next = events[events.indexOf(line) + 1];
    if (event && events.indexOf(event) < events.indexOf(next)) return mend([removalOf(event)]);
    const leavingId = line.playerIds.find((id) => isSame(id, play.players[0]));
    return mend(answered(askSubstitution(gameNow(), teamId, line.playerIds, place), leavingId, ids[1]));
  }

  function firstOf(items, find) {
    for (const item of items) {
      const found = find(item);
      if (found) return found;
    }
    return null;
  }
  const everyPoint = [...truth.points.keys()];
  const leftOver = state.pointEvents.find((event) => PLAY_TYPES.has(event.type) || event.type === 'line');

  return {
    /** What someone notices while the game goes on, of the points that they `watched`. */
    soFar: (watched) => extraGoal() || firstOf(watched, missedGoal) || firstOf(state.points, wrongCredit),
    atTheEnd: () =>
      extraGoal() ||
      firstOf(everyPoint, missedGoal) ||
      wrongStart() ||
      wrongHalf() ||
      firstOf(everyPoint, (point) => wrongLine(point, 'A') || wrongLine(point, 'B') || wrongPlay(point)) ||
      firstOf(state.points, wrongCredit) ||
      (leftOver && { point: everyPoint.length, why: 'play after the end', drafts: [removalOf(leftOver)] }),
  };
}

/** Makes each mend that `find(differences)` gives at a `desk`, which is `{name, view, idOf, mend}`. */
export async function mendAll(desk, scene, find) {
  const { ledger } = scene;
  for (let count = 0; count < MAX_MENDS; count++) {
    const found = find(differences(await desk.view(), scene, desk));
    if (!found) return;
    ledger.say(`${desk.name} mends ${found.why} in point ${found.point + 1}`);
    assert.ok(
      ledger.disturbed.has(found.point),
      `point ${found.point + 1} was recorded right, yet needs a mend`,
    );
    ledger.mends += 1;
    const recorded = await desk.mend(found.drafts);
    if (found.meaning) ledger.note(recorded, found.meaning);
  }
  assert.fail('the mends never end');
}
