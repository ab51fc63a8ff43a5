import { at, source } from './history.api';
import { http } from './http';

const send = async (method, url, data) => (await http.request({ method, url, data })).data;

const organizationPath = (id) => at`/admin/organizations/${id}`;

export const curated = {
  admins: (id) => source(`${organizationPath(id)}/admins`, 'admins'),
  affiliations: (id) => source(`${organizationPath(id)}/affiliations`, 'affiliations'),
  teams: (id, filters) => source(`${organizationPath(id)}/teams`, 'teams', filters),
  players: (id, filters) => source(`${organizationPath(id)}/players`, 'players', filters),
  duplicates: (id, kind) => source(`${organizationPath(id)}/duplicates`, 'pairs', { kind }),
  player: (id) => source(at`/admin/players/${id}`),
  merges: (filters) => source('/admin/merges', 'merges', filters),
  batches: (id) => source(`${organizationPath(id)}/merge-batches`),
  splits: (playerId) => source(at`/admin/players/${playerId}/splits`),
  inbox: (box) => source('/me/inbox', 'requests', { box }),
  careerEntries: source('/me/entries', 'entries'),
  audit: ({ organizationId, tournamentId }) =>
    source(
      tournamentId
        ? at`/admin/tournaments/${tournamentId}/audit`
        : `${organizationPath(organizationId)}/audit`,
      'changes',
    ),
};

export const archivePath = (id) => `${organizationPath(id)}/export`;

export const createOrganization = (values) => send('post', '/admin/organizations', values);
export const changeOrganization = (id, values) => send('patch', organizationPath(id), values);
export const deleteOrganization = (id) => send('delete', organizationPath(id));

export const inviteAdmin = (id, values) => send('post', `${organizationPath(id)}/admins`, values);
export const removeAdmin = (id, userId) => send('delete', organizationPath(id) + at`/admins/${userId}`);

/** Gives this side's consent, whether that asks, invites or accepts. */
export const agreeToAffiliation = (pair) => send('post', '/admin/affiliations', pair);
export const endAffiliation = ({ federationId, memberId }) =>
  send('delete', at`/admin/affiliations/${federationId}/${memberId}`);

export const renameSeries = (id, values) => send('patch', at`/admin/series/${id}`, values);
export const addPastTournament = (id, values) =>
  send('post', `${organizationPath(id)}/past-tournaments`, values);

export const createTeam = (values) => send('post', '/admin/teams', values);
export const changeTeam = (id, values) => send('patch', at`/admin/teams/${id}`, values);
export const deleteTeam = (id) => send('delete', at`/admin/teams/${id}`);
export const changePlayer = (id, values) => send('patch', at`/admin/players/${id}`, values);
export const setDisowned = ({ rosterEntryId, disowned }) =>
  send('put', at`/me/entries/${rosterEntryId}`, { disowned });

export const dismissDuplicate = (id, pair) =>
  send('post', `${organizationPath(id)}/duplicates/dismiss`, pair);
export const previewMerge = (pair) => send('post', '/admin/merges/preview', pair);
export const merge = (pair) => send('post', '/admin/merges', pair);
export const unmerge = (id) => send('delete', at`/admin/merges/${id}`);
export const requestMerge = (pair) => send('post', '/admin/merge-requests', pair);

// A batch takes as long as its merges do.
const sendPatiently = async (method, url, data) =>
  (await http.request({ method, url, data, timeout: 0 })).data;
export const mergeSurePairs = (id, values) =>
  sendPatiently('post', `${organizationPath(id)}/merge-batches`, values);
export const undoBatch = (id) => sendPatiently('delete', at`/admin/merge-batches/${id}`);

export const previewSplit = (split) => send('post', '/admin/splits/preview', split);
export const splitPlayer = (split) => send('post', '/admin/splits', split);
export const undoSplit = (id) => send('delete', at`/admin/splits/${id}`);

export const claimProfile = (values) => send('post', '/me/claims', values);
export const offerHandover = (values) => send('post', '/admin/handovers', values);
export const answerRequest = (answer) => send('post', '/me/inbox/answers', answer);
