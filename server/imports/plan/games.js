import { newId } from '../../storage/ids.js';
import { venueTime } from '../../tournaments/venueTime.js';
import { rowKey } from '../skips.js';
import { startOfDay } from '../values/dates.js';
import { memoized } from '../values/names.js';
import { groupBy } from './collections.js';
import { entryOf, poolMemberOf, poolOf } from './entries.js';
import { Meetings, pairKey, slotOf } from './slots.js';

const instantOf = memoized((key) => venueTime(...key.split(' ')).startTime);

function verdictOf({ result, entryA, entryB }) {
  const teamIds = { A: entryA.row.teamId, B: entryB.row.teamId };
  if (result.forfeit) return { type: 'forfeit', teamId: teamIds[result.forfeit] ?? null };
  if (result.winner) return { type: 'result', teamId: teamIds[result.winner] };
  return { type: 'result', scoreA: result.scoreA, scoreB: result.scoreB };
}

/** The same for a game whichever side is listed first. A win with no score may be a forfeit in another file. */
function outcomeKey({ teamAId, teamBId, scoreA, scoreB, winnerId }) {
  if (!scoreA && !scoreB) return `won by ${winnerId}`;
  return teamAId < teamBId ? `${scoreA}-${scoreB}` : `${scoreB}-${scoreA}`;
}

function listedGame(plan, record) {
  const { division, result } = record;
  const [entryA, entryB] = [record.teamA, record.teamB].map((name) => entryOf(plan, division, name));
  const [teamAId, teamBId] = [entryA.row.teamId, entryB.row.teamId];
  const winnerId =
    { A: teamAId, B: teamBId }[result.winner] ?? { A: teamBId, B: teamAId }[result.forfeit] ?? null;
  const outcome = outcomeKey({ teamAId, teamBId, winnerId, scoreA: result.scoreA, scoreB: result.scoreB });
  const { poolKey, roundKey, day, time } = slotOf(plan.draft, record);
  // Spelt out in full, since spreading objects is most of the cost of planning a large file.
  return { poolKey, roundKey, day, time, record, result, entryA, entryB, teamAId, teamBId, outcome };
}

/** The columns that say where and when. */
function placeAndTime(plan, { record, entryA, entryB }) {
  const { division, day, time } = record;
  const pool = record.pool ? poolOf(plan, division, record.pool) : null;
  if (pool) for (const entry of [entryA, entryB]) poolMemberOf(plan, division, pool, entry);
  return {
    poolId: pool?.row.id ?? null,
    stage: pool && 'pool',
    label: record.round || null,
    field: record.field || null,
    startTime: day && time ? instantOf(`${day}T${time} ${division.tournament.timeZone}`) : null,
    day,
    time,
  };
}

function addGame(plan, game) {
  const { draft } = plan;
  const { teamAId, teamBId, poolKey, roundKey, record } = game;
  const { division } = record;
  const { poolId, stage, label, field, startTime, day, time } = placeAndTime(plan, game);
  const row = draft.insert('games', {
    id: newId(),
    tournamentId: division.tournament.id,
    divisionId: division.row.id,
    teamAId,
    teamBId,
    poolId,
    stage,
    label,
    field,
    startTime,
    day,
    time,
    verdict: verdictOf(game),
    // Dated in its own time, so that it neither opens a spirit form nor counts as news.
    finalAt: startOfDay(day ?? division.tournament.startDate),
  });
  if (plan.hasSpiritSheets) division.games.push({ row, poolKey, roundKey, day, time });
  division.newGameCount += 1;
  draft.added.games += 1;
  draft.touched.add(division);
}

/** A fuller file gives an imported game the pool, time and field that the first one lacked. */
function completeStored(plan, stored, game) {
  const isImported = stored.row.total === 1 && stored.row.authorId === null;
  if (isImported && plan.draft.fill('games', stored.row, placeAndTime(plan, game))) {
    plan.draft.touched.add(game.record.division);
  }
  plan.draft.skipped.add(game.record, 'already_there');
}

/** Why a row must give way to a stored game of the same teams with another result, if it must. */
function clashWith({ row }, game) {
  if (row.total !== 1 || row.authorId !== null) return 'scored_in_app';
  return game.time && row.time ? 'differs' : null;
}

/** Marks each game that an earlier row already gave with that row's game, as `repeats`. */
function markRepeats(games, { kept, listsBothSides }) {
  const seen = new Meetings();
  for (const game of games) {
    // Where every game is listed from both sides, a third row is a rematch.
    const pairsUp = (first) => !listsBothSides || (first.teamAId !== game.teamAId && !first.isPaired);
    const first = seen.find(game, (other) => other.outcome === game.outcome && pairsUp(other));
    if (first) first.isPaired = true;
    if (first && !kept.has(rowKey(game.record))) game.repeats = first;
    else seen.add(game);
  }
}

function skipRepeat(draft, { record, repeats, teamAId }) {
  const code = repeats.teamAId === teamAId ? 'repeated' : 'other_side';
  draft.skipped.add(record, code, repeats.record.row, { keep: rowKey(record), label: labelOf(record) });
}

const labelOf = ({ teamA, teamB, result }) =>
  'scoreA' in result ? `${teamA} ${result.scoreA}–${result.scoreB} ${teamB}` : `${teamA} – ${teamB}`;

/** Each stored game accounts for one row at most, so a real rematch still gets in. */
function planMeetings(plan, games, storedGames) {
  const stored = new Meetings(storedGames);
  const claimed = new Set();
  function claim(game, accept) {
    const found = stored.find(game, (other) => !claimed.has(other) && accept(other));
    if (found) claimed.add(found);
    return found;
  }
  const firstsFirst = [...games.filter((game) => !game.repeats), ...games.filter((game) => game.repeats)];
  for (const game of firstsFirst) {
    game.same = claim(game, ({ row }) => row.outcome !== null && outcomeKey(row) === game.outcome);
  }
  for (const game of firstsFirst) {
    const rival = !game.same && !game.repeats && claim(game, (other) => clashWith(other, game));
    if (game.same) completeStored(plan, game.same, game);
    else if (game.repeats) skipRepeat(plan.draft, game);
    else if (rival) plan.draft.skipped.add(game.record, clashWith(rival, game));
    else game.isNew = true;
  }
}

function isListedFromBothSides(games) {
  const sideOf = (teamId, otherId, { outcome }) => `${teamId} ${otherId} ${outcome}`;
  const sides = new Set(games.map((game) => sideOf(game.teamAId, game.teamBId, game)));
  const mirrored = games.filter((game) => sides.has(sideOf(game.teamBId, game.teamAId, game)));
  return sides.size >= 6 && mirrored.length >= games.length * 0.9;
}

export function planGames(plan, records) {
  const { draft } = plan;
  const kept = new Set(draft.options.keepRows);
  for (const [division, own] of groupBy(records, (record) => record.division)) {
    const listed = own.map((record) => listedGame(plan, record));
    const games = listed.filter(({ record, teamAId, teamBId }) => {
      if (teamAId === teamBId) draft.skipped.add(record, 'same_team', record.teamA);
      return teamAId !== teamBId;
    });
    const stored = groupBy(division.games, ({ row }) => pairKey(row.teamAId, row.teamBId));
    const listsBothSides = isListedFromBothSides(games);
    for (const [pair, meetings] of groupBy(games, (game) => pairKey(game.teamAId, game.teamBId))) {
      markRepeats(meetings, { kept, listsBothSides });
      planMeetings(plan, meetings, stored.get(pair));
    }
    for (const game of games) if (game.isNew) addGame(plan, game);
  }
}
