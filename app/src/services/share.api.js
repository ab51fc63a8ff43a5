import { getJson } from './http';

export const fetchCareer = (playerId) => getJson(`/players/${playerId}`);

/** `list` is 'tournaments' or 'games'; both come latest first. */
export const fetchAppearances = (playerId, list, filters) => getJson(`/players/${playerId}/${list}`, filters);
