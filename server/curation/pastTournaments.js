import { administeredOrganization, mustFindSurvivor } from '../access/rights.js';
import { publishPlaces } from '../competition/placings.js';
import { conflict } from '../http/errors.js';
import { updateRow } from '../storage/queries.js';
import { createDivision } from '../tournaments/divisions.js';
import { enterTeam, entriesIn } from '../tournaments/entries.js';
import { createTeam } from '../tournaments/teams.js';
import { createTournament } from '../tournaments/tournaments.js';
import { foldName } from '@ultimate-tracker/rules/names';

/** The organization's team of this name and gender, even if that record has since been merged into another. */
const findTeamNamed = (tx, organizationId, gender, name) =>
  tx
    .selectFrom('teams')
    .select('canonicalId')
    .where('sortName', '=', foldName(name))
    .where((row) => row('gender', '=', gender).or('gender', 'is', null))
    .where((row) =>
      row.or([
        row('organizationId', '=', organizationId),
        row('clubId', '=', organizationId),
        row.exists(
          row
            .selectFrom('team_results')
            .select('entryId')
            .whereRef('teamId', '=', 'teams.canonicalId')
            .where('team_results.organizationId', '=', organizationId),
        ),
      ]),
    )
    .orderBy('id')
    .executeTakeFirst();

async function teamIdFor(tx, actor, { organizationId, country }, division, { teamId, name }) {
  if (teamId) return (await mustFindSurvivor(tx, 'teams', teamId)).id;
  const known = await findTeamNamed(tx, organizationId, division.type, name);
  const entries = known ? await entriesIn(tx, division.tournamentId, known.canonicalId) : [];
  // The same name in a second division of one tournament is another side.
  if (known && entries.every(({ divisionId }) => divisionId === division.id)) return known.canonicalId;
  return (await createTeam(tx, actor, { name, country, divisionId: division.id })).id;
}

async function enterDivision(tx, actor, tournament, { name, type, placings }) {
  const division = await createDivision(tx, actor, { tournamentId: tournament.id, name, type });
  const places = [];
  for (const placing of placings) {
    const teamId = await teamIdFor(tx, actor, tournament, division, placing);
    const entry = await enterTeam(tx, division, teamId, actor);
    if (places.some((row) => row.teamId === teamId)) {
      throw conflict('team_listed_twice', `${entry.name} is listed twice in ${name}.`);
    }
    // What the archivist typed is the team's name of that day.
    if (placing.name && foldName(placing.name) !== foldName(entry.name)) {
      await updateRow(tx, 'entries', entry.id, { name: placing.name });
    }
    places.push({ teamId, place: placing.place });
  }
  await publishPlaces(tx, actor, division.id, { places });
}

/** A finished tournament from as little as its podium, all or nothing. */
export async function enterPastTournament(tx, actor, organizationId, { divisions, ...input }) {
  const organization = await administeredOrganization(tx, actor, organizationId);
  const sameDay = await tx
    .selectFrom('tournaments')
    .select('name')
    .where((row) => row.and({ organizationId, startDate: input.startDate }))
    .execute();
  if (sameDay.some(({ name }) => foldName(name) === foldName(input.name))) {
    throw conflict('already_exists', `${input.name} is already entered for ${input.startDate}.`);
  }
  const tournament = await createTournament(tx, actor, {
    ...input,
    endDate: input.endDate ?? input.startDate,
    country: input.country ?? organization.country,
    status: 'finished',
    organizationId,
  });
  for (const division of divisions) await enterDivision(tx, actor, tournament, division);
  return tournament;
}
