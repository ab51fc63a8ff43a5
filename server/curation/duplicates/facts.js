import { groupBy } from 'es-toolkit';
import { prepared } from '../../storage/queries.js';
import { isPublished, listIn, sharing } from '../../storage/sql.js';
import { yearOf } from '@ultimate-tracker/rules/figures';
import { fromStoredShirt } from '@ultimate-tracker/rules/shirts';

const findPlayerPasts = prepared((db, $) =>
  db
    .selectFrom('players as listed')
    .innerJoin('roster_entries as listing', 'listing.playerId', 'listed.id')
    .innerJoin('entries', sharing('entries', 'listing', 'tournamentId', 'teamId'))
    .innerJoin('tournaments', 'tournaments.id', 'listing.tournamentId')
    .innerJoin('teams', 'teams.id', 'listing.teamId')
    .select(['listed.canonicalId as id', 'listing.tournamentId', 'startDate', 'number', 'entries.clubId'])
    .select(['teams.canonicalId as teamId', 'entries.name as teamName'])
    .where('listed.canonicalId', 'in', listIn(db, $.ids))
    .where('disowned', '=', 0)
    .where('confirmed', '=', 1)
    .where(isPublished),
);

const findTeamPasts = prepared((db, $) =>
  db
    .selectFrom('teams as listed')
    .innerJoin('entries', 'entries.teamId', 'listed.id')
    .innerJoin('tournaments', 'tournaments.id', 'entries.tournamentId')
    .select(['listed.canonicalId as id', 'tournamentId', 'startDate'])
    .where('listed.canonicalId', 'in', listIn(db, $.ids))
    .where(isPublished),
);

const survivors = (table, db, $) =>
  db.selectFrom(table).selectAll().where('id', 'in', listIn(db, $.ids)).whereRef('id', '=', 'canonicalId');

const FINDERS = {
  // Initials say too little to suggest anything, and a suggestion would hint at the name behind them.
  player: [prepared((db, $) => survivors('players', db, $).where('hidden', '=', 0)), findPlayerPasts],
  team: [prepared((db, $) => survivors('teams', db, $)), findTeamPasts],
};

/** By id, those of these records that can still be suggested, each with its `past`. */
export async function loadRecords(db, kind, ids) {
  const [findRecords, findPasts] = FINDERS[kind];
  const values = { ids: JSON.stringify(ids) };
  const pasts = groupBy(await findPasts(db, values), ({ id }) => id);
  const pastOf = (id) =>
    (pasts[id] ?? []).map((row) =>
      Object.assign(row, { year: yearOf(row.startDate), number: fromStoredShirt(row.number) }),
    );
  return new Map((await findRecords(db, values)).map((row) => [row.id, { ...row, past: pastOf(row.id) }]));
}

export const pairKey = (...ids) => ids.toSorted().join(' ');

const toldApartIn = (table) =>
  prepared((db, $) => {
    const between = (link, first, second) =>
      db
        .selectFrom(`${table} as first`)
        .innerJoin(link, `${link}.${first}`, 'first.id')
        .innerJoin(`${table} as second`, 'second.id', `${link}.${second}`)
        .select(['first.canonicalId as firstId', 'second.canonicalId as secondId'])
        .where('first.canonicalId', 'in', listIn(db, $.ids));
    return between('dismissed_duplicates', 'firstId', 'secondId')
      .where('dismissed_duplicates.organizationId', '=', $.organizationId)
      .unionAll(between('splits', 'playerId', 'newId'));
  });

const TOLD_APART = { player: toldApartIn('players'), team: toldApartIn('teams') };

/** The keys of the pairs that an admin dismissed or split, which holds for whatever either is merged with later. */
export async function toldApart(db, { organizationId, kind }, ids) {
  const pairs = await TOLD_APART[kind](db, { organizationId, ids: JSON.stringify(ids) });
  return new Set(pairs.map(({ firstId, secondId }) => pairKey(firstId, secondId)));
}
