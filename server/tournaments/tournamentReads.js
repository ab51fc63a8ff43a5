import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { isOrganizer, organizedBy, visibleTournament } from '../access/rights.js';
import { pageWindow, toPage } from '../http/paging.js';
import { prepared, preparedRow, preparedVariants } from '../storage/queries.js';
import { selectGameCards, toGameCard } from './gameCards.js';
import { organizerIdsOf } from './organizers.js';
import { earliestToday } from './venueTime.js';
import { UNDATED } from '@ultimate-tracker/rules/scheduleDays';

const findTournaments = preparedVariants((db, $, { byCountry, when, mine }) => {
  const direction = when === 'upcoming' ? 'asc' : 'desc';
  return db
    .selectFrom('tournaments')
    .selectAll()
    .where((row) => (mine ? row('id', 'in', organizedBy(db, $.userId)) : row('status', '!=', 'draft')))
    .$if(byCountry, (query) => query.where('country', '=', $.country))
    .$if(when === 'upcoming', (query) =>
      query.where('endDate', '>=', $.today).where('status', '!=', 'finished'),
    )
    .$if(when === 'past', (query) =>
      query.where((row) => row('endDate', '<', $.today).or('status', '=', 'finished')),
    )
    .orderBy('endDate', direction)
    .orderBy('id', direction)
    .limit($.limit)
    .offset($.offset);
});

/** Published tournaments, or with `mine` all that the actor runs. Upcoming ones come soonest first. */
export async function listTournaments(db, actor, { country, when, mine, ...page }) {
  const values = {
    country,
    userId: mine && actor.userId,
    today: earliestToday(actor.now),
    ...pageWindow(page),
  };
  const rows = await findTournaments({ byCountry: Boolean(country), when, mine })(db, values);
  return toPage('tournaments', rows, page);
}

const findFiling = preparedRow((db, $) =>
  db
    .selectFrom('tournaments')
    .leftJoin('organizations', 'organizations.id', 'tournaments.organizationId')
    .leftJoin('series', 'series.id', 'seriesId')
    .select(['organizations.name as organizationName', 'series.name as seriesName'])
    .where('tournaments.id', '=', $.id),
);

const findDivisions = prepared((db, $) =>
  db.selectFrom('divisions').selectAll().where('tournamentId', '=', $.id).orderBy('id'),
);

const findEntries = prepared((db, $) =>
  db
    .selectFrom('entries')
    .select(['divisionId', 'id as entryId', 'teamId as id', 'name', 'logoUrl', 'confirmed', 'withdrawn'])
    .select((row) =>
      row
        .selectFrom('roster_entries')
        .select((roster) => roster.fn.countAll().as('count'))
        .whereRef('roster_entries.tournamentId', '=', 'entries.tournamentId')
        .whereRef('roster_entries.teamId', '=', 'entries.teamId')
        .as('playerCount'),
    )
    .where('tournamentId', '=', $.id)
    .orderBy((row) => row.fn('lower', ['name'])),
);

const findPoolMembers = prepared((db, $) =>
  db
    .selectFrom('divisions')
    .innerJoin('pools', 'pools.divisionId', 'divisions.id')
    .leftJoin('pool_teams', 'pool_teams.poolId', 'pools.id')
    .select(['pools.id', 'pools.divisionId', 'pools.name', 'teamId'])
    .where('tournamentId', '=', $.id)
    .orderBy('pools.name')
    .orderBy('pools.id')
    .orderBy('position'),
);

async function divisionsOf(db, id) {
  const divisions = new Map();
  for (const division of await findDivisions(db, { id })) {
    divisions.set(division.id, { ...division, teams: [], pools: [] });
  }
  for (const team of await findEntries(db, { id })) {
    divisions
      .get(team.divisionId)
      ?.teams.push({ ...team, confirmed: Boolean(team.confirmed), withdrawn: Boolean(team.withdrawn) });
  }
  for (const { teamId, ...pool } of await findPoolMembers(db, { id })) {
    const pools = divisions.get(pool.divisionId)?.pools ?? [];
    if (pools.at(-1)?.id !== pool.id) pools.push({ ...pool, teamIds: [] });
    if (teamId) pools.at(-1).teamIds.push(teamId);
  }
  return [...divisions.values()];
}

export async function tournamentDetail(db, actor, id) {
  const tournament = await visibleTournament(db, actor, id);
  return {
    ...tournament,
    ...(await findFiling(db, { id })),
    organizerIds: await organizerIdsOf(db, id),
    canEdit: await isOrganizer(db, actor, tournament),
    divisions: await divisionsOf(db, id),
  };
}

const inDivision = (byDivision, $) => (query) =>
  byDivision ? query.where('games.divisionId', '=', $.divisionId) : query;

const findDays = preparedVariants((db, $, { byDivision }) =>
  db
    .selectFrom('games')
    .select('day')
    .distinct()
    .where('tournamentId', '=', $.id)
    .$call(inDivision(byDivision, $))
    .where('day', 'is not', null)
    .orderBy('day'),
);

const findScheduled = preparedVariants((db, $, { byDivision, byDay, undated }) =>
  selectGameCards(db)
    .where('games.tournamentId', '=', $.id)
    .$call(inDivision(byDivision, $))
    .$if(byDay, (query) => (undated ? query.where('day', 'is', null) : query.where('day', '=', $.day)))
    .orderBy('day', (order) => order.nullsLast())
    .orderBy('time', (order) => order.nullsLast())
    .orderBy('field', (order) => order.nullsLast())
    .orderBy('games.id')
    .limit($.limit)
    .offset($.offset),
);

export async function scheduleOf(db, actor, id, { divisionId, day, ...page }) {
  const { timeZone } = await visibleTournament(db, actor, id);
  const byDivision = Boolean(divisionId);
  const values = { id, divisionId, day, ...pageWindow(page) };
  const games = await findScheduled({ byDivision, byDay: Boolean(day), undated: day === UNDATED })(
    db,
    values,
  );
  const days = await findDays({ byDivision })(db, values);
  return { ...toPage('games', games.map(toGameCard), page), days: days.map((row) => row.day), timeZone };
}

const findCalendar = prepared((db, $) =>
  db
    .selectFrom('games')
    .select(['day', 'divisionId', sql`max(case when status = 'live' then 1 else 0 end)`.as('isLive')])
    .where('tournamentId', '=', $.id)
    .groupBy(['day', 'divisionId'])
    .orderBy('day', (order) => order.nullsLast())
    .orderBy('divisionId'),
);

/** The days that have games, so that a long league can be read a day at a time. The undated come last. */
export async function calendarOf(db, actor, id) {
  await visibleTournament(db, actor, id);
  const days = groupBy(await findCalendar(db, { id }), ({ day }) => day ?? UNDATED);
  return {
    days: Object.entries(days).map(([day, divisions]) => ({
      day,
      divisionIds: divisions.map(({ divisionId }) => divisionId),
      isLive: divisions.some(({ isLive }) => isLive),
    })),
  };
}
