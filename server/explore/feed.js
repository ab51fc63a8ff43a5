import { sql } from 'kysely';
import { selectAwards } from '../competition/awards.js';
import { prepared, preparedVariants } from '../storage/queries.js';
import { selectGameCards, toGameCard } from '../tournaments/gameCards.js';
import { listTournaments } from '../tournaments/tournamentReads.js';

const SHOWN = { live: 30, upcoming: 10, recent: 5, champions: 3, awards: 4, results: 3 };
// Highlights come from the last few tournaments alone, however long the history is.
const HIGHLIGHT_TOURNAMENTS = 4;

const inCountry = ($, byCountry) => (query) =>
  byCountry ? query.where('tournaments.country', '=', $.country) : query;

const findLiveGames = preparedVariants((db, $, { byCountry }) => {
  // Written as a literal, so that the index of live games is used.
  const inPlay = db.selectFrom('games').select('tournamentId').where('status', '=', sql.lit('live'));
  return selectGameCards(db)
    .innerJoin('tournaments', 'tournaments.id', 'games.tournamentId')
    .select('tournaments.name as tournamentName')
    .where('tournaments.id', 'in', inPlay)
    .where('games.status', '=', sql.lit('live'))
    .where('tournaments.status', '=', 'live')
    .$if(byCountry, (query) => query.where(sql`tournaments.country || ''`, '=', $.country))
    .orderBy('startTime', (order) => order.desc().nullsLast())
    .orderBy('games.id')
    .limit(SHOWN.live);
});

/** Narrows a query on `table` to the latest published tournaments that have begun, newest first. */
const fromLatest = (db, $, byCountry, table) => (query) => {
  const latest = db
    .selectFrom('tournaments')
    .select('id')
    .where('status', '!=', 'draft')
    .where('startDate', '<=', $.today)
    .$call(inCountry($, byCountry))
    .orderBy('endDate', 'desc')
    .orderBy('id', 'desc')
    .limit(HIGHLIGHT_TOURNAMENTS);
  return query
    .innerJoin('tournaments as latest', 'latest.id', `${table}.tournamentId`)
    .where(`${table}.tournamentId`, 'in', latest)
    .select(['latest.name as tournamentName', 'latest.endDate as date'])
    .orderBy('latest.endDate', 'desc');
};

const findChampions = preparedVariants((db, $, { byCountry }) =>
  db
    .selectFrom('entries')
    .innerJoin('divisions', 'divisions.id', 'entries.divisionId')
    .select(['entries.id', 'entries.tournamentId', 'teamId', 'entries.name', 'logoUrl'])
    .select('divisions.name as divisionName')
    .$call(fromLatest(db, $, byCountry, 'entries'))
    .where((row) => row(row.fn.coalesce('place', 'proposedPlace'), '=', 1))
    .orderBy('entries.id')
    .limit(SHOWN.champions),
);

const findAwards = preparedVariants((db, $, { byCountry }) =>
  selectAwards(db)
    .$call(fromLatest(db, $, byCountry, 'awards'))
    .orderBy('awards.id', 'desc')
    .limit(SHOWN.awards),
);

// A big result is a game late in the race for the title, or else the widest win.
const findResults = preparedVariants((db, $, { byCountry }) =>
  selectGameCards(db)
    .$call(fromLatest(db, $, byCountry, 'games'))
    .leftJoin('bracket_slots', (join) =>
      join.onRef('gameId', '=', 'games.id').on('bracket_slots.place', '=', 1),
    )
    .where('outcome', '=', 'played')
    .orderBy('loserPlace', (order) => order.nullsLast())
    .orderBy(sql`abs("scoreA" - "scoreB")`, 'desc')
    .orderBy('games.id')
    .limit(SHOWN.results),
);

async function highlightsOf(db, variant, values) {
  const champions = await findChampions(variant)(db, values);
  const awards = await findAwards(variant)(db, values);
  const results = await findResults(variant)(db, values);
  return [
    ...champions.map((row) => ({ kind: 'champion', ...row })),
    ...awards.map((row) => ({ kind: 'award', ...row })),
    ...results.map(({ tournamentName, date, ...row }) => ({
      kind: 'result',
      id: row.id,
      tournamentId: row.tournamentId,
      tournamentName,
      date,
      game: toGameCard(row),
    })),
  ].sort((a, b) => b.date.localeCompare(a.date));
}

export async function homeFeed(db, actor, { country }) {
  const variant = { byCountry: Boolean(country) };
  // The first time zones to reach a day are 14 hours ahead of UTC.
  const today = new Date(Date.parse(actor.now) + 14 * 3600_000).toISOString().slice(0, 10);
  const listed = async (when, limit) =>
    (await listTournaments(db, actor, { country, when, offset: 0, limit })).tournaments;
  return {
    live: (await findLiveGames(variant)(db, { country })).map(toGameCard),
    upcoming: await listed('upcoming', SHOWN.upcoming),
    recent: await listed('past', SHOWN.recent),
    highlights: await highlightsOf(db, variant, { country, today }),
  };
}

// Hops from one country to the next along the index, instead of reading every tournament.
const findCountries = prepared((db) => {
  const nextAfter = (country) =>
    db
      .selectFrom('tournaments')
      .select('country')
      .where('country', '>', country)
      .where('status', '!=', 'draft')
      .orderBy('country')
      .limit(1);
  return db
    .withRecursive(
      'hops(code)',
      () =>
        sql`(select ${nextAfter('')} union all select ${nextAfter(sql.ref('code'))} from hops where code is not null)`,
    )
    .selectFrom('hops')
    .select('code')
    .where('code', 'is not', null);
});

export const countriesWithTournaments = async (db) => (await findCountries(db)).map(({ code }) => code);
