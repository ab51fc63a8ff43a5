import { someone } from './hosting.js';
import {
  fileWith,
  isAdmin,
  managesPlayer,
  noteMerge,
  openProfiles,
  owns,
  profileOf,
  runs,
  survivorOf,
} from './model.js';

async function giveProfile(world, person, player) {
  const own = profileOf(world, person);
  if (!own) {
    person.displayName ??= player.name;
    return Object.assign(player, { account: person, email: person.email });
  }
  Object.assign(player, { email: null });
  own.hidden ||= player.hidden;
  const { merges } = (await world.send(person, 'GET', `/admin/merges?subjectId=${own.id}`)).body;
  return noteMerge(world, merges.find((edge) => edge.merge.id === player.id).id, own, player);
}

function give(world, { kind, record, organization, asker }) {
  world.requests = world.requests.filter((each) => each.record !== survivorOf(record));
  if (kind === 'claim') return giveProfile(world, asker, survivorOf(record));
  Object.assign(record, { organization, creator: null });
  return kind === 'tournament' && fileWith(record, asker, [...world.teams, ...world.players]);
}

const mayGive = (person, { kind, record }) => {
  if (kind === 'tournament') return !record.organization && runs(person, record);
  return record.organization ? isAdmin(person, record.organization) : record.creator === person;
};

function ask(world, request, path, body, expectation) {
  return world.attempt(request.asker, `POST ${path}`, body, {
    ...expectation,
    then({ id, waiting }) {
      if (!waiting) return give(world, request);
      if (request.kind === 'tournament') request.record.offeredTo.push(request.organization);
      world.requests = [...world.requests.filter((each) => each.id !== id), { ...request, id }];
      return undefined;
    },
  });
}

export function claim(world) {
  const record = world.random.pick(openProfiles(world).filter(({ account }) => !account));
  if (!record) return undefined;
  const request = { kind: 'claim', record, asker: world.random.pick(world.people) };
  return ask(
    world,
    request,
    '/me/claims',
    { playerId: record.id },
    { allowed: true, unless: ['nobody_to_ask'] },
  );
}

export function offer(world) {
  const kind = world.random.pick(['team', 'tournament']);
  const record = world.random.pick(world[`${kind}s`]);
  if (!record) return undefined;
  const request = { kind, record, organization: world.random.pick(world.organizations) };
  request.asker = someone(world, (person) => mayGive(person, request));
  const body = { kind, id: record.id, organizationId: request.organization.id };
  return ask(world, request, '/admin/handovers', body, { allowed: mayGive(request.asker, request) });
}

export function acceptRequest(world) {
  const request = world.random.pick(world.requests);
  if (!request) return undefined;
  const { kind, id, record, asker } = request;
  const mayAnswer = (person) =>
    kind === 'claim'
      ? !survivorOf(record).account && managesPlayer(world, person, survivorOf(record))
      : isAdmin(person, request.organization);
  const person = someone(world, mayAnswer);
  const stands = kind === 'claim' || mayGive(asker, request);
  return world.attempt(
    person,
    'POST /me/inbox/answers',
    { kind, id, accept: true },
    {
      allowed: mayAnswer(person) && stands,
      unless: stands ? [] : ['request_outdated'],
      then: () => give(world, request),
    },
  );
}

export function confirmEntry(world) {
  const entry = world.random.pick(world.entries.filter(({ confirmed }) => !confirmed));
  if (!entry) return undefined;
  const person = someone(world, (each) => owns(world, each, entry.team));
  const accept = world.random.chance(0.7);
  return world.attempt(
    person,
    'POST /me/inbox/answers',
    { kind: 'entry', id: entry.id, accept },
    {
      allowed: owns(world, person, entry.team) && !entry.tournament.draft,
      then: () => (entry.confirmed = accept),
    },
  );
}
