// What an organizer does. Each step gets the weekend and what was last seen, and says what it did, or nothing.

const isReady = ({ status, teamAId, teamBId }) => status === 'scheduled' && teamAId && teamBId;
const isUnderWay = ({ game }) => game && game.status !== 'scheduled' && !game.cancelled;
const nameOf = ({ teamA, teamB }) => `${teamA?.name} v ${teamB?.name}`;
const mainGames = ({ division }, { games }) => games.filter(({ divisionId }) => divisionId === division.id);

const timetableOf = ({ tournament, random, fields, roundMinutes }, hour) => ({
  startTime: `${tournament.startDate}T${hour}:00`,
  fields: random.draw(fields, random.between(1, fields.length)),
  roundMinutes,
});

async function writeSheet({ desk, truth }, game, kind, winnerId = null) {
  const teamIds = [game.teamAId, game.teamBId];
  const [scoreA, scoreB] = teamIds.map((teamId) => (teamId === winnerId ? 15 : 10));
  const event = {
    played: { type: 'result', scoreA, scoreB },
    forfeit: { type: 'forfeit', teamId: winnerId && teamIds.find((teamId) => teamId !== winnerId) },
    cancel: { type: 'cancel' },
  }[kind];
  await desk.post(`/games/${game.id}/corrections`, { reason: 'Paper', events: [event] });
  truth.sheets.set(game.id, { teamIds, kind, winnerId });
  for (const teamId of teamIds) if (kind !== 'played' && teamId !== winnerId) truth.unlucky.add(teamId);
}

export async function schedulePools(weekend) {
  for (const poolId of weekend.poolIds) {
    await weekend.desk.attempt(
      'POST',
      `/admin/pools/${poolId}/round-robin`,
      timetableOf(weekend, '09'),
      'nothing_to_schedule',
    );
  }
  return { did: 'scheduled the pools', generated: true };
}

export async function seed(weekend, { slots, pools }) {
  const { desk, random, tournament, division } = weekend;
  if (slots.some(isUnderWay)) return null;
  const input = {
    ...timetableOf(weekend, '12'),
    divisionId: division.id,
    replace: true,
    placement: random.pick(
      weekend.truth.teamIds().length > 24 ? ['none', 'third'] : ['none', 'third', 'all'],
    ),
    advancePerPool:
      weekend.truth.teamIds().length > 60 ? 2 : random.pick([pools.length > 1 ? 1 : 2, 2, 3, undefined]),
  };
  const done = await desk.attempt(
    'POST',
    `/tournaments/${tournament.id}/bracket/seed`,
    input,
    'too_few_teams',
  );
  return done && { did: `seeded ${input.advancePerPool} a pool, ${input.placement}`, generated: true };
}

/** Plays the next games. When `fallible`, a team may not turn up, and a sheet may be copied the wrong way round. */
export async function play(weekend, seen, { fallible = true } = {}) {
  const { random, truth } = weekend;
  const ready = seen.games.filter(isReady);
  const games = fallible ? ready.slice(0, random.between(1 + (ready.length >> 2), ready.length)) : ready;
  for (const game of games) {
    const teamIds = [game.teamAId, game.teamBId];
    const stronger = truth.strongestOf(teamIds);
    const luck = fallible ? random.between(1, 100) : 100;
    if (luck <= 4) await writeSheet(weekend, game, 'forfeit', random.pick([...teamIds, ...teamIds, null]));
    else if (luck <= 6) await writeSheet(weekend, game, 'cancel');
    else if (luck <= 18) {
      await writeSheet(
        weekend,
        game,
        'played',
        teamIds.find((teamId) => teamId !== stronger),
      );
      truth.miscopied.add(game.id);
    } else await writeSheet(weekend, game, 'played', stronger);
  }
  return games.length > 0 && { did: `entered ${games.length} results` };
}

export async function overturn(weekend, seen) {
  const { truth, random } = weekend;
  const game = random.pick(seen.games.filter(({ id, cancelled }) => truth.miscopied.has(id) && !cancelled));
  if (!game) return null;
  await writeSheet(weekend, game, 'played', truth.strongestOf([game.teamAId, game.teamBId]));
  truth.miscopied.delete(game.id);
  return { did: `overturned ${nameOf(game)}`, overturnedId: game.id };
}

export async function withdraw(weekend, seen) {
  const { desk, random, truth } = weekend;
  const { entryId, teamId, name } = random.pick(seen.placings.rows);
  if (truth.withdrawn.has(teamId) || truth.teamIds().length - truth.withdrawn.size < 4) return null;
  const unplayed = random.pick(['forfeit', 'cancel']);
  await desk.confirm(`/admin/entries/${entryId}/withdrawal`, { unplayed });
  truth.withdrawn.add(teamId);
  truth.unlucky.add(teamId);
  for (const { id, teamAId, teamBId } of seen.games.filter((game) => game.poolId && isReady(game))) {
    const teamIds = [teamAId, teamBId];
    const winnerId = unplayed === 'forfeit' ? teamIds.find((other) => other !== teamId) : null;
    if (!teamIds.includes(teamId)) continue;
    truth.sheets.set(id, { teamIds, kind: unplayed, winnerId });
    if (!winnerId) teamIds.forEach((other) => truth.unlucky.add(other));
  }
  return { did: `withdrew ${name}, ${unplayed}` };
}

