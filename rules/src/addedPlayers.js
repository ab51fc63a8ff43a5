import { playersNamedBy } from './events.js';

/** The players whom a scorekeeper added to a team and whom no organizer has linked, shaped like roster entries. */
export function addedPlayers({ standing }, teamId) {
  const added = new Map();
  for (const event of standing.filter((one) => one.teamId === teamId)) {
    const { playerId, name = null, number = null, gender = null } = event;
    if (event.type === 'player') added.set(playerId, { playerId, name, number, gender, added: true });
    if (event.type === 'link') added.delete(event.listedId);
  }
  return [...added.values()];
}

/** The ids that a team's standing events name and its roster lacks. Their credit waits for an organizer. */
export function unrosteredIds({ standing }, { id, roster }) {
  const named = standing
    .filter((event) => event.teamId === id && event.type !== 'amend')
    .flatMap(playersNamedBy);
  return [...new Set(named)].filter((playerId) => !roster.some((player) => player.playerId === playerId));
}
