import { memoize } from 'es-toolkit';
import { newId } from '../../storage/ids.js';
import { venueTime } from '../../tournaments/venueTime.js';
import { rowKey } from '../skips.js';
import { startOfDay } from '../values/dates.js';
import { describeGame, turnedRound, winnerOf } from '../values/results.js';
import { groupBy } from './collections.js';
import { entryOf, poolMemberOf, poolOf } from './entries.js';
import { outcomeKey, sortOutGames } from './meetings.js';

const GAMES_SHOWN = 6;
const instantOf = memoize((key) => venueTime(...key.split(' ')).startTime);

/** The event that gives a game its result. `firstId` is the team on side A of the game that it goes to. */
function verdictOf({ record: { result }, teamAId, teamBId }, firstId = teamAId) {
  const teamIds = { A: teamAId, B: teamBId };
  if (result.forfeit) return { type: 'forfeit', teamId: teamIds[result.forfeit] ?? null };
  if (result.winner) return { type: 'result', teamId: teamIds[result.winner] };
  const { scoreA, scoreB } = firstId === teamAId ? result : turnedRound(result);
  return { type: 'result', scoreA, scoreB };
}

function listedGame(plan, record) {
  const { division, result } = record;
  const [entryA, entryB] = [entryOf(plan, division, record.teamA), entryOf(plan, division, record.teamB)];
  const [teamAId, teamBId] = [entryA.row.teamId, entryB.row.teamId];
  const winnerId = { A: teamAId, B: teamBId }[winnerOf(result)] ?? null;
  const outcome = outcomeKey({ teamAId, teamBId, winnerId, scoreA: result.scoreA, scoreB: result.scoreB });
  const { poolKey, roundKey, day, time } = plan.slotOf(record);
  // Spelt out in full, since spreading objects is most of the cost of planning a large file.
  return { poolKey, roundKey, day, time, record, entryA, entryB, teamAId, teamBId, winnerId, outcome };
}

/** The columns that say where and when. */
function placeAndTime(plan, { record, entryA, entryB }, needsPool = true) {
  const { division, day, time } = record;
  const pool = needsPool && record.pool ? poolOf(plan, division, record.pool) : null;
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
  const { teamAId, teamBId, winnerId, poolKey, roundKey, record } = game;
  const { division } = record;
  const { poolId, stage, label, field, startTime, day, time } = placeAndTime(plan, game);
  const row = {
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
    winnerId,
    // Dated in its own time, so that it neither opens a spirit form nor counts as news.
    finalAt: startOfDay(day ?? division.tournament.startDate),
  };
  draft.games.set(row, { row, verdict: verdictOf(game), boxScore: null });
  division.games.push({ row, poolKey, roundKey, day, time, record, isChanged: true });
  draft.added.games += 1;
  draft.touched.add(division);
  return 'new';
}

/** A fuller file gives a stored result the pool, round, time and field that the first one lacked. */
function completeStored(plan, stored, game) {
  if (stored.row.isScoredInApp) return;
  stored.record = game.record;
  stored.isChanged ||= !stored.roundKey && Boolean(game.roundKey);
  stored.roundKey ||= game.roundKey;
  const known = placeAndTime(plan, game, !stored.row.poolId && !stored.row.stage);
  if (plan.draft.fill('games', stored.row, known)) plan.draft.touched.add(game.record.division);
}

function replaceResult(plan, stored, game) {
  const { draft } = plan;
  draft.appends.push({ gameId: stored.row.id, fields: verdictOf(game, stored.row.teamAId) });
  draft.added.corrections += 1;
  draft.touched.add(game.record.division);
  stored.row.winnerId = game.winnerId;
  stored.isChanged = true;
  completeStored(plan, stored, game);
  return 'replaced';
}

/** Adds a game, corrects a stored one, or logs why not. Gives what became of it. */
function planGame(plan, game) {
  const { record, same, repeats, rival, choice } = game;
  const skip = (code, ...more) => {
    plan.draft.skipped.add(record, code, ...more);
    return code;
  };
  if (same) {
    completeStored(plan, same, game);
    return skip('already_there');
  }
  if (repeats) {
    const code = repeats.teamAId === game.teamAId ? 'repeated' : 'other_side';
    return skip(code, repeats.record.row, { keep: rowKey(record), label: describeGame(record) });
  }
  if (game.isDropped) return skip('disputed');
  if (!rival || choice === 'both') return addGame(plan, game);
  if (choice === 'replace') return replaceResult(plan, rival, game);
  return skip(rival.row.isScoredInApp ? 'scored_in_app' : 'differs');
}

export function planGames(plan, records) {
  for (const [division, own] of groupBy(records, (record) => record.division)) {
    const games = own
      .map((record) => listedGame(plan, record))
      .filter(({ record, teamAId, teamBId }) => {
        if (teamAId === teamBId) plan.draft.skipped.add(record, 'same_team', record.teamA);
        return teamAId !== teamBId;
      });
    sortOutGames(plan, division, games);
    for (const game of games) game.status = planGame(plan, game);
    if (plan.draft.options.dryRun)
      division.firstGames = games.filter(({ repeats }) => !repeats).slice(0, GAMES_SHOWN);
  }
}
