import { isAboutPlayer, isCorrection, isVoiding } from './events.js';

/** What the Undo and Put back keys write. A removal made in the editor is a `mend`, and is an action itself. */
const isKeyPress = (event) => isVoiding(event) && !event.mend;

const actionOf = (last, events) =>
  last ? events.filter((event) => event === last || (last.actionId && event.actionId === last.actionId)) : [];

/** The drafts that take the force out of these events. */
export const voidingsOf = (events) =>
  events.map(({ id, type }) => ({ type: type === 'undo' ? 'redo' : 'undo', targetEventId: id }));

/** The events of the latest action that still counts, which Undo takes back together. */
export function undoable({ inForce }) {
  const actions = inForce.filter(
    (event) => !isCorrection(event) && !isKeyPress(event) && !isAboutPlayer(event),
  );
  return actionOf(actions.at(-1), actions);
}

/** The events of this device's latest Undo, which can be put back until it records something new. */
export function redoable(log, { inForce }, deviceId) {
  const isOwn = (event) => event.deviceId === deviceId;
  const since = log.findLast((event) => isOwn(event) && !isKeyPress(event))?.seq ?? 0;
  const takesBackAction = ({ targetEventId }) =>
    log.some((event) => event.id === targetEventId && !isKeyPress(event));
  const undos = inForce.filter((event) => isOwn(event) && event.seq > since && takesBackAction(event));
  return actionOf(undos.at(-1), undos);
}
