import { createRandom } from '../../../sample/random.js';

/*
 * The true history is plain objects, and each step changes it beside the call that tells the server.
 *
 * profile, team  {id, name, into}: `into` is the record that it was merged into.
 * tournament     {id, year, startDate, season, series, type, entries, games, pool?, when, isDraft, isOutsiders}
 * entry          {tournament, team, name, inClub, confirmed, place, seats}
 * seat           {profile, listed, disowned, totals?}: a place on a roster, or someone who played without one.
 * game           {id, sides, stage, kind, score, points, linesKept, pullKept, live, box}
 */

const TEAM_NAMES = ['Condors', 'Otters', 'Pumas', 'Ibises', 'Jaguars'];
const SQUAD_SIZE = 4;

/** Calls the server in this process. A refusal throws, with its `status`. */
export function clientOf({ app }, token) {
  const call = (method) => async (url, payload) => {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await app.inject({ method, url, payload, headers });
    if (reply.statusCode >= 400) {
      throw Object.assign(new Error(`${method} ${url}: ${reply.body}`), { status: reply.statusCode });
    }
    return reply.headers['content-type']?.includes('json') ? reply.json() : reply.rawPayload;
  };
  return Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, call(verb)]));
}

export async function signIn(server, email) {
  const { token, user } = await server.signIn(email);
  return { ...clientOf(server, token), user };
}

export async function newProfile(world) {
  const name = `Player ${world.profiles.length}`;
  const { id } = await world.admin.post('/admin/players', { name, gender: 'woman' });
  world.profiles.push({ id, name });
  return world.profiles.at(-1);
}

export async function newWorld(server, seed) {
  const admin = await signIn(server, 'admin@example.org');
  const found = (kind) => admin.post('/admin/organizations', { kind, name: `The ${kind}`, country: 'CO' });
  const world = {
    server,
    admin,
    random: createRandom(seed),
    league: await found('league'),
    club: await found('club'),
    profiles: [],
    teams: [],
    tournaments: [],
    merges: [],
    steps: [],
  };
  for (const [index, name] of TEAM_NAMES.entries()) {
    const inClub = index < 2;
    const { id } = await admin.post('/admin/teams', {
      name,
      country: 'CO',
      clubId: inClub ? world.club.id : null,
    });
    const squad = [];
    while (squad.length < SQUAD_SIZE) squad.push(await newProfile(world));
    world.teams.push({ id, name, inClub, squad });
  }
  return world;
}
