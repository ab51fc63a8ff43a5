import assert from 'node:assert/strict';
import { addressOf, documentedRoutes } from '../../support/crawl.js';
import { goalsOf, managesPlayer, owns, runs, survivorOf } from './model.js';

let reads;

async function assertRights(world, person) {
  const check = async (allowed, method, url, body) => {
    const { status } = await world.send(person, method, url, body);
    assert.equal(status < 400, allowed, `${person.label}: ${method} ${url} gave ${status}`);
  };
  for (const each of world.tournaments)
    await check(runs(person, each), 'PATCH', `/admin/tournaments/${each.id}`, {});
  for (const each of world.teams)
    await check(owns(world, person, each), 'PATCH', `/admin/teams/${each.id}`, {});
  for (const each of world.players) {
    await check(managesPlayer(world, person, survivorOf(each)), 'GET', `/admin/players/${each.id}`);
  }
}

async function assertHistory(world) {
  for (const player of world.players) {
    const { totals } = (await world.read(world.fan, `/players/${player.id}`)).body;
    assert.equal(totals.goals, goalsOf(world, survivorOf(player)), `the goals of ${player.id}`);
  }
  for (const team of world.teams) {
    const pages = [`/teams/${team.id}`, `/teams/${team.id}/tournaments`].map((url) =>
      world.read(world.fan, url),
    );
    const text = (await Promise.all(pages)).map((page) => page.text).join();
    for (const { tournament, confirmed } of world.entries.filter((entry) => entry.team === team)) {
      const shows = Boolean(confirmed) && !tournament.draft;
      assert.equal(text.includes(tournament.name), shows, `${tournament.name} on the pages of ${team.id}`);
    }
  }
}

/** Every documented read with its CSV, and the pages that the server draws, around one roster place. */
async function readAround(world, person, { player, team, tournament }) {
  reads ??= (await documentedRoutes(world.server.fan)).filter(
    ({ method, path }) => method === 'GET' && path !== '/live' && !path.endsWith('.pdf'),
  );
  const organization = tournament.organization ?? world.random.pick(world.organizations);
  const ids = {
    players: player.id,
    teams: team.id,
    teamId: team.id,
    tournaments: tournament.id,
    tournamentId: tournament.id,
    divisions: tournament.divisionId,
    games: tournament.gameIds.at(-1),
    organizations: organization.id,
    season: '2016',
  };
  const addresses = [
    ...reads.flatMap(({ path, hasCsv }) => [
      addressOf('GET', path, ids),
      ...(hasCsv ? [addressOf('GET', path, ids, { format: 'csv' })] : []),
    ]),
    ...['players', 'teams', 'tournaments', 'games', 'organizations'].map(
      (kind) => `/app/${kind}/${ids[kind]}`,
    ),
    `/admin/merges?subjectId=${player.id}`,
    '/me/inbox?box=sent',
  ];
  for (const address of addresses) if (!address.includes('undefined')) await world.read(person, address);
}

/** Compares all that people can do and read with the model. */
export async function inspect(world) {
  const { people, random, listings } = world;
  await assertRights(world, random.pick(people));
  await assertHistory(world);
  if (listings.length === 0) return;
  const listing = random.pick(listings);
  const insider = people.find((person) => runs(person, listing.tournament));
  await readAround(world, random.pick([world.fan, random.pick(people), insider ?? world.fan]), listing);
}
