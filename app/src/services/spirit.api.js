import { getJson, http } from './http';

export const spiritApi = {
  sheetsOf: (gameId) => getJson(`/games/${gameId}/spirit`),
  submit: async (gameId, sheet) => (await http.post(`/games/${gameId}/spirit`, sheet)).data,
};
