import { replay } from '@ultimate-tracker/rules/replay';
import { redoable, undoable } from '@ultimate-tracker/rules/takeBack';
import { withAddedPlayers } from '../../helpers/sides.helper.js';

const isSameLog = (a, b) => a.length === b.length && a.every((event, index) => event === b[index]);

/** Gives the same answer for as long as the events are the same, so that news of syncing redraws no score. */
export function createReplayer(deviceId) {
  let last = null;
  return (log, game) => {
    if (!game) return { log, game, state: null };
    if (last?.game === game && isSameLog(last.play.log, log)) return last.play;
    const state = replay(log, game);
    const takeBack = { undoable: undoable(state), redoable: redoable(log, state, deviceId) };
    last = { game, play: { log, state, game: withAddedPlayers(game, state), ...takeBack } };
    return last.play;
  };
}
