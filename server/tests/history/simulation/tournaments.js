import { inventScore, playGame } from './games.js';
import { survivorOf } from './truth.js';
import { newProfile, signIn } from './world.js';

const DAY_MS = 86_400_000;
const dayAfter = (day, days) => new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
const today = () => new Date().toISOString().slice(0, 10);

function addTournament(world, facts) {
  const year = Number(facts.startDate.slice(0, 4));
  const tournament = { year, season: String(year), type: 'open', entries: [], games: [], ...facts };
  world.tournaments.push(tournament);
  world.steps.push(`${tournament.name}, from ${tournament.startDate}`);
  return tournament;
}

/** A team brings its squad. Now and then it borrows a player, or fields one whom nobody listed. */
async function enter(world, tournament, divisionId, team) {
  const { random } = world;
  const { organizer, isOutsiders } = tournament;
  const { id } = await organizer.post('/admin/entries', { divisionId, teamId: team.id });
  const borrowed = random.chance(0.3) ? [random.pick(random.pick(world.teams).squad)] : [];
  const profiles = new Set([...team.squad, ...borrowed].map(survivorOf).filter(({ erased }) => !erased));
  while (profiles.size < 3) profiles.add(await newProfile(world));
  const players = [...profiles].map((profile) => ({ playerId: profile.id }));
  await organizer.post('/admin/rosters', { tournamentId: tournament.id, teamId: team.id, players });

  const seats = [...profiles].map((profile) => ({ profile, listed: true }));
  if (random.chance(0.2)) seats.push({ profile: await newProfile(world), listed: false });
  const entry = {
    id,
    tournament,
    team,
    name: team.name,
    inClub: team.inClub,
    confirmed: !isOutsiders,
    seats,
  };
  tournament.entries.push(entry);
}

async function open(world, { teamCount, days = 1, ...facts }) {
  const { organizer = world.admin, name, startDate, series, isDraft, isOutsiders } = facts;
  const { id } = await organizer.post('/admin/tournaments', {
    name,
    country: 'CO',
    startDate,
    endDate: dayAfter(startDate, days),
    seriesName: series,
    organizationId: isOutsiders ? null : world.league.id,
    status: isDraft ? 'draft' : 'live',
  });
  const tournament = addTournament(world, {
    id,
    organizer,
    type: world.random.pick(['open', 'women']),
    ...facts,
  });
  const division = { tournamentId: id, name: 'Main', type: tournament.type, pointCap: 99 };
  tournament.divisionId = (await organizer.post('/admin/divisions', division)).id;
  const teams = world.teams.filter(({ into }) => !into);
  for (const team of world.random.draw(teams, teamCount))
    await enter(world, tournament, tournament.divisionId, team);
  return tournament;
}

const teamIdsOf = ({ entries }) => entries.map(({ team }) => team.id);
const sidesOf = ({ entries }, game) =>
  [game.teamAId, game.teamBId].map((teamId) => entries.find(({ team }) => team.id === teamId));
const timetableOf = ({ startDate, organizer }) => ({
  startTime: `${startDate}T09:00`,
  fields: ['1'],
  scorekeeperIds: [organizer.user.id],
});
const scheduleOf = async ({ id, organizer }) => (await organizer.get(`/tournaments/${id}/games`)).games;

/** Four teams in a bracket with no game for third, which the two losers share. */
export async function holdCup(world, year, facts) {
  const cup = await open(world, {
    name: `Cup ${year}`,
    series: 'Cup',
    startDate: `${year}-06-01`,
    when: 'past',
    teamCount: 4,
    ...facts,
  });
  const { organizer, divisionId } = cup;
  await organizer.post(`/tournaments/${cup.id}/bracket/seed`, {
    divisionId,
    teamIds: teamIdsOf(cup),
    ...timetableOf(cup),
  });
  for (const [index, stage] of ['bracket', 'bracket', 'final'].entries()) {
    const scheduled = (await scheduleOf(cup))[index];
    const game = { id: scheduled.id, sides: sidesOf(cup, scheduled), stage };
    await playGame(world, cup, game);
    const [winner, loser] = game.score[0] > game.score[1] ? game.sides : game.sides.toReversed();
    loser.place = stage === 'final' ? 2 : 3;
    if (stage === 'final') winner.place = 1;
  }
}

