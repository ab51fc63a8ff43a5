import { followsOwnBlock } from '@ultimate-tracker/rules/play';
import { voidingsOf } from '@ultimate-tracker/rules/takeBack';
import {
  askBlock,
  askCallahan,
  askGoal,
  askThrower,
  assistOf,
  blockBy,
  changeLine,
} from './questions.helper.js';
import { teamOf } from './sides.helper.js';

/** What the console's keys do. Each reads the scoresheet as it is at the tap, not as it was last drawn. */
export function consoleActions(sheet, dispatch, { touch, newId }) {
  const stateNow = () => sheet.snapshot().state;
  const begin = (task) => dispatch({ type: 'begin', task });
  const cancel = () => dispatch({ type: 'finish' });

  function mend(drafts) {
    if (drafts.length === 0) return;
    sheet.record(drafts);
    if (drafts.at(-1).type === 'goal') touch.success();
    else touch.firm();
  }

  function recordAnyway(drafts) {
    mend(drafts);
    cancel();
  }

  function record(...drafts) {
    const other = sheet.justRecordedElsewhere(drafts.at(-1));
    return other ? begin({ kind: 'twice', drafts, other }) : recordAnyway(drafts);
  }

  /** Takes what a question's answer gave: drafts to record, or the next question. */
  const follow = (next) =>
    Array.isArray(next) ? record(...next) : begin({ kind: 'question', teamId: next.teamId, question: next });

  function takeBack(events) {
    mend(voidingsOf(events));
    dispatch({ type: 'finish', unless: 'points' });
  }

  const onField = (teamId) => ({ likely: stateNow().lines[teamId] });
  const hasRoster = (teamId) => teamOf(sheet.snapshot().game, teamId).roster.length > 0;
  const goal = (teamId, scorerId, thrower) =>
    record({ type: 'goal', teamId, scorerId, ...assistOf(thrower) });
  const block = (teamId, playerId) => record(blockBy(teamId, playerId));

  function chooseScorer(teamId, scorerId) {
    const { lines, pointEvents } = stateNow();
    if (!lines[teamId]) return follow(askThrower(teamId, scorerId));
    return begin({ kind: 'assist', teamId, scorerId, offOwnBlock: followsOwnBlock(pointEvents, scorerId) });
  }

  return {
    record,
    recordAnyway,
    mend,
    follow,
    begin,
    cancel,
    goal,
    block,
    chooseScorer,
    askGoal: (teamId) =>
      hasRoster(teamId) ? follow(askGoal(teamId, onField(teamId))) : goal(teamId, null, null),
    askBlock: (teamId) => (hasRoster(teamId) ? follow(askBlock(teamId)) : block(teamId, null)),
    askCallahan: (teamId) => follow(askCallahan(teamId, onField(teamId))),
    turnover: () => record({ type: 'turnover', teamId: stateNow().possession }),
    playTo: (pointCap) => record({ type: 'cap', pointCap }),
    undo: () => takeBack(sheet.snapshot().undoable),
    putBack: () => takeBack(sheet.snapshot().redoable),
    setLine: (teamId, playerIds) => follow(changeLine(stateNow().pointEvents, teamId, playerIds)),
    /** Gives the id that the player has on this scoresheet. */
    addPlayer(teamId, details) {
      const playerId = newId();
      mend([{ type: 'player', teamId, playerId, ...details }]);
      return playerId;
    },
    wave: (prompts) => dispatch({ type: 'wave', prompts }),
    show: (panel) => dispatch({ type: 'show', panel }),
    confirmWin: sheet.confirmWin,
    reload: sheet.reload,
  };
}
