import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { hasPlayed, winsOf } from './truth.js';

const teamsOf = ({ teamAId, teamBId }) => [teamAId, teamBId].filter(Boolean);
const wasPlayed = (game) => game && game.status !== 'scheduled' && !game.cancelled;
const describe = (game) => `${game.teamA?.name} v ${game.teamB?.name} at ${game.startTime} on ${game.field}`;
const takesFrom = (slot, earlier) =>
  [slot.sideA, slot.sideB].some(
    ({ source }) => source.round === earlier.round && source.position === earlier.position,
  );

function checkTimetable({ roundMinutes }, { games, slots, dashboard }, before, { generated }) {
  const onTheDay = games.filter(
    (game) => game.startTime && !game.cancelled && !game.walkover && game.outcome !== 'forfeit',
  );
  const gap = (game, later) => (Date.parse(later.startTime) - Date.parse(game.startTime)) / 60_000;
  const stood = new Set(before.games.map(({ id, startTime, field }) => `${id} ${startTime} ${field}`));
  const isNew = ({ id, startTime, field }) => generated && !stood.has(`${id} ${startTime} ${field}`);
  const listed = new Set(dashboard.clashes.flatMap(({ gameId, otherGameId }) => [gameId, otherGameId]));
  const isCut = dashboard.clashCount > dashboard.clashes.length;

  for (const game of onTheDay.filter(({ status }) => status !== 'final')) {
    const shares = (other) =>
      other.field === game.field || teamsOf(other).some((id) => teamsOf(game).includes(id));
    const rival = onTheDay.find(
      (other) => other !== game && shares(other) && Math.abs(gap(game, other)) < roundMinutes,
    );
    const slot = slots.find(({ gameId }) => gameId === game.id);
    const feeds = (other) =>
      [slot.sideA, slot.sideB].some(({ source }) => source.poolId && source.poolId === other.poolId) ||
      slots.some((earlier) => earlier.gameId === other.id && takesFrom(slot, earlier));
    const late =
      slot &&
      onTheDay.find((other) => other.status !== 'final' && feeds(other) && gap(other, game) < roundMinutes);
    if (!rival && !late) continue;
    const clash = `${describe(game)} clashes with ${describe(rival ?? late)}`;
    assert.ok(!isNew(game), `generated: ${clash}`);
    assert.ok(listed.has(game.id) || isCut, `not listed: ${clash}`);
  }
}

function checkResults({ truth }, { games, pools }) {
  for (const game of games) {
    const sheet = truth.sheets.get(game.id);
    if (sheet)
      assert.deepEqual(
        [game.winnerId, game.cancelled],
        [sheet.winnerId, sheet.kind === 'cancel'],
        describe(game),
      );
    else if (game.status === 'scheduled') {
      assert.ok(
        !teamsOf(game).some((id) => truth.withdrawn.has(id)),
        `a withdrawn team is due in ${describe(game)}`,
      );
    }
  }
  for (const { id, rows } of pools) {
    const sheets = games
      .filter(({ poolId }) => poolId === id)
      .flatMap((game) => truth.sheets.get(game.id) ?? []);
    const inTable = rows.filter(({ withdrawn, absent }) => !withdrawn && !absent);
    const wins = inTable.map(({ teamId }) => sheets.filter(({ winnerId }) => winnerId === teamId).length);
    assert.deepEqual(
      wins,
      wins.toSorted((a, b) => b - a),
      'a table is not in order of wins',
    );
    const pairings = games.filter(({ poolId }) => poolId === id).map((game) => teamsOf(game).sort().join());
    assert.equal(new Set(pairings).size, pairings.length, 'a pairing was scheduled twice');
  }
}

function checkFlags({ slots }, before, { overturnedId }) {
  const source = before.slots.find(
    ({ gameId, flagged }) => overturnedId && gameId === overturnedId && !flagged,
  );
  if (!source) return;
  const following = [source];
  for (const slot of slots) {
    if (!wasPlayed(slot.game) || !following.some((earlier) => takesFrom(slot, earlier))) continue;
    following.push(slot);
    const wasFlagged = before.slots.find(({ id }) => id === slot.id).flagged;
    assert.ok(
      slot.flagged || wasFlagged,
      `R${slot.round}-${slot.position} follows an overturned result unflagged`,
    );
  }
}

