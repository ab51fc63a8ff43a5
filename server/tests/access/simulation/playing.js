import { recorder } from '../../support/fixtures.js';
import { MARKS } from '../../support/scene.js';
import { organizerOf } from './hosting.js';
import { fileWith, managesPlayer, profileOf, runs, survivorOf } from './model.js';

async function register(world, person) {
  const { random, players } = world;
  const unlisted = world.people.filter((each) => !profileOf(world, each));
  const account = random.chance(0.3) ? random.pick(unlisted) : undefined;
  const email = account?.email ?? (random.chance(0.4) ? world.newEmail() : undefined);
  const details = { name: world.newName(), email, hidden: random.chance(0.3) };
  person.typed.add(email);
  const { body } = await world.send(person, 'POST', '/admin/players', { ...details, gender: 'woman' });
  world.steps.push(`${person.label} registers ${JSON.stringify(details)} → ${body.id}`);
  if (account) account.displayName ??= details.name;
  players.push({ id: body.id, ...details, creator: person, account });
  return players.at(-1);
}

/** Lists a new player, or anyone at all who is not in the tournament yet. */
export async function roster(world) {
  const { random, listings } = world;
  const entry = random.pick(world.entries);
  if (!entry) return undefined;
  const { team, tournament } = entry;
  const person = organizerOf(world, tournament);
  const isListed = (player) =>
    listings.some((each) => each.tournament === tournament && survivorOf(each.player) === player);
  const known = random.pick(
    world.players.filter((each) => !each.mergedInto && !each.erased && !isListed(each)),
  );
  const player = known && random.chance(0.55) ? known : await register(world, person);
  const body = { tournamentId: tournament.id, teamId: team.id, playerId: player.id };
  return world.attempt(person, 'POST /admin/roster-entries', body, {
    allowed: runs(person, tournament),
    then() {
      listings.push({ player, team, tournament, goals: 0 });
      player.first ??= tournament;
      fileWith(tournament, person, [...world.players, ...world.teams]);
    },
  });
}

/** A game with a scorekeeper named by public id, a goal, a correction that names the scorer, and a comment. */
export async function play(world) {
  const listing = world.random.pick(world.listings.filter(({ player }) => !player.erased));
  const opponent = world.entries.find(
    (each) => each.tournament === listing?.tournament && each.team !== listing.team,
  );
  const person = opponent && world.people.find((each) => runs(each, listing.tournament));
  if (!person) return;
  const { player, team, tournament } = listing;
  const allowed = { allowed: true };
  const scorekeeperIds = [person.id, world.random.pick(world.people).id];
  const sides = { divisionId: tournament.divisionId, teamAId: team.id, teamBId: opponent.team.id };
  await world.attempt(
    person,
    'POST /admin/games',
    { ...sides, scorekeeperIds },
    { ...allowed, then: ({ id }) => tournament.gameIds.push(id) },
  );
  const gameId = tournament.gameIds.at(-1);
  await world.read(person, `/admin/games/${gameId}/scorekeepers`);
  await world.listen(world.fan, { gameId });

  const record = recorder();
  const goal = { teamId: team.id, scorerId: player.id };
  await world.attempt(
    person,
    `POST /games/${gameId}/events`,
    { events: [record('goal', goal), record('end')] },
    allowed,
  );
  const remark = `remark${world.next()}x`;
  world.remarks.set(remark, { tournament, author: person });
  const knowsName = !survivorOf(player).hidden || managesPlayer(world, person, survivorOf(player));
  if (knowsName) world.mentions.push({ name: player.name, player, tournament, author: person });
  const reason = `${remark}: ${knowsName ? player.name : 'she'} scored again`;
  await world.attempt(
    person,
    `POST /games/${gameId}/corrections`,
    { reason, events: [{ type: 'goal', ...goal }] },
    allowed,
  );
  await world.attempt(
    person,
    `POST /games/${gameId}/spirit`,
    { fromTeamId: team.id, ...MARKS, comment: reason },
    allowed,
  );
  listing.goals += 2;
}
