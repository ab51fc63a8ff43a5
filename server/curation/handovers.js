import {
  canGiveTeam,
  isOrganizationAdmin,
  isOrganizer,
  mustFind,
  mustFindSurvivor,
  visibleTournament,
} from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict, forbidden } from '../http/errors.js';
import { updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { giveToOrganization } from '../tournaments/owners.js';
import { changeTeam } from '../tournaments/teams.js';
import { touchEntries } from '../tournaments/touches.js';
import { closeRequestsAbout, openRequest } from './inbox/openRequests.js';

const TEAM = {
  find: (db, actor, id) => mustFindSurvivor(db, 'teams', id),
  mayGive: canGiveTeam,
  async give(tx, actor, team, { id, kind }) {
    const holder = kind === 'club' ? { clubId: id, organizationId: null } : { organizationId: id };
    await changeTeam(tx, actor, team, { ...holder, ownerId: null });
  },
};

const TOURNAMENT = {
  find: visibleTournament,
  mayGive: async (db, actor, tournament) => !tournament.organizationId && isOrganizer(db, actor, tournament),
  async give(tx, actor, { id }, organization, giver) {
    const tournament = await updateRow(tx, 'tournaments', id, { organizationId: organization.id });
    await giveToOrganization(tx, giver, tournament);
    await touchEntries(tx, { tournamentId: id });
    touch(tx, 'access', id);
    const details = { organizationId: { from: null, to: organization.id } };
    await recordChange(tx, actor, { action: 'tournament.update', subjectId: id, tournament, details });
  },
};

const GIFTS = { team: TEAM, tournament: TOURNAMENT };

/** For a caller that has checked that the actor is an admin of the organization. */
export async function acceptHandover(tx, actor, { kind, subjectId, organizationId, userId }) {
  const { mayGive, give } = GIFTS[kind];
  const record = await mustFind(tx, `${kind}s`, subjectId);
  const isMergedAway = kind === 'team' && record.canonicalId !== record.id;
  if (isMergedAway || !(await mayGive(tx, { userId }, record))) {
    throw conflict('request_outdated', 'Whoever asked no longer looks after that record.');
  }
  await give(tx, actor, record, await mustFind(tx, 'organizations', organizationId), { userId });
  await closeRequestsAbout(tx, subjectId);
}

/** Offers a team or an independent tournament to an organization. Its own admin need not wait for an answer. */
export async function offerHandover(tx, actor, { kind, id, organizationId, note }) {
  const { find, mayGive } = GIFTS[kind];
  const record = await find(tx, actor, id);
  if (!(await mayGive(tx, actor, record))) {
    throw forbidden('Only a team’s owner, or an organizer of an independent tournament, can hand it over.');
  }
  await mustFind(tx, 'organizations', organizationId);
  const offer = { kind, subjectId: record.id, organizationId, note, userId: actor.userId };
  if (!(await isOrganizationAdmin(tx, actor, organizationId))) return openRequest(tx, actor, offer);
  await acceptHandover(tx, actor, offer);
  return { id: null, waiting: false };
}
