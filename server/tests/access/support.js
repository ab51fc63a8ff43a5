import { SECRETS, stageTournament } from '../support/scene.js';

const SECRET = new RegExp(`quillfeather|zenobia|@private\\.example|${SECRETS.comment}`, 'i');

/** The first email, private comment or part of the hidden name in a text, with what surrounds it. */
export function findSecret(text) {
  const at = text.search(SECRET);
  return at < 0 ? null : text.slice(Math.max(0, at - 60), at + 60);
}

/** Someone with only an account, and an organizer whose own tournament lists the scene's team and players. */
export async function stageOutsiders(server, ids) {
  const rival = await server.signIn('rival@example.org');
  const league = await rival.post('/admin/organizations', {
    kind: 'league',
    name: 'Rival League',
    country: 'CO',
  });
  const cast = {
    teamId: ids.teams,
    starIds: [ids.hiddenId, ids.registeredId],
    opponent: 'Rivals',
    comment: 'Good game',
  };
  const own = await stageTournament(rival, { name: 'Rival Cup', organizationId: league.id }, cast);
  const rivalIds = {
    ...ids,
    ...own,
    organizations: league.id,
    teamId: ids.teams,
    tournamentId: own.tournaments,
  };
  return { stranger: await server.signIn('stranger@example.org'), rival, rivalIds };
}
