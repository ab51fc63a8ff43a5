import { prepared } from '../storage/queries.js';

const runnersOf = (db, tournamentId) =>
  db
    .selectFrom('tournament_organizers')
    .select('userId')
    .where('tournamentId', '=', tournamentId)
    .union(
      db
        .selectFrom('organization_admins')
        .innerJoin('tournaments', 'tournaments.organizationId', 'organization_admins.organizationId')
        .select('userId')
        .where('tournaments.id', '=', tournamentId),
    )
    // A federation stands in for a member that has no admin.
    .union(
      db
        .selectFrom('tournaments')
        .innerJoin('affiliations', 'affiliations.memberId', 'tournaments.organizationId')
        .innerJoin('organization_admins', 'organization_admins.organizationId', 'affiliations.federationId')
        .select('userId')
        .where('tournaments.id', '=', tournamentId),
    );

const findOfTournament = prepared((db, $) => runnersOf(db, $.id));
const findOfGame = prepared((db, $) =>
  runnersOf(db, db.selectFrom('games').select('tournamentId').where('id', '=', $.id)).union(
    db.selectFrom('game_scorekeepers').select('userId').where('gameId', '=', $.id),
  ),
);

const sharedWithAllBut = (find, options) => ({
  config: {
    shared: {
      ...options,
      insiders: async (db, { id }) => (await find(db, { id })).map(({ userId }) => userId),
    },
  },
});

// Route options for a reply that differs only for those with a role, so that other signed-in fans share the
// public one. They grant nothing: an insider's own reply is made by the route, which checks rights as ever.
export const publicButForOrganizers = (options) => sharedWithAllBut(findOfTournament, options);
export const publicButForOfficials = (options) => sharedWithAllBut(findOfGame, options);
