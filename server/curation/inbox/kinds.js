import { sql } from 'kysely';
import { administeredBy, managesPlayer } from '../../access/managers.js';
import { canSee, mustFind } from '../../access/rights.js';
import { shownNameOf } from '../../accounts/people.js';
import { affiliationView, agreeToAffiliation, endAffiliation } from '../../organizations/affiliations.js';
import { madeFor } from '../../tournaments/owners.js';
import { grantClaim, profileOf } from '../claims.js';
import { acceptHandover } from '../handovers.js';
import { comparePair } from '../identities.js';
import { acceptRequest, dropRequest, requestView, selectMergesAskedOf } from '../mergeRequests.js';
import { ENTRY_REQUESTS } from './entryRequests.js';

const requestsOfKind = (db, kind) => db.selectFrom('requests').select('requests.id').where('kind', '=', kind);

/** What claims and offers share. `askedOf` narrows a query to those that a user can answer. */
const stored = (kind, { askedOf, describe, accept }) => ({
  boxes: {
    waiting: (db, userId) => askedOf(requestsOfKind(db, kind), db, userId),
    sent: (db, userId) => requestsOfKind(db, kind).where('userId', '=', userId),
  },
  async describe(db, actor, id) {
    const request = await mustFind(db, 'requests', id);
    const asker = await shownNameOf(db, request.userId);
    return { asker, note: request.note, ...(await describe(db, request)) };
  },
  accept: async (tx, actor, id) => accept(tx, actor, await mustFind(tx, 'requests', id)),
  decline: (tx, actor, id) => tx.deleteFrom('requests').where('id', '=', id).execute(),
});

const CLAIMS = stored('claim', {
  askedOf: (query, db, userId) =>
    query
      .innerJoin('players as named', 'named.id', 'requests.subjectId')
      .innerJoin('players', 'players.id', 'named.canonicalId')
      .where('players.userId', 'is', null)
      .where(managesPlayer(db, userId)),
  async describe(db, { subjectId, userId }) {
    const { canonicalId } = await mustFind(db, 'players', subjectId);
    const records = [await mustFind(db, 'players', canonicalId), await profileOf(db, userId)];
    const [subject, ownProfile = null] = (await comparePair(db, 'player', records.filter(Boolean))).sides;
    return { subject, ownProfile };
  },
  accept: grantClaim,
});

async function countMadeFor(db, request) {
  const { teams, players } = madeFor(db, request, request.subjectId);
  return { teams: (await teams.execute()).length, players: (await players.execute()).length };
}

const offersOf = (kind) =>
  stored(kind, {
    askedOf: (query, db, userId) =>
      query
        .innerJoin(`${kind}s as offered`, 'offered.id', 'requests.subjectId')
        .where('requests.organizationId', 'in', administeredBy(db, userId)),
    async describe(db, request) {
      const record = await mustFind(db, `${kind}s`, request.subjectId);
      const organization = await mustFind(db, 'organizations', request.organizationId);
      // Someone who has since left a draft no longer speaks for it, nor sees it.
      const name = (await canSee(db, request, record)) ? record.name : null;
      return {
        subject: { id: record.id, name },
        organization: { id: organization.id, name: organization.name },
        ...(kind === 'tournament' && { brings: await countMadeFor(db, request) }),
      };
    },
    accept: acceptHandover,
  });

const MERGES = {
  boxes: {
    waiting: (db, userId) => selectMergesAskedOf(db, userId).select('id'),
    sent: (db, userId) => db.selectFrom('merge_requests').select('id').where('userId', '=', userId),
  },
  async describe(db, actor, id) {
    const request = await mustFind(db, 'merge_requests', id);
    const { kind, keep, merge } = await requestView(db, actor, request);
    return { asker: await shownNameOf(db, request.userId), recordKind: kind, keep, merge };
  },
  accept: acceptRequest,
  decline: dropRequest,
};

/** Affiliations to which a user's side has (`ours` is 1) or has not agreed, and the other side the opposite. */
const halfAgreed = (ours) => (db, userId) => {
  const onSide = (row, side, other) =>
    row
      .and({ [`${side}Agreed`]: ours, [`${other}Agreed`]: 1 - ours })
      .and(`${side}Id`, 'in', administeredBy(db, userId));
  return db
    .selectFrom('affiliations')
    .select(sql`"federationId" || ':' || "memberId"`.as('id'))
    .where((row) => row.or([onSide(row, 'federation', 'member'), onSide(row, 'member', 'federation')]));
};

function pairOf(id) {
  const [federationId, memberId] = id.split(':');
  return { federationId, memberId };
}

const AFFILIATIONS = {
  boxes: { waiting: halfAgreed(0), sent: halfAgreed(1) },
  async describe(db, actor, id) {
    const row = await db
      .selectFrom('affiliations')
      .selectAll()
      .where((affiliation) => affiliation.and(pairOf(id)))
      .executeTakeFirstOrThrow();
    const { federation, member } = await affiliationView(db, row);
    return { asker: (row.memberAgreed ? member : federation).name, federation, member };
  },
  accept: (tx, actor, id) => agreeToAffiliation(tx, actor, pairOf(id)),
  decline: (tx, actor, id) => endAffiliation(tx, actor, pairOf(id)),
};

/**
 * Each kind of request, in the order that the inbox lists them: anyone can make entries, so they bury nothing.
 * A box selects the `id`s that a user has in it, and so also says who may answer.
 */
export const REQUEST_KINDS = {
  claim: CLAIMS,
  merge: MERGES,
  team: offersOf('team'),
  tournament: offersOf('tournament'),
  affiliation: AFFILIATIONS,
  entry: ENTRY_REQUESTS,
};
