import { organizedTournament } from '../access/rights.js';
import { addRole, colleagueEmail, shownName } from '../accounts/people.js';
import { ensureUser } from '../accounts/users.js';
import { recordChange } from '../audit/record.js';
import { conflict } from '../http/errors.js';
import { described } from '../http/route.js';
import { prepared } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { codeRequest } from '@ultimate-tracker/rules/records';

const findOrganizers = prepared((db, $) =>
  db
    .selectFrom('tournament_organizers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', colleagueEmail.as('email'), shownName.as('displayName')])
    .where('tournamentId', '=', $.tournamentId)
    .orderBy('users.id'),
);

export const organizerIdsOf = async (db, tournamentId) =>
  (await findOrganizers(db, { tournamentId })).map(({ id }) => id);

export const addOrganizer = (tx, tournamentId, userId, typedEmail) =>
  addRole(tx, 'tournament_organizers', { tournamentId, userId }, typedEmail);

export default async function organizerRoutes(app) {
  const url = '/admin/tournaments/:id/organizers';
  const list = async (db, tournamentId) => ({ organizers: await findOrganizers(db, { tournamentId }) });

  app.get(url, described('A tournament’s organizers'), async ({ actor, params }) => {
    await organizedTournament(app.db, actor, params.id);
    return list(app.db, params.id);
  });

  app.post(url, described('Add an organizer by email', { body: codeRequest }), ({ actor, params, body }) =>
    app.write(async (tx) => {
      const tournament = await organizedTournament(tx, actor, params.id);
      const user = await ensureUser(tx, body.email);
      await addOrganizer(tx, tournament.id, user.id, body.email);
      await recordChange(tx, actor, { action: 'organizer.create', subjectId: user.id, tournament });
      return list(tx, tournament.id);
    }),
  );

  app.delete(`${url}/:userId`, described('Remove an organizer'), ({ actor, params }) =>
    app.write(async (tx) => {
      const tournament = await organizedTournament(tx, actor, params.id);
      await tx
        .deleteFrom('tournament_organizers')
        .where('tournamentId', '=', tournament.id)
        .where('userId', '=', params.userId)
        .execute();
      const remaining = await list(tx, tournament.id);
      if (remaining.organizers.length === 0 && !tournament.organizationId) {
        throw conflict('last_organizer', 'Add another organizer first.');
      }
      touch(tx, 'access', tournament.id);
      await recordChange(tx, actor, { action: 'organizer.delete', subjectId: params.userId, tournament });
      return remaining;
    }),
  );
}