export async function addLateTeam(weekend, { pools }) {
  const pool = weekend.random.pick(pools);
  if (!pool || weekend.truth.teamIds().length >= 64) return null;
  const input = { name: `Late ${++weekend.lateCount}`, ...timetableOf(weekend, '09') };
  const done = await weekend.desk.confirm(`/admin/pools/${pool.id}/late-team`, input, 'pool_has_fed_bracket');
  if (done) weekend.truth.addTeam(done.teamId);
  return done && { did: `added a late team to ${pool.name}`, generated: true };
}

export async function rain({ desk, random, tournament, fields }, { games }) {
  const next = random.pick(games.filter(({ status, day }) => status === 'scheduled' && day));
  if (!next) return null;
  const input = {
    day: next.day,
    fromTime: next.time,
    ...random.pick([
      { minutes: 120, laterDays: true },
      { minutes: 30, field: next.field },
      { toDay: tournament.endDate, minutes: 15 },
      { field: next.field, toField: random.pick(fields) },
    ]),
  };
  await desk.confirm(`/admin/tournaments/${tournament.id}/delay`, input);
  return { did: `delayed ${JSON.stringify(input)}` };
}

/** Time runs short, so a few of the teams that have not lost in the bracket play on. */
export async function shorten(weekend, seen) {
  const { desk, random, truth, tournament, division } = weekend;
  const played = seen.slots.filter(isUnderWay).map(({ game }) => game);
  const beaten = played.flatMap(({ teamAId, teamBId, winnerId }) =>
    [teamAId, teamBId].filter((id) => id !== winnerId),
  );
  const alive = [...new Set(played.map(({ winnerId }) => winnerId))].filter(
    (id) => id && !beaten.includes(id) && !truth.withdrawn.has(id),
  );
  if (alive.length < 2) return null;
  const teamIds = random.draw(alive, random.between(2, 4));
  const input = {
    ...timetableOf(weekend, '12'),
    divisionId: division.id,
    replace: true,
    teamIds,
    placement: random.pick(['none', 'third']),
  };
  if (!(await desk.attempt('POST', `/tournaments/${tournament.id}/bracket/seed`, input, 'final_started')))
    return null;
  for (const teamId of truth.teamIds()) if (!teamIds.includes(teamId)) truth.unlucky.add(teamId);
  return { did: `shortened to ${teamIds.length} teams, ${input.placement}`, generated: true };
}

export async function settleTie({ desk, truth }, { dashboard, pools }) {
  const pool = pools.find(({ id }) => dashboard.unsettledPools.some(({ poolId }) => poolId === id));
  if (!pool) return null;
  const ranks = pool.rows.flatMap(({ teamId, shared }, index) =>
    shared ? [{ teamId, rank: index + 1 }] : [],
  );
  await desk.attempt('PUT', `/admin/pools/${pool.id}/ranks`, { ranks });
  for (const { teamId } of ranks) truth.unlucky.add(teamId);
  return { did: `settled a tie in ${pool.name}` };
}

/** A game that was kept has brought one team to both sides, so a team that is free that round stands in. */
async function recast({ desk, truth }, { slots }, { id, round, position }) {
  const seatedIds = slots
    .filter((slot) => slot.round === round)
    .flatMap(({ sideA, sideB }) => [sideA.team?.teamId, sideB.team?.teamId]);
  const teamId = truth.teamIds().find((other) => !seatedIds.includes(other));
  await desk.attempt('PATCH', `/admin/bracket-slots/${id}`, { sourceB: { kind: 'team', teamId } });
  return { did: `recast R${round}-${position}` };
}

export async function settleFlag(weekend, seen) {
  const { desk, random, truth } = weekend;
  const { flaggedSlots, stalledSlots } = seen.dashboard;
  const waiting = [...flaggedSlots, ...stalledSlots];
  const item = random.chance(0.8) ? waiting[0] : random.pick(waiting);
  if (!item) return null;
  const slot = seen.slots.find(({ id }) => id === item.slotId);
  if (slot.meetsItself && slot.game.status === 'scheduled') return recast(weekend, seen, slot);
  const action = flaggedSlots.includes(item) && random.chance(0.3) ? 'keep' : 'replay';
  await desk.post(`/admin/bracket-slots/${item.slotId}/resolve`, { action });
  const game = mainGames(weekend, seen).find(({ id }) => id === item.gameId);
  if (action === 'keep') truth.keptAWrongGame = true;
  else truth.sheets.set(game.id, { teamIds: [game.teamAId, game.teamBId], kind: 'cancel', winnerId: null });
  return { did: `${action} R${slot.round}-${slot.position} ${nameOf(game)}`, generated: action === 'replay' };
}
