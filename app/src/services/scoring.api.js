import { getJson, http } from './http';

/** The calls that scoring and following make. The offline queue takes them as its transport. */
export const scoringApi = {
  getGame: (gameId) => getJson(`/games/${gameId}`),
  getEvents: (gameId, afterSeq) => getJson(`/games/${gameId}/events`, { afterSeq }),
  getAssignedGames: (offset) => getJson('/me/games', { offset }),
  postEvents: async (gameId, events) => (await http.post(`/games/${gameId}/events`, { events })).data,
};