/** Three teams who meet twice, a game a week. One that is `running` stops at a game in progress. */
async function holdLeague(world, facts, gamesPlayed) {
  const league = await open(world, { series: 'League', teamCount: 3, days: 60, isLeague: true, ...facts });
  const pool = await world.admin.post('/admin/pools', {
    divisionId: league.divisionId,
    name: 'All',
    teamIds: teamIdsOf(league),
  });
  await world.admin.post(`/admin/pools/${pool.id}/round-robin`, {
    ...timetableOf(league),
    legs: 2,
    roundMinutes: 7 * 24 * 60,
  });
  for (const [index, scheduled] of (await scheduleOf(league)).entries()) {
    const game = {
      id: scheduled.id,
      sides: sidesOf(league, scheduled),
      stage: 'pool',
      live: index === gamesPlayed,
    };
    if (index <= gamesPlayed) await playGame(world, league, game);
    else league.games.push({ ...game, kind: 'unplayed' });
  }
}

export const holdPastLeague = (world, year) =>
  holdLeague(world, { name: `League ${year}`, startDate: `${year}-01-10`, when: 'past' }, Infinity);

export const startLeague = (world) =>
  holdLeague(
    world,
    { name: 'This league', startDate: dayAfter(today(), -25), when: 'running' },
    world.random.between(3, 4),
  );

export const enterNextCup = (world) =>
  open(world, {
    name: 'Next cup',
    series: 'Cup',
    startDate: dayAfter(today(), 400),
    when: 'upcoming',
    teamCount: 3,
  });

export const holdOutsidersCup = async (world, year) =>
  holdCup(world, year, {
    name: 'A stranger’s cup',
    series: undefined,
    startDate: `${year}-09-01`,
    isOutsiders: true,
    organizer: await signIn(world.server, 'stranger@example.org'),
  });

function importFile(world, { name, startDate }, lines) {
  const form = new FormData();
  form.append('tournament', name);
  form.append('date', startDate);
  form.append('file', new Blob([lines.map((cells) => cells.join(',')).join('\n')]), 'old.csv');
  return world.admin.post(`/admin/organizations/${world.league.id}/imports`, form);
}

/** An old tournament from files, dated by its year alone: a final, a podium, and totals with no blocks. */
export async function importOldCup(world, year) {
  const { random, admin } = world;
  const old = addTournament(world, {
    name: 'Founders',
    startDate: String(year),
    when: 'past',
    organizer: admin,
    isImported: true,
  });
  const score = inventScore(random).toSorted((a, b) => b - a);
  const squads = { Veterans: ['Wilma Ash', 'Xenia Birch'], Originals: ['Yara Cedar', 'Zoe Dogwood'] };
  const names = Object.keys(squads);
  const lines = names.flatMap((team) =>
    squads[team].map((name) => [name, team, 'Open', random.between(0, 9), random.between(0, 9), 1]),
  );
  await importFile(world, old, [
    ['Division', 'Round', 'Home', 'Away', 'Home score', 'Away score'],
    ['Open', 'Final', ...names, ...score],
  ]);
  await importFile(world, old, [
    ['Division', 'Team', 'Place'],
    ...names.map((name, index) => ['Open', name, index + 1]),
  ]);
  await importFile(world, old, [['Name', 'Team', 'Division', 'Goals', 'Assists', 'Games'], ...lines]);

  const { tournaments } = await admin.get(`/organizations/${world.league.id}/tournaments?season=${year}`);
  old.id = tournaments[0].id;
  for (const [index, name] of names.entries()) {
    const team = { id: tournaments[0].podium.find((finish) => finish.name === name).teamId, name, squad: [] };
    const { roster } = await admin.get(`/teams/${team.id}/tournaments/${old.id}`);
    const seats = lines
      .filter(([, teamName]) => teamName === name)
      .map(([player, , , goals, assists, gamesPlayed]) => ({
        profile: { id: roster.find((row) => row.name === player).playerId, name: player },
        listed: true,
        totals: { goals, assists, gamesPlayed },
      }));
    team.squad = seats.map(({ profile }) => profile);
    world.teams.push(team);
    world.profiles.push(...team.squad);
    old.entries.push({ tournament: old, team, name, confirmed: true, place: index + 1, seats });
  }
  old.games.push({
    id: (await scheduleOf(old))[0].id,
    sides: old.entries,
    stage: 'final',
    kind: 'paper',
    score,
  });
}
