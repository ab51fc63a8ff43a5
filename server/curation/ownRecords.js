import { isNotErased } from '../access/erased.js';
import { nameIndex } from '../http/nameIndex.js';

const teamIndex = nameIndex(
  'teams',
  (db, $) =>
    db
      .selectFrom('teams')
      .select(['id', 'sortName', 'name', 'logoUrl', 'gender', 'clubId'])
      .where((row) => row('organizationId', '=', $.id).or('clubId', '=', $.id))
      .whereRef('id', '=', 'canonicalId'),
  (page) => page.select(['id as teamId', 'name', 'logoUrl', 'gender as division', 'clubId']),
);

const playerIndex = nameIndex(
  'players',
  (db, $) =>
    db
      .selectFrom('players')
      .select(['id', 'sortName', 'name'])
      .where('organizationId', '=', $.id)
      .where('userId', 'is', null)
      .whereRef('id', '=', 'canonicalId')
      .where(isNotErased),
  (page) => page.select(['id as playerId', 'name']),
);

/** The teams and players that belong to an organization, with or without results. */
export const ownTeams = (db, { id }, query) => teamIndex(db, { ...query, id });
export const ownPlayers = (db, { id }, query) => playerIndex(db, { ...query, id });
