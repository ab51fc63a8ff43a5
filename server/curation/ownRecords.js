import { scopeOf } from '../history/projection/scopes.js';
import { alphabetical, readAlphabetical } from '../history/reads/alphabet.js';
import { isNotErased } from '../history/reads/directory.js';
import { prepared } from '../storage/queries.js';
import { countsIn } from '../storage/sql.js';

const findTeams = prepared((db, $) => {
  const teams = db
    .selectFrom('teams')
    .select(['id', 'sortName', 'name', 'logoUrl', 'gender', 'clubId'])
    .where((row) => row('organizationId', '=', $.id).or('clubId', '=', $.id))
    .whereRef('id', '=', 'canonicalId');
  return alphabetical(db, $, teams).select([
    'id as teamId',
    'name',
    'logoUrl',
    'gender as division',
    'clubId',
  ]);
});

const findPlayers = prepared((db, $) => {
  const playedHere = (row, totals, scope) => countsIn(row, totals, 'playerId', scope, 'players');
  const unclaimed = db
    .selectFrom('players')
    .select(['id', 'sortName', 'name'])
    .where('userId', 'is', null)
    .whereRef('id', '=', 'canonicalId')
    .where(isNotErased);
  const imported = unclaimed.where('organizationId', '=', $.id);
  const registeredByMe = unclaimed
    .where('registrarId', '=', $.userId)
    .where((row) => row('organizationId', 'is', null).or('organizationId', '!=', $.id))
    .where((row) => playedHere(row, 'leader_totals', $.scope).or(playedHere(row, 'squad_totals', $.id)));
  return alphabetical(db, $, imported, registeredByMe).select(['id as playerId', 'name']);
});

/** The teams and players that an organization's admin may edit, with or without results. */
export const ownTeams = (db, { id }, query) => readAlphabetical('teams', findTeams, db, { ...query, id });

export const ownPlayers = (db, { id }, query, { userId }) =>
  readAlphabetical('players', findPlayers, db, {
    ...query,
    id,
    userId,
    scope: scopeOf({ organizationId: id }),
  });
