export const MAX_BATCH = 500;
export const MAX_EVENTS_PER_GAME = 10_000;
export const MAX_DEVICES = 50;
export const MAX_REVIEWS = 100;
/** The `deviceId` of what an organizer enters. */
export const ORGANIZER = 'organizer';

export const isCorrection = (event) => Boolean(event.reason || event.correction);

/** An `undo` voids an event, and a `redo` voids an undo. */
export const isVoiding = (event) => event.type === 'undo' || event.type === 'redo';

/** Says who someone is, and nothing about play. */
export const isAboutPlayer = (event) => event.type === 'player' || event.type === 'link';

export const playersNamedBy = ({ playerIds, scorerId, assistId }) =>
  [...(playerIds ?? []), scorerId, assistId].filter(Boolean);

/** Gives an event every field of the data model, whichever of them its type uses. */
export const completeEvent = (event) => ({
  teamId: null,
  scorerId: null,
  assistId: null,
  ratio: null,
  targetEventId: null,
  ...event,
  playerIds: event.playerIds ?? [],
});
