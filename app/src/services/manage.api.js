import { getJson, http } from './http';
import { getEveryPage } from './tournament.api';

const send = async (method, url, data) => (await http.request({ method, url, data })).data;

/** `kind` is the record's path under /admin, such as `divisions`. With no id, it is created. */
export const saveRecord = (kind, id, values) =>
  id ? send('patch', `/admin/${kind}/${id}`, values) : send('post', `/admin/${kind}`, values);

export const removeRecord = (kind, id) => send('delete', `/admin/${kind}/${id}`);

export const manageApi = {
  myOrganizations: () => getEveryPage('/me/organizations', 'organizations'),
  organizers: async (id) => (await getJson(`/admin/tournaments/${id}/organizers`)).organizers,
  addOrganizer: (tournamentId, email) =>
    send('post', `/admin/tournaments/${tournamentId}/organizers`, { email }),
  removeOrganizer: (tournamentId, userId) =>
    send('delete', `/admin/tournaments/${tournamentId}/organizers/${userId}`),

  knownTeams: () => getEveryPage('/admin/teams', 'teams'),
  teamProfile: (teamId) => getJson(`/teams/${teamId}`),
  addToRoster: (input) => send('post', '/admin/rosters', input),
  rosterSuggestions: (tournamentId, teamId) =>
    getJson('/admin/rosters/suggestions', { tournamentId, teamId }),
  playerWithEmail: async (email) => (await getJson('/admin/players', { email })).player,

  /** Null for a player whose name and email belong to someone else. */
  async editablePlayer(playerId) {
    try {
      return await getJson(`/admin/players/${playerId}`);
    } catch (error) {
      if (error.code === 'forbidden') return null;
      throw error;
    }
  },

  async gameWithScorekeepers(gameId) {
    const [game, { scorekeepers }] = await Promise.all([
      getJson(`/games/${gameId}`),
      getJson(`/admin/games/${gameId}/scorekeepers`),
    ]);
    return { ...game, scorekeepers };
  },

  scheduleRoundRobin: (poolId, timetable) => send('post', `/admin/pools/${poolId}/round-robin`, timetable),
  addLateTeam: (poolId, input) => send('post', `/admin/pools/${poolId}/late-team`, input),
  withdraw: (entryId, input) => send('post', `/admin/entries/${entryId}/withdrawal`, input),
  reinstate: (entryId) => send('delete', `/admin/entries/${entryId}/withdrawal`),
  delay: (tournamentId, input) => send('post', `/admin/tournaments/${tournamentId}/delay`, input),
  publishRanks: (poolId, input) => send('put', `/admin/pools/${poolId}/ranks`, input),
  publishPlaces: (divisionId, input) => send('put', `/admin/divisions/${divisionId}/placings`, input),
  seedBracket: (tournamentId, input) => send('post', `/tournaments/${tournamentId}/bracket/seed`, input),
  resolveSlot: (slotId, action) => send('post', `/admin/bracket-slots/${slotId}/resolve`, { action }),

  correct: (gameId, input) => send('post', `/games/${gameId}/corrections`, input),
  refusedEvents: async (gameId) => (await getJson(`/admin/games/${gameId}/refused-events`)).events,
  adoptRefused: (gameId, input) => send('post', `/admin/games/${gameId}/refused-events/adopt`, input),
  dismissRefused: (gameId, eventIds) =>
    send('post', `/admin/games/${gameId}/refused-events/dismiss`, { eventIds }),
};
