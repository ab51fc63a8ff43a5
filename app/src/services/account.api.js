import { getJson, http } from './http';
import { updateMe } from './session.api';

export const fetchMyTournaments = (offset) => getJson('/me/tournaments', { offset });
export const fetchMyOrganizations = (offset) => getJson('/me/organizations', { offset });
export const fetchOwnPlayer = (playerId) => getJson(`/admin/players/${playerId}`);
export const updateOwnPlayer = (playerId, changes) => http.patch(`/admin/players/${playerId}`, changes);
export const requestJoinCodes = (values) => http.post('/me/email/codes', values);
export const joinAddress = async (values) => (await http.post('/me/email', values)).data;
export const deleteMe = () => http.delete('/me');

/** Only a player may edit their claimed profile, so a new name or category goes to it as well. */
export async function saveDetails(user, details) {
  const changes = {
    ...(details.displayName !== user.displayName && { name: details.displayName }),
    ...(details.gender !== user.gender && { gender: details.gender }),
  };
  if (user.playerId && Object.keys(changes).length > 0) await updateOwnPlayer(user.playerId, changes);
  return updateMe(details);
}
