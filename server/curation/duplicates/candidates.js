import { groupBy } from 'es-toolkit';
import { prepared } from '../../storage/queries.js';
import { isPublished, listIn, sharing } from '../../storage/sql.js';
import { SimilarNames } from '../similarNames.js';

const isOurs = ($) => (row) =>
  row.or({ 'tournaments.organizationId': $.organizationId, 'entries.clubId': $.organizationId });

const publishedEntries = (db) =>
  db
    .selectFrom('entries')
    .innerJoin('tournaments', 'tournaments.id', 'entries.tournamentId')
    .where(isPublished);

const findSquads = prepared((db, $) =>
  db
    .selectFrom('teams')
    .innerJoin('roster_entries as listing', 'listing.teamId', 'teams.id')
    .innerJoin('players as listed', 'listed.id', 'listing.playerId')
    .innerJoin('players', 'players.id', 'listed.canonicalId')
    .select(['teams.canonicalId as teamId', 'listed.id as listedId', 'players.id'])
    .select(['players.name', 'players.sortName', 'players.hidden'])
    .distinct()
    .where('teams.canonicalId', 'in', listIn(db, $.teamIds))
    .where((row) =>
      row.exists(
        publishedEntries(db)
          .select('entries.id')
          .whereRef('entries.tournamentId', '=', 'listing.tournamentId')
          .whereRef('entries.teamId', '=', 'listing.teamId')
          .where(isOurs($)),
      ),
    ),
);

const findPlayersNamed = prepared((db, $) => {
  const playedHere = db
    .selectFrom('players as listed')
    .innerJoin('roster_entries as listing', 'listing.playerId', 'listed.id')
    .innerJoin('entries', sharing('entries', 'listing', 'tournamentId', 'teamId'))
    .innerJoin('tournaments', 'tournaments.id', 'listing.tournamentId')
    .select('listing.id')
    .whereRef('listed.canonicalId', '=', 'players.id')
    .where(isPublished)
    .where(isOurs($));
  return db
    .selectFrom('players')
    .select(['id', 'sortName'])
    .where('sortName', 'in', listIn(db, $.sortNames))
    .whereRef('id', '=', 'canonicalId')
    .where('hidden', '=', 0)
    .where((row) => row('organizationId', '=', $.organizationId).or(row.exists(playedHere)))
    .orderBy('id');
});

const selectTeams = (db) =>
  db.selectFrom('teams').select(['id', 'name', 'sortName']).whereRef('id', '=', 'canonicalId').orderBy('id');

const findTeamsNamed = prepared((db, $) =>
  selectTeams(db)
    .where('sortName', 'in', listIn(db, $.sortNames))
    .where((row) => {
      const playedHere = publishedEntries(db)
        .innerJoin('teams as listed', 'listed.id', 'entries.teamId')
        .select('entries.id')
        .whereRef('listed.canonicalId', '=', 'teams.id')
        .where(isOurs($));
      return row
        .or({ organizationId: $.organizationId, clubId: $.organizationId })
        .or(row.exists(playedHere));
    }),
);

const findTeams = prepared((db, $) => {
  const having = (column) => db.selectFrom('teams').select('id').where(column, '=', $.organizationId);
  const entered = publishedEntries(db)
    .innerJoin('teams as listed', 'listed.id', 'entries.teamId')
    .select('listed.canonicalId as id')
    .where('tournaments.organizationId', '=', $.organizationId);
  return selectTeams(db).where('id', 'in', having('organizationId').union(having('clubId')).union(entered));
});

const findAliases = prepared((db, $) =>
  db.selectFrom('teams').select('id').where('canonicalId', 'in', listIn(db, $.teamIds)),
);

/** An organization's records that bear these names, as lists of ids by name. */
export async function namesakesOf(db, { organizationId, kind }, sortNames) {
  const find = kind === 'player' ? findPlayersNamed : findTeamsNamed;
  const records = await find(db, { organizationId, sortNames: JSON.stringify([...new Set(sortNames)]) });
  return Object.values(groupBy(records, ({ sortName }) => `:${sortName}`)).map((group) =>
    group.map(({ id }) => id),
  );
}

function* speltAlike(squad) {
  const names = new SimilarNames();
  for (const { id, name } of squad) {
    for (const otherId of names.like(name)) yield [otherId, id];
    names.add(name, id);
  }
}

/** For some changed teams: the ids whose pairs are stale, their names, and the pairs whose names are only alike. */
export const CANDIDATES = {
  // Among thousands of people a near spelling means nothing, so it counts only within a team.
  async player(db, values) {
    const listed = await findSquads(db, values);
    const shown = listed.filter(({ hidden }) => !hidden);
    return {
      ids: listed.flatMap(({ id, listedId }) => [id, listedId]),
      sortNames: shown.map(({ sortName }) => sortName),
      alike: Object.values(groupBy(shown, ({ teamId }) => teamId)).flatMap((squad) => [...speltAlike(squad)]),
    };
  },
  async team(db, values) {
    const ids = (await findAliases(db, values)).map(({ id }) => id);
    const teams = await findTeams(db, values);
    const changed = teams.filter(({ id }) => ids.includes(id));
    const names = new SimilarNames();
    for (const { id, name } of changed) names.add(name, id);
    return {
      ids,
      sortNames: changed.map(({ sortName }) => sortName),
      alike: teams.flatMap(({ id, name }) => names.like(name).map((otherId) => [otherId, id])),
    };
  },
};
