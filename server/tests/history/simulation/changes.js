import { correct, inventScore } from './games.js';
import { survivorOf } from './truth.js';
import { signIn } from './world.js';

const entriesIn = ({ tournaments }) => tournaments.flatMap(({ entries }) => entries);
const seatsIn = (world) => entriesIn(world).flatMap((entry) => entry.seats.map((seat) => ({ entry, seat })));
const seatsOf = (world, profile) =>
  seatsIn(world).filter(({ seat }) => seat.listed && survivorOf(seat.profile) === profile);
const finishedGames = ({ tournaments }) =>
  tournaments.flatMap((tournament) =>
    tournament.games.filter(({ score, live }) => score && !live).map((game) => ({ tournament, game })),
  );

/** The people with a career, each once. */
const people = (world) =>
  world.profiles.filter((profile) => !profile.erased && seatsOf(world, profile).length > 0);

async function signInAs(world, profile) {
  const email = `${profile.id}@example.org`;
  if (!profile.client) {
    await world.admin.patch(`/admin/players/${profile.id}`, { email });
    profile.client = await signIn(world.server, email);
  }
  return profile.client;
}

/** Each is something that people do to a history afterwards. It gives what it did, or nothing if it could not. */
export const CHANGES = {
  async creditAnew(world) {
    const { tournament, game } = world.random.pick(finishedGames(world)) ?? {};
    const point = game?.kind === 'points' && world.random.pick(game.points);
    if (!point) return;
    const [scorer, thrower] = point.lines[point.by].toReversed();
    if (scorer.profile === thrower.profile) return;
    const credit = { scorerId: scorer.profile.id, assistId: thrower.profile.id };
    await correct(tournament.organizer, game, { type: 'amend', targetEventId: point.eventId, ...credit });
    Object.assign(point, { scorer, thrower });
    return `a goal of ${tournament.name} to ${scorer.profile.name}`;
  },

  async overturnLeagueGame(world) {
    const games = finishedGames(world).filter(
      ({ tournament }) => tournament.isLeague && !tournament.wasOverturned,
    );
    const { tournament, game } = world.random.pick(games) ?? {};
    if (!game) return;
    tournament.wasOverturned = true;
    if (world.random.chance(0.5)) {
      game.score = inventScore(world.random);
      await correct(world.admin, game, { type: 'result', scoreA: game.score[0], scoreB: game.score[1] });
    } else {
      await correct(world.admin, game, { type: 'forfeit', teamId: game.sides[0].team.id });
      Object.assign(game, { kind: 'forfeit', score: null, box: null });
    }
    return `${tournament.name}: ${game.score ?? 'a forfeit'}`;
  },

  async listLatePlayer(world) {
    const { entry, seat } = seatsIn(world).find(({ seat }) => !seat.listed) ?? {};
    if (!seat) return;
    const listing = { tournamentId: entry.tournament.id, teamId: entry.team.id, playerId: seat.profile.id };
    await entry.tournament.organizer.post('/admin/roster-entries', listing);
    seat.listed = true;
    return seat.profile.name;
  },

  async renameTeam(world) {
    const team = survivorOf(world.random.pick(world.teams));
    const name = `${team.name} ${world.steps.length}`;
    await world.admin.patch(`/admin/teams/${team.id}`, { name });
    team.name = name;
    for (const entry of entriesIn(world)) {
      if (survivorOf(entry.team) === team && entry.tournament.when !== 'past') entry.name = name;
    }
    return name;
  },

  async mergeTeams(world) {
    const teams = world.teams.filter(({ into }) => !into);
    if (teams.length <= 5) return;
    const [keep, merge] = world.random.draw([world.random.pick(teams.slice(0, -1)), teams.at(-1)], 2);
    await world.admin.post('/admin/merges', { kind: 'team', keepId: keep.id, mergeId: merge.id });
    merge.into = keep;
    keep.inClub ||= merge.inClub;
    for (const entry of entriesIn(world)) if (survivorOf(entry.team) === keep) entry.inClub = keep.inClub;
    return `${merge.name} into ${keep.name}`;
  },

  async mergePlayers(world) {
    const pair = world.random.draw(people(world), 2);
    const reply = await world.admin.post('/admin/merges', {
      kind: 'player',
      keepId: pair[0].id,
      mergeId: pair[1].id,
    });
    const [keep, merge] = reply.keep.id === pair[0].id ? pair : pair.toReversed();
    merge.into = keep;
    world.merges.push({ id: reply.id, merge });
    return `${merge.name} into ${keep.name}`;
  },

  async unmergePlayers(world) {
    const edge = world.random.pick(world.merges);
    if (!edge || survivorOf(edge.merge).erased) return;
    await world.admin.delete(`/admin/merges/${edge.id}`);
    world.merges.splice(world.merges.indexOf(edge), 1);
    edge.merge.into = null;
    return edge.merge.name;
  },

  async splitPlayer(world) {
    const profile = world.random.pick(people(world));
    const seats = seatsOf(world, profile);
    const { tournament } = world.random.pick(seats).entry;
    const { newId } = await world.admin.post('/admin/splits', {
      playerId: profile.id,
      tournamentIds: [tournament.id],
    });
    world.profiles.push({ id: newId, name: profile.name });
    for (const { entry, seat } of seats) {
      if (entry.tournament === tournament)
        Object.assign(seat, { profile: world.profiles.at(-1), disowned: false });
    }
    return `${profile.name} at ${tournament.name}`;
  },

  async sayNotMe(world) {
    const profile = world.random.pick(people(world));
    const herself = await signInAs(world, profile);
    const listing = world.random.pick((await herself.get('/me/entries')).entries);
    const seats = seatsOf(world, profile).filter(
      ({ entry }) => entry.tournament.id === listing?.tournamentId,
    );
    if (seats.length !== 1) return;
    await herself.put(`/me/entries/${listing.rosterEntryId}`, { disowned: true });
    seats[0].seat.disowned = true;
    return `${profile.name} at ${seats[0].entry.tournament.name}`;
  },

  async eraseAccount(world) {
    const profile = world.random.pick(people(world));
    await (await signInAs(world, profile)).delete('/me');
    profile.erased = true;
    return profile.name;
  },

  async confirmEntry(world) {
    const entry = entriesIn(world).find(({ confirmed }) => !confirmed);
    if (!entry) return;
    await world.admin.post('/me/inbox/answers', { kind: 'entry', id: entry.id, accept: true });
    entry.confirmed = true;
    return entry.name;
  },

  async publishDraft(world) {
    const draft = world.tournaments.find(({ isDraft }) => isDraft);
    if (!draft) return;
    await world.admin.patch(`/admin/tournaments/${draft.id}`, { status: 'finished' });
    draft.isDraft = false;
    return draft.name;
  },
};

// The product refuses some merges and splits, and a refusal must leave every figure as it was.
const MAY_BE_REFUSED = /merge|split/i;

export async function changeSomething(world) {
  const name = world.random.pick(Object.keys(CHANGES));
  try {
    const done = await CHANGES[name](world);
    if (done) world.steps.push(`${name}: ${done}`);
  } catch (error) {
    if (!MAY_BE_REFUSED.test(name) || !(error.status < 500)) throw error;
    world.steps.push(`${name}, refused: ${error.message}`);
  }
}
