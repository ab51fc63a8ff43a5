import { fileWith, isAdmin, owns, runs } from './model.js';

/** Usually someone who has the right, since the rest of the story needs things to get done. */
export function someone({ people, random }, hasRight) {
  const entitled = people.filter(hasRight);
  return random.pick(entitled.length > 0 && random.chance(0.75) ? entitled : people);
}

export const organizerOf = (world, tournament) => someone(world, (person) => runs(person, tournament));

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
