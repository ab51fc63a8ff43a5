import { test } from 'node:test';
import { importInto, recordsOf } from '../archive/support.js';
import { startTestServer } from '../support/testServer.js';
import { changeSomething } from './simulation/changes.js';
import { checkClub, checkHost } from './simulation/organizations.js';
import { readerOf } from './simulation/reader.js';
import { checkPlayer, checkTeam, checkTournament, peopleIn, teamsIn } from './simulation/subjects.js';
import * as hold from './simulation/tournaments.js';
import { FIGURES } from './simulation/truth.js';
import { clientOf, newWorld } from './simulation/world.js';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 3);
const CHANGES_A_TOURNAMENT = 3;

async function liveThroughSeasons(world) {
  const { random } = world;
  const seasons = [
    () => hold.holdCup(world, 2018),
    () => hold.importOldCup(world, 2016),
    () => hold.holdPastLeague(world, 2019),
    () => hold.holdCup(world, 2019, { isDraft: random.chance(0.5) }),
    () => hold.holdOutsidersCup(world, 2020),
    () => hold.holdCup(world, 2021),
    () => hold.enterNextCup(world),
    () => hold.startLeague(world),
  ];
  for (const season of seasons) {
    await season();
    for (let change = 0; change < CHANGES_A_TOURNAMENT; change++) await changeSomething(world);
  }
}

/** Reads every page and file about these tournaments, each under filters of its own. */
async function checkEverything(server, world, tournaments) {
  const { random } = world;
  const read = readerOf(clientOf(server));
  const published = tournaments.filter(({ isDraft }) => !isDraft);
  const entries = published.flatMap((tournament) => tournament.entries);
  const years = () => ({
    fromYear: random.pick([undefined, 2016, 2019]),
    toYear: random.pick([undefined, 2019, 2021]),
  });
  const games = () => ({ ...years(), stage: random.pick([undefined, undefined, 'bracket', 'final']) });
  const stat = () => random.pick(FIGURES);

  for (const person of peopleIn(entries)) await checkPlayer(read, person, entries, games());
  for (const team of teamsIn(entries)) await checkTeam(read, team, entries, { ...games(), stat: stat() });
  for (const tournament of published) await checkTournament(read, tournament, { stat: stat() });
  await checkHost(read, world.league, entries, {
    ...years(),
    stat: stat(),
    type: random.pick(['open', 'women']),
  });
  const clubTeams = teamsIn(tournaments.flatMap((tournament) => tournament.entries)).filter(
    ({ inClub }) => inClub,
  );
  await checkClub(read, world.club, entries, clubTeams);
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
  test(`seed ${seed}: every page and file gives the true history, and so does its archive`, async (t) => {
    const [server, heir] = [await startTestServer(), await startTestServer()];
    t.after(() => Promise.all([server.close(), heir.close()]));
    const world = await newWorld(server, seed);
    try {
      await liveThroughSeasons(world);
      await checkEverything(server, world, world.tournaments);

      world.steps.push('the archive goes into an empty server');
      const archive = await world.admin.get(`/admin/organizations/${world.league.id}/export`);
      await importInto(heir, archive);
      // Someone else's tournament comes along only if one of the league's own teams has confirmed its entry.
      const archived = new Set(recordsOf(archive, 'tournament').map(({ id }) => id));
      const travels = ({ id, isOutsiders, entries }) =>
        !isOutsiders || (archived.has(id) && entries.some(({ confirmed }) => confirmed));
      await checkEverything(heir, world, world.tournaments.filter(travels));
    } catch (error) {
      t.diagnostic(world.steps.join('\n'));
      throw error;
    }
  });
}
