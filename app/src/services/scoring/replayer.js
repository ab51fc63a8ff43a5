import { replay } from '@ultimate-tracker/rules/replay';

const isSameLog = (a, b) => a.length === b.length && a.every((event, index) => event === b[index]);

/** Gives the same `{log, state}` for as long as the events are the same, so that news of syncing redraws no score. */
export function createReplayer() {
  let last = null;
  return (log, game) => {
    if (!last || last.game !== game || !isSameLog(last.log, log))
      last = { log, game, state: game && replay(log, game) };
    return last;
  };
}
