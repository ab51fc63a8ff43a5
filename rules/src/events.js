export const MAX_BATCH = 500;
export const MAX_EVENTS_PER_GAME = 10_000;

export const isCorrection = (event) => Boolean(event.reason);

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
