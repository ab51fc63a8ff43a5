import { visibleTournament } from '../access/rights.js';
import { Refusal } from '../http/errors.js';
import { prepared } from '../storage/queries.js';

export const teamNotInDivision = () =>
  new Refusal(400, 'team_not_in_division', 'This team is not entered in the division.');
export const placeOutOfRange = (lastPlace) =>
  new Refusal(400, 'place_out_of_range', `A place here runs from 1 to ${lastPlace}.`);

const findDivisions = prepared((db, $) =>
  db.selectFrom('divisions').select(['id', 'name']).where('tournamentId', '=', $.tournamentId).orderBy('id'),
);

const findEntries = prepared((db, $) =>
  db
    .selectFrom('entries')
    .select(['id as entryId', 'teamId', 'name', 'logoUrl', 'place', 'proposedPlace', 'publishedSpirit'])
    .select(['withdrawn', 'leagueRank'])
    .where('divisionId', '=', $.divisionId)
    .orderBy('id'),
);

export const divisionsOf = (db, tournamentId) => findDivisions(db, { tournamentId });

/** A division's teams, in the order in which they were entered. */
export const entriesOf = (db, divisionId) => findEntries(db, { divisionId });

export const withdrawnAmong = (entries) =>
  new Set(entries.filter(({ withdrawn }) => withdrawn).map(({ teamId }) => teamId));
export const withdrawnIn = async (db, divisionId) => withdrawnAmong(await entriesOf(db, divisionId));

/** `{divisions: [{id, name, [key]: await read(db, id)}]}` for a tournament that the actor may see. */
export async function perDivision(db, actor, tournamentId, key, read) {
  await visibleTournament(db, actor, tournamentId);
  const divisions = await divisionsOf(db, tournamentId);
  for (const division of divisions) division[key] = await read(db, division.id);
  return { divisions };
}
