import { DateTime } from 'luxon';
import { venueTime } from '../tournaments/venueTime.js';
import { addDivision } from './division.js';

const ROUNDS_PER_DAY = 3;
const FIRST_PULL_HOUR = 9;
const ROUND_HOURS = 2;

/** `book(round)` gives the next free field in that round, with its time. */
function fieldBooker(firstDay) {
  const rounds = [];
  function timesOf(round) {
    const start = firstDay
      .plus({ days: Math.floor(round / ROUNDS_PER_DAY) })
      .set({ hour: FIRST_PULL_HOUR + (round % ROUNDS_PER_DAY) * ROUND_HOURS });
    return venueTime(start.toISO(), firstDay.zoneName);
  }
  return (round) => {
    const booked = (rounds[round] ??= { times: timesOf(round), fields: 0 });
    return { ...booked.times, field: String(++booked.fields) };
  };
}

/** The stronger teams of a division type, best first, give or take the luck of qualifying. */
function invite({ random }, federation, type, { teamCount, luck }) {
  return federation.teams
    .filter(({ gender }) => gender === type)
    .map((team) => ({ team, form: team.strength + random.wobble(luck) }))
    .sort((a, b) => b.form - a.form)
    .slice(0, teamCount)
    .map(({ team }) => team);
}

function grantAwards({ random, batch }, edition, { teams, places }) {
  const titles = edition.federation.region.awards;
  const grant = (playerId, title, medal) =>
    batch.add('awards', { id: random.id(), tournamentId: edition.tournament.id, playerId, title, medal });
  function best(candidates, measure) {
    const totals = new Map(
      candidates.flatMap(({ squad }) => squad.map(({ id, talent }) => [id, talent / 100])),
    );
    for (const line of edition.lines) {
      if (totals.has(line.playerId)) totals.set(line.playerId, totals.get(line.playerId) + measure(line));
    }
    return [...totals].reduce((a, b) => (b[1] > a[1] ? b : a))[0];
  }
  const champions = teams.filter(({ id }) => places.get(id) === 1);
  grant(
    best(champions, ({ goals, assists, blocks }) => goals + assists + blocks),
    titles.valuable,
    'gold',
  );
  if (edition.sheet === 'result') return;
  grant(
    best(teams, ({ goals }) => goals),
    titles.scorer,
    'silver',
  );
  grant(
    best(teams, ({ blocks }) => blocks),
    titles.defender,
    'bronze',
  );
  grant(random.pick(random.pick(teams).squad).id, titles.spirit, 'special');
}

/**
 * Adds one tournament of a series, starting on `startDate`, and gives `{tournament, divisions}`.
 * `sheet` is how its games were recorded: 'result', 'brief' or 'full'. With `roundsPlayed` it is not over.
 */
export function addEdition(world, federation, series, options) {
  const {
    startDate,
    sheet,
    status = 'finished',
    roundsPlayed = Infinity,
    placement = series.placement,
  } = options;
  const firstDay = DateTime.fromISO(startDate, { zone: federation.region.timeZone });
  const tournament = world.batch.add('tournaments', {
    id: world.random.id(),
    name: `${series.name} ${firstDay.year}`,
    country: federation.country,
    startDate,
    endDate: firstDay.plus({ days: 1 }).toISODate(),
    status,
    timeZone: firstDay.zoneName,
    season: String(firstDay.year),
    organizationId: series.organizationId,
    seriesId: series.id,
  });
  world.batch.add('tournament_organizers', { tournamentId: tournament.id, userId: federation.admin.id });

  let forfeitsLeft = options.forfeits ?? 0;
  const edition = {
    tournament,
    federation,
    sheet,
    roundsPlayed,
    placement,
    tiebreak: series.tiebreak ?? 'default',
    lines: [],
    book: fieldBooker(firstDay),
    takeForfeit: () => forfeitsLeft-- > 0,
  };
  const divisions = series.divisions.map((type) =>
    addDivision(world, edition, type, invite(world, federation, type, series)),
  );
  if (status === 'finished') for (const division of divisions) grantAwards(world, edition, division);
  return { tournament, divisions };
}
