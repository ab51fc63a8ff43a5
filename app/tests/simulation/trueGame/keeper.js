import { limitsOf } from '@ultimate-tracker/rules/format';
import assert from 'node:assert/strict';
import { consoleActions } from '../../../src/helpers/consoleActions.helper.js';
import { consoleStep, linePrompt, reviewPrompt } from '../../../src/helpers/consoleStep.helper.js';
import { NO_ASSIST } from '../../../src/helpers/questions.helper.js';
import { consoleReducer, FRESH_CONSOLE } from '../../../src/reducers/console.reducer.js';
import { otherSide } from './truth.js';

const NO_HAPTICS = { success() {}, firm() {} };

/** A person with the console open on `phone`, who can do only what its current step offers. */
export function createKeeper(name, phone, scene) {
  const { random, teamIds, truth, ledger } = scene;
  let flow;
  let sheet;
  const view = () => sheet.snapshot();
  const step = () => consoleStep(view(), flow);
  const keeper = { name, phone, view, step, open, idOf, prepare, setLine, play, goal };

  function open() {
    sheet = phone.open(scene.game.id);
    flow = FRESH_CONSOLE;
    const dispatch = (action) => (flow = consoleReducer(flow, action));
    keeper.actions = consoleActions(sheet, dispatch, { touch: NO_HAPTICS, newId: random.uuid });
  }

  /** Someone who is not on this phone's roster is found by her shirt, or added. */
  function idOf(side, player) {
    if (!player) return player;
    const { roster } = view().game[`team${side}`];
    const { number, gender } = scene.shirts.get(player);
    const listed =
      roster.find((one) => one.playerId === player) ?? roster.find((one) => one.number === number);
    if (listed) return listed.playerId;
    const addedId = keeper.actions.addPlayer(teamIds[side], { number, gender });
    ledger.addedAs.set(addedId, player);
    return addedId;
  }

  function answer(choose) {
    while (step().kind === 'question') keeper.actions.follow(step().question.answer(choose(step().question)));
  }

  /** Gets past whatever the console asks, to where it takes play. False if it takes none. */
  function prepare() {
    const { actions } = keeper;
    const { state, game } = view();
    const moves = {
      review: () => actions.wave([reviewPrompt(state)]),
      half: () => actions.wave(['half']),
      // The game is not over, so this phone has counted too much.
      win: () => actions.playTo(Math.max(state.scoreA, state.scoreB) + 1),
      pregame() {
        const wrong = random.chance(0.1) && ledger.disturb(0, `${name} gets the first pull wrong`);
        if (wrong) ledger.disturb(truth.points.findIndex(({ opensHalf }) => opensHalf));
        const teamId = teamIds[wrong ? otherSide(truth.firstPull) : truth.firstPull];
        actions.record({ type: 'pullStart', teamId, ratio: truth.firstRatio, ...limitsOf(game) });
      },
    };
    const { kind } = step();
    if (kind === 'final' || (kind === 'review' && state.status === 'final')) return false;
    if (!moves[kind]) return true;
    moves[kind]();
    return prepare();
  }

  function toPlay() {
    if (step().kind === 'line')
      keeper.actions.wave(Object.values(teamIds).map((id) => linePrompt(view().state, id)));
    assert.equal(step().kind, 'play');
  }

  /** Answers the console's question of whether the other phone's event is this one, and notes what was recorded. */
  function settle(meaning, known) {
    if (step().kind === 'twice') {
      const same = ledger.meanings.get(step().other.id)?.what === meaning.what;
      if (same) keeper.actions.cancel();
      else keeper.actions.recordAnyway(step().drafts);
    }
    const recorded = view().log.find((event) => !known.includes(event) && event.type !== 'player');
    if (recorded) ledger.note(recorded, meaning);
  }

  function setLine(side, players) {
    const playerIds = players.map((player) => idOf(side, player));
    const shown = view().state.lines[teamIds[side]];
    if (String(shown) === String(playerIds)) return;
    keeper.actions.setLine(teamIds[side], playerIds);
    answer(() => null);
  }

  function play(what, { type, team, players }) {
    toPlay();
    const { log, state } = view();
    const playerIds = players.map((player) => idOf(team, player));
    const teamId = teamIds[team];
    // The keys for a block and a turnover go by who has the disc, so a wrong holder is put right first.
    const holder = type === 'block' ? teamIds[otherSide(team)] : teamId;
    const isRecorded = state.standing.some((event) => ledger.meanings.get(event.id)?.what === what);
    if (['block', 'turnover'].includes(type) && state.possession !== holder) {
      if (isRecorded) return;
      keeper.actions.recordAnyway([{ type: 'turnover', teamId: state.possession }]);
      return;
    }
    if (type === 'block') keeper.actions.block(teamId, playerIds[0]);
    else if (type === 'turnover') keeper.actions.turnover();
    else if (type === 'timeout') keeper.actions.record({ type, teamId });
    else if (state.lines[teamId]?.includes(playerIds[0])) keeper.actions.record({ type, teamId, playerIds });
    settle({ what }, log);
  }

  function goal(meaning, { team, scorer, assist }) {
    toPlay();
    const { log, state } = view();
    const teamId = teamIds[team];
    const [scorerId, thrower] = [idOf(team, scorer), assist === undefined ? NO_ASSIST : idOf(team, assist)];
    if (state.possession === teamId && [scorerId, thrower].every((id) => state.lines[teamId]?.includes(id))) {
      keeper.actions.chooseScorer(teamId, scorerId);
      assert.equal(step().kind, 'assist');
      keeper.actions.goal(teamId, scorerId, thrower);
    } else {
      keeper.actions.askGoal(teamId);
      answer(({ asks }) => (asks === 'scorer' ? scorerId : thrower));
    }
    settle(meaning, log);
  }

  open();
  return keeper;
}
