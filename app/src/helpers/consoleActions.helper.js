import { teamOf } from './sides.helper';
import { touch } from './touch.helper';

/** What the console's keys do. Each reads the scoresheet as it is at the tap, not as it was last drawn. */
export function consoleActions(sheet, dispatch) {
  const stateNow = () => sheet.snapshot().state;
  const begin = (task) => dispatch({ type: 'begin', task });
  const cancel = () => dispatch({ type: 'finish' });

  function record(...drafts) {
    sheet.record(drafts);
    cancel();
    if (drafts.at(-1).type === 'goal') touch.success();
    else touch.firm();
  }

  const blockBy = (teamId, playerId) => ({ type: 'block', teamId, playerIds: playerId ? [playerId] : [] });
  const goal = (teamId, scorerId = null, assistId = null) =>
    record({ type: 'goal', teamId, scorerId, assistId });

  function chooseScorer(teamId, scorerId) {
    const { game, state } = sheet.snapshot();
    if (teamOf(game, teamId).roster.length === 0) return goal(teamId);
    const last = state.pointEvents.at(-1);
    const offOwnBlock = last?.type === 'block' && last.playerIds[0] === scorerId;
    return begin({ kind: state.lines[teamId] ? 'assist' : 'thrower', teamId, scorerId, offOwnBlock });
  }

  return {
    record,
    begin,
    cancel,
    goal,
    chooseScorer,
    block: (teamId, playerId) => record(blockBy(teamId, playerId)),
    callahan: (teamId, scorerId) => record(blockBy(teamId, scorerId), { type: 'goal', teamId, scorerId }),
    turnover: () => record({ type: 'turnover', teamId: stateNow().possession }),
    undo: () => record({ type: 'undo', targetEventId: stateNow().undoable.id }),
    /** A line picked again corrects the first, whose players must not count as having played. */
    setLine(teamId, playerIds) {
      const { pointEvents } = stateNow();
      const mistaken = pointEvents.filter((event) => event.type === 'line' && event.teamId === teamId);
      const undos = mistaken.map(({ id }) => ({ type: 'undo', targetEventId: id }));
      record(...undos, { type: 'line', teamId, playerIds });
    },
    wave: (prompts) => dispatch({ type: 'wave', prompts }),
    show: (panel) => dispatch({ type: 'show', panel }),
    confirmWin: sheet.confirmWin,
    reload: sheet.reload,
  };
}