function checkPlaces({ truth }, { placings, slots }) {
  const placed = placings.rows.filter(({ place }) => place !== null);
  const placeOf = (id) => placed.find(({ teamId }) => teamId === id)?.place;
  const shown = placed.map(({ place, name }) => `${place} ${name}`).join(', ');
  const flagged = slots.filter((slot) => slot.flagged);
  // A team that won its place by forfeits alone leaves that place empty.
  const hasGap = truth.teamIds().some((id) => !hasPlayed(truth, id) && winsOf(truth, id) > 0);
  const isWhole = !placings.provisional && !hasGap && placed[0]?.place === 1;
  for (const { teamId, place, name } of placed) {
    const above = placed.filter((other) => other.place < place).length;
    assert.ok(isWhole ? place === above + 1 : place > above, `not a ranking: ${shown}`);
    assert.ok(hasPlayed(truth, teamId), `${name} has a place and played no game`);
    assert.ok(!flagged.some(({ game }) => teamsOf(game).includes(teamId)), `${name}'s place rests on a flag`);
  }
  assert.ok(placed.filter(({ place }) => place === 1).length <= 1, `two champions: ${shown}`);
  assert.ok(flagged.length === 0 || placings.provisional);

  const final = slots.findLast(({ place, loserPlace }) => place === 1 && loserPlace === 2)?.game;
  const championId = final?.winnerId;
  if (championId && flagged.length === 0 && hasPlayed(truth, championId)) {
    assert.equal(placeOf(championId), 1, `the final's winner is not first: ${shown}`);
  }
  const lastGameOf = (id) =>
    slots.findLast(({ game }) => wasPlayed(game) && teamsOf(game).includes(id))?.game;
  for (const { game, place } of slots.filter(
    (slot) => slot.game?.winnerId && isWhole && !truth.keptAWrongGame,
  )) {
    const loserId = teamsOf(game).find((id) => id !== game.winnerId);
    const wentOut = place === 1 && lastGameOf(loserId) === game && !truth.withdrawn.has(game.winnerId);
    if (wentOut)
      assert.ok(
        !(placeOf(game.winnerId) >= placeOf(loserId)),
        `${describe(game)} is not borne out: ${shown}`,
      );
  }
}

function checkAgreement({ truth }, { games, slots, placings, dashboard, report, medals }) {
  const counted = [...truth.sheets.values()].filter(({ kind }) => kind !== 'cancel');
  assert.equal(dashboard.counts.final, counted.length);
  assert.deepEqual(
    dashboard.flaggedSlots.map(({ slotId }) => slotId),
    slots.filter(({ flagged }) => flagged).map(({ id }) => id),
  );

  const placed = placings.rows.filter(({ place }) => place !== null);
  const lines = parse(report, { bom: true, relaxColumnCount: true });
  const first = lines.findIndex(([title]) => title.startsWith('Main · ') && /placings/i.test(title)) + 2;
  const printed = first > 1 ? lines.slice(first, first + placed.length) : [];
  assert.deepEqual(
    printed.map(([place, name]) => `${place} ${name}`),
    placed.map(({ place, name }) => `${place} ${name}`),
  );
  const awaited = games.some(({ status, walkover }) => status !== 'final' && !walkover);
  assert.equal(/provisional/i.test(report), awaited || placings.provisional, 'the report’s “provisional”');

  const won = medals.flatMap((row) =>
    ['gold', 'silver', 'bronze'].flatMap((medal, at) => (row[medal] ? [`${at + 1} ${row.name}`] : [])),
  );
  const podium = placed.filter(({ place }) => place <= 3).map(({ place, name }) => `${place} ${name}`);
  assert.deepEqual(won.sort(), podium.sort(), 'the medal table');
}

export function checkStep(weekend, seen, before, step) {
  checkTimetable(weekend, seen, before, step);
  checkResults(weekend, seen);
  checkFlags(seen, before, step);
  checkPlaces(weekend, seen);
  checkAgreement(weekend, seen);
}

/** Once every sheet is right and every wrong game replayed, the strongest team has won, unless luck stopped it. */
export function checkEnd({ truth }, { placings, slots }) {
  assert.equal(
    placings.provisional,
    false,
    'the organizer has nothing left to do, and the places are provisional',
  );
  const strongestId = truth.strongestOf(truth.teamIds());
  if (
    slots.length === 0 ||
    truth.keptAWrongGame ||
    truth.unlucky.has(strongestId) ||
    !hasPlayed(truth, strongestId)
  )
    return;
  const wasReseeded = slots.some(({ round, sideA }) => round > 1 && sideA.source.kind === 'team');
  if (!wasReseeded)
    assert.equal(
      placings.rows.find(({ place }) => place === 1)?.teamId,
      strongestId,
      'the strongest team is not first',
    );
}
