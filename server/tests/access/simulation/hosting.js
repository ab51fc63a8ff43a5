import { recorder } from '../../support/fixtures.js';
import { fileWith, isAdmin, managesPlayer, owns, profileOf, runs, survivorOf } from './model.js';

const MARKS = { rules: 2, fouls: 2, fairness: 2, attitude: 2, communication: 2 };

/** Usually someone who has the right, since the rest of the story needs things to get done. */
export function someone({ people, random }, hasRight) {
  const entitled = people.filter(hasRight);
  return random.pick(entitled.length > 0 && random.chance(0.75) ? entitled : people);
}

const organizerOf = (world, tournament) => someone(world, (person) => runs(person, tournament));

function typeEmailOf(world, person) {
  const other = world.random.pick(world.people);
  person.typed.add(other.email);
  return other;
}

export function found(world, person = world.random.pick(world.people)) {
  const body = { kind: 'league', name: `League ${world.next()}`, country: 'CO' };
  return world.attempt(person, 'POST /admin/organizations', body, {
    allowed: true,
    then: ({ id }) =>
      world.organizations.push({ id, admins: new Set([person]), emails: new Set([person.email]) }),
  });
}

export function invite(world) {
  const organization = world.random.pick(world.organizations);
  const person = someone(world, (each) => isAdmin(each, organization));
  const invited = typeEmailOf(world, person);
  return world.attempt(
    person,
    `POST /admin/organizations/${organization.id}/admins`,
    { email: invited.email },
    {
      allowed: isAdmin(person, organization),
      then: () => organization.admins.add(invited) && organization.emails.add(invited.email),
    },
  );
}

export function leave(world) {
  const organization = world.random.pick(world.organizations);
  const person = someone(world, (each) => isAdmin(each, organization));
  const leaver = world.random.pick([...organization.admins]);
  // The reply is the list that the caller could read until this moment.
  if (isAdmin(person, organization)) for (const email of organization.emails) person.typed.add(email);
  return world.attempt(
    person,
    `DELETE /admin/organizations/${organization.id}/admins/${leaver.id}`,
    undefined,
    {
      allowed: isAdmin(person, organization),
      unless: organization.admins.size === 1 ? ['last_admin'] : [],
      then() {
        organization.admins.delete(leaver);
        for (const each of world.tournaments)
          if (each.organization === organization) each.organizers.delete(leaver);
      },
    },
  );
}

export function host(world) {
  const { random } = world;
  const organization = random.chance(0.6) ? random.pick(world.organizations) : undefined;
  const person = someone(world, (each) => isAdmin(each, organization));
  const [name, draft, year] = [
    `Cup ${world.next()}x`,
    random.chance(0.25),
    String(random.between(2015, 2018)),
  ];
  const body = { name, country: 'CO', startDate: year, endDate: year, status: draft ? 'draft' : 'live' };
  return world.attempt(
    person,
    'POST /admin/tournaments',
    { ...body, organizationId: organization?.id },
    {
      allowed: !organization || isAdmin(person, organization),
      async then({ id }) {
        const division = await world.send(person, 'POST', '/admin/divisions', {
          tournamentId: id,
          name: 'Open',
          type: 'open',
        });
        const cast = {
          organizers: new Set([person]),
          emails: new Set([person.email]),
          offeredTo: [],
          gameIds: [],
        };
        world.tournaments.push({ id, name, draft, organization, divisionId: division.body.id, ...cast });
        await world.listen(world.fan, { tournamentId: id });
      },
    },
  );
}

export function publish(world) {
  const tournament = world.random.pick(world.tournaments);
  const person = organizerOf(world, tournament);
  return world.attempt(
    person,
    `PATCH /admin/tournaments/${tournament.id}`,
    { status: 'live' },
    {
      allowed: runs(person, tournament),
      then: () => (tournament.draft = false),
    },
  );
}

export function addOrganizer(world) {
  const tournament = world.random.pick(world.tournaments);
  const person = organizerOf(world, tournament);
  const added = typeEmailOf(world, person);
  return world.attempt(
    person,
    `POST /admin/tournaments/${tournament.id}/organizers`,
    { email: added.email },
    {
      allowed: runs(person, tournament),
      then: () => tournament.organizers.add(added) && tournament.emails.add(added.email),
    },
  );
}

/** Enters a new team, or anyone's. */
export async function enter(world) {
  const { random, teams, entries } = world;
  const tournament = random.pick(world.tournaments);
  const person = organizerOf(world, tournament);
  let team = random.pick(teams);
  if (
    !team ||
    random.chance(0.5) ||
    entries.some((each) => each.team === team && each.tournament === tournament)
  ) {
    await world.attempt(
      person,
      'POST /admin/teams',
      { name: `Team ${world.next()}`, country: 'CO' },
      {
        allowed: true,
        then: ({ id }) => teams.push((team = { id, creator: person })),
      },
    );
  }
  return world.attempt(
    person,
    'POST /admin/entries',
    { divisionId: tournament.divisionId, teamId: team.id },
    {
      allowed: runs(person, tournament),
      then({ id }) {
        const isOwn = team.organization && team.organization === tournament.organization;
        entries.push({ id, team, tournament, confirmed: isOwn || owns(world, person, team) });
        team.first ??= tournament;
        fileWith(tournament, person, [...world.players, ...teams]);
      },
    },
  );
}

export function renameEntry(world) {
  const entry = world.random.pick(world.entries);
  if (!entry) return undefined;
  const { team, tournament } = entry;
  const person = organizerOf(world, tournament);
  const speaksForIt =
    (team.organization && team.organization === tournament.organization) || owns(world, person, team);
  return world.attempt(
    person,
    `PATCH /admin/entries/${entry.id}`,
    { name: `Alias ${world.next()}` },
    {
      allowed: runs(person, tournament),
      then: () => (entry.confirmed &&= speaksForIt),
    },
  );
}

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
