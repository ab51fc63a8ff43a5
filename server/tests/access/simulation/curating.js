import assert from 'node:assert/strict';
import { apiClient } from '../../support/api.js';
import { fileForm } from '../../support/scene.js';
import { someone } from './hosting.js';
import { bearersIn, managesPlayer, noteMerge, openProfiles, profileOf, survivorOf } from './model.js';

const managerOf = (world, player) => someone(world, (person) => managesPlayer(world, person, player));

/** Hides a name, shows it, or changes it. */
export function editPlayer(world) {
  const player = world.random.pick(world.players.filter(({ mergedInto }) => !mergedInto));
  if (!player) return undefined;
  const person = managerOf(world, player);
  const changes = world.random.chance(0.7) ? { hidden: world.random.chance(0.7) } : { name: world.newName() };
  return world.attempt(person, `PATCH /admin/players/${player.id}`, changes, {
    allowed: managesPlayer(world, person, player),
    then: () => Object.assign(player, changes),
  });
}

export function merge(world) {
  const first = world.random.pick(openProfiles(world));
  if (!first) return undefined;
  const person = managerOf(world, first);
  const others = openProfiles(world).filter((each) => each !== first);
  const second = world.random.pick(others.filter((each) => managesPlayer(world, person, each))) ?? others[0];
  if (!second) return undefined;
  return world.attempt(
    person,
    'POST /admin/merges',
    { kind: 'player', keepId: first.id, mergeId: second.id },
    {
      allowed: [first, second].every((each) => managesPlayer(world, person, each)),
      unless: ['two_emails', 'hidden_name'],
      then: ({ id, keep }) =>
        noteMerge(world, id, ...(keep.id === first.id ? [first, second] : [second, first])),
    },
  );
}

export function unmerge(world) {
  const edge = world.random.pick(world.merges);
  if (!edge) return undefined;
  const survivor = survivorOf(edge.keep);
  const person = managerOf(world, survivor);
  return world.attempt(person, `DELETE /admin/merges/${edge.id}`, undefined, {
    allowed: [survivor, edge.merged].some((each) => managesPlayer(world, person, each)),
    then() {
      world.merges.splice(world.merges.indexOf(edge), 1);
      Object.assign(edge.merged, { mergedInto: null, hidden: edge.merged.hidden || survivor.hidden });
    },
  });
}

export function split(world) {
  const published = (player) =>
    world.listings.filter((each) => survivorOf(each.player) === player && !each.tournament.draft);
  const player = world.random.pick(openProfiles(world).filter((each) => published(each).length > 1));
  if (!player) return undefined;
  const listing = world.random.pick(published(player));
  if (published(player).some((each) => each !== listing && each.tournament === listing.tournament))
    return undefined;
  const person = managerOf(world, player);
  return world.attempt(
    person,
    'POST /admin/splits',
    { playerId: player.id, tournamentIds: [listing.tournament.id] },
    {
      allowed: managesPlayer(world, person, player),
      then({ id, newId }) {
        const { name, hidden, organization, creator } = player;
        const other = { id: newId, name, hidden, organization, creator };
        world.players.push(other);
        world.splits.push({ id, player, other, listing, listedAs: listing.player });
        // What was written in that tournament is about the other person from now on.
        for (const each of world.mentions)
          if (each.tournament === listing.tournament && each.player === listing.player) each.player = other;
        listing.player = other;
        noteFirstTournaments(world);
      },
    },
  );
}

function noteFirstTournaments({ players, listings }) {
  for (const player of players) player.first = listings.find((each) => each.player === player)?.tournament;
}

export function undoSplit(world) {
  const done = world.random.pick(world.splits);
  if (!done) return undefined;
  const { player, other, listing, listedAs } = done;
  const person = managerOf(world, survivorOf(player));
  return world.attempt(person, `DELETE /admin/splits/${done.id}`, undefined, {
    allowed: managesPlayer(world, person, survivorOf(player)),
    unless: ['split_outdated', 'in_use', 'already_exists'],
    then() {
      world.splits = world.splits.filter((each) => each !== done && each.player !== other);
      world.requests = world.requests.filter(({ record }) => record !== other);
      world.players.splice(world.players.indexOf(other), 1);
      for (const each of world.mentions) if (each.player === other) each.player = listedAs;
      if (listing.player === other) listing.player = listedAs;
      survivorOf(player).hidden ||= other.hidden;
      noteFirstTournaments(world);
    },
  });
}

export async function changeEmail(world) {
  const person = world.random.pick(world.people);
  const email = world.newEmail();
  await world.attempt(person, 'POST /me/email/codes', { email }, { allowed: true });
  const [ownCode, code] = [person.email, email].map(world.server.lastCode);
  await world.attempt(
    person,
    'POST /me/email',
    { email, ownCode, code },
    {
      allowed: true,
      then() {
        person.typed.add(email);
        for (const holder of [person, profileOf(world, person) ?? {}]) holder.email = email;
      },
    },
  );
}

export function erase(world) {
  const person = someone(world, (each) => profileOf(world, each));
  const profiles = bearersIn(world, profileOf(world, person));
  return world.attempt(person, 'DELETE /me', undefined, {
    allowed: true,
    unless: ['sole_admin'],
    then() {
      for (const each of profiles)
        Object.assign(each, { erased: true, hidden: true, account: null, email: null });
      for (const each of world.mentions) each.erased ||= profiles.includes(each.player);
      for (const each of [...world.organizations, ...world.tournaments])
        (each.admins ?? each.organizers).delete(person);
      world.requests = world.requests.filter(({ asker }) => asker !== person);
      world.people.splice(world.people.indexOf(person), 1);
      return world.signUp();
    },
  });
}

/** Imports a roster, or an earlier one again, which must add nobody whatever became of its players since. */
export async function importRoster(world) {
  const again = world.random.pick(world.imports);
  const organization = again?.organization ?? world.random.pick(world.organizations);
  const names = again?.names ?? [world.newName(), world.newName()];
  const [person] = organization.admins;
  const file = ['Tournament,Year,Team,Name', ...names.map((name) => `Old Open,1999,Elders,${name}`)].join(
    '\n',
  );
  world.steps.push(`${person.label} imports ${names}`);
  const path = `/admin/organizations/${organization.id}`;
  const { added } = await apiClient(world.server.url, person.token).post(
    `${path}/imports`,
    fileForm('old.csv', file),
  );
  assert.equal(added.players, again ? 0 : names.length);
  if (again) return;
  world.imports.push({ organization, names });
  const { players } = (await world.send(person, 'GET', `${path}/players?limit=200`)).body;
  for (const name of names) {
    world.players.push({ id: players.find((each) => each.name === name).playerId, name, organization });
  }
}
