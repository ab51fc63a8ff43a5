import { sql } from 'kysely';
import { isOrganizationAdmin, mustFind } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict, forbidden, notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { preparedRow } from '../storage/queries.js';
import { adminsOf } from './admins.js';
import { ORGANIZATION_COLUMNS, organizationView } from './organizations.js';

export const isActive = sql`"federationAgreed" = 1 and "memberAgreed" = 1`;

/** The federation that an organization belongs to, of which there is one at most. */
export const findFederation = preparedRow((db, $) =>
  db
    .selectFrom('affiliations')
    .innerJoin('organizations', 'organizations.id', 'federationId')
    .select(ORGANIZATION_COLUMNS)
    .where('memberId', '=', $.id)
    .where(isActive),
);

function statusOf({ federationAgreed, memberAgreed }) {
  if (!federationAgreed) return 'awaiting_federation';
  return memberAgreed ? 'active' : 'awaiting_member';
}

export async function affiliationView(db, affiliation) {
  const side = async (id) => organizationView(await mustFind(db, 'organizations', id));
  return {
    federation: await side(affiliation.federationId),
    member: await side(affiliation.memberId),
    status: statusOf(affiliation),
  };
}

/** Both ways, with those that wait for an answer first. */
export async function affiliationsOf(db, id, page) {
  const query = db
    .selectFrom('affiliations')
    .innerJoin('organizations', 'organizations.id', 'memberId')
    .selectAll('affiliations')
    .where((row) => row.or({ federationId: id, memberId: id }))
    .orderBy(sql`"federationAgreed" + "memberAgreed"`)
    .orderBy('sortName')
    .orderBy('memberId')
    .orderBy('federationId');
  const { rows, nextOffset } = await fetchPage('rows', query, page);
  return { affiliations: await Promise.all(rows.map((row) => affiliationView(db, row))), nextOffset };
}

/** The sides for which the actor speaks, as the flags that their consent sets. */
async function consentOf(tx, actor, { federationId, memberId }) {
  const consent = {};
  if (await isOrganizationAdmin(tx, actor, federationId)) consent.federationAgreed = 1;
  if (await isOrganizationAdmin(tx, actor, memberId)) consent.memberAgreed = 1;
  if (Object.keys(consent).length === 0) throw forbidden('Only an admin of one of the two can do this.');
  return consent;
}

async function refuseCircle(tx, { federationId, memberId }) {
  for (let id = federationId; id; id = (await findFederation(tx, { id }))?.id) {
    if (id === memberId)
      throw conflict('circular_affiliation', 'An organization cannot end up as its own member.');
  }
}

/** Each side's trail gets a line whose subject is the other side. */
async function recordOnBothSides(tx, actor, verb, { federationId, memberId }) {
  const action = `affiliation.${verb}`;
  await recordChange(tx, actor, { action, organizationId: federationId, subjectId: memberId });
  await recordChange(tx, actor, { action, organizationId: memberId, subjectId: federationId });
}

/** Asks, invites or accepts, according to the actor's side and what the other side has said. */
export async function agreeToAffiliation(tx, actor, pair) {
  const federation = await mustFind(tx, 'organizations', pair.federationId);
  await mustFind(tx, 'organizations', pair.memberId);
  const consent = await consentOf(tx, actor, pair);
  await refuseCircle(tx, pair);
  if (federation.kind !== 'federation') throw conflict('not_a_federation', 'Only a federation has members.');
  const current = await findFederation(tx, { id: pair.memberId });
  if (current && current.id !== federation.id) {
    throw conflict('already_affiliated', `It belongs to ${current.name}, which it must leave first.`);
  }

  const affiliation = await tx
    .insertInto('affiliations')
    .values({ ...pair, ...consent })
    .onConflict((clash) => clash.columns(['federationId', 'memberId']).doUpdateSet(consent))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!current)
    await recordOnBothSides(tx, actor, statusOf(affiliation) === 'active' ? 'accept' : 'request', pair);
  return affiliationView(tx, affiliation);
}

export async function endAffiliation(tx, actor, pair) {
  await consentOf(tx, actor, pair);
  const ended = await tx
    .deleteFrom('affiliations')
    .where((row) => row.and(pair))
    .returningAll()
    .executeTakeFirst();
  if (!ended) throw notFound('affiliation');
  if (statusOf(ended) === 'active' && (await adminsOf(tx, pair.memberId)).every(({ invited }) => invited)) {
    throw conflict('last_admin', 'This member has no admin of its own. One must sign in first.');
  }
  await recordOnBothSides(tx, actor, 'delete', pair);
}
