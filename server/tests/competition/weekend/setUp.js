import { inventTruth } from './truth.js';

const ZONES = ['UTC', 'America/Bogota', 'Europe/Berlin', 'Pacific/Auckland', 'America/New_York'];
// Berlin's clocks change on the Sunday of the first weekend, and New York's on that of the second.
const WEEKENDS = [
  ['2099-03-28', '2099-03-29'],
  ['2099-10-31', '2099-11-01'],
];

const teamCountOf = (random) => (random.chance(0.06) ? random.between(17, 64) : random.between(4, 16));

export async function setUpWeekend(desk, random) {
  const [startDate, endDate] = random.pick(WEEKENDS);
  const federation = await desk.post('/admin/organizations', {
    kind: 'federation',
    name: 'Federation',
    country: 'CO',
  });
  const tournament = await desk.post('/admin/tournaments', {
    name: 'Open',
    country: 'CO',
    startDate,
    endDate,
    timeZone: random.pick(ZONES),
    organizationId: federation.id,
  });
  const addDivision = (name) =>
    desk.post('/admin/divisions', { tournamentId: tournament.id, name, type: 'open' });
  const addTeams = async ({ id: divisionId, name }, count) => {
    const ids = [];
    while (ids.length < count) {
      ids.push(
        (await desk.post('/admin/teams', { name: `${name} ${ids.length + 1}`, country: 'CO', divisionId }))
          .id,
      );
    }
    return ids;
  };

  const division = await addDivision('Main');
  const teamIds = await addTeams(division, teamCountOf(random));
  const truth = inventTruth(random);
  teamIds.forEach(truth.addTeam);
  const poolCount = random.chance(0.15) ? 0 : Math.max(1, Math.round(teamIds.length / random.between(3, 5)));
  const draw = Array.from({ length: poolCount }, (_, pool) => [
    division,
    teamIds.filter((id, at) => at % poolCount === pool),
  ]);
  // Another division's pool wants the same fields.
  if (random.chance(0.3)) {
    const masters = await addDivision('Masters');
    draw.push([masters, await addTeams(masters, 3)]);
  }
  const poolIds = [];
  for (const [{ id: divisionId }, members] of draw) {
    poolIds.push(
      (await desk.post('/admin/pools', { divisionId, name: `Pool ${poolIds.length + 1}`, teamIds: members }))
        .id,
    );
  }

  const fields = Array.from(
    { length: random.between(1, 2 + Math.floor(teamIds.length / 4)) },
    (_, at) => `${at + 1}`,
  );
  const roundMinutes = random.pick([45, 60, 90]);
  return {
    desk,
    random,
    truth,
    federation,
    tournament,
    division,
    poolIds,
    fields,
    roundMinutes,
    lateCount: 0,
  };
}
