import { hasStarted, isFromSlot, isPlayed, slotKey, sourceKey, sourcesOf } from './bracket.js';

// A side of a slot is `{teamId, bye}`: a known team, nobody at all (a bye), or not known yet.
// It is `doubtful` when it comes through a flagged game, and `withdrawn` when its team will not turn up.
const UNKNOWN = Object.freeze({ teamId: null, bye: false });
const NOBODY = Object.freeze({ teamId: null, bye: true });
// From a game that the bracket has overtaken, but that is not cancelled and so may yet be played.
const MOOT = Object.freeze({ ...UNKNOWN, moot: true });
const sideOf = (teamId) => (teamId ? { teamId, bye: false } : UNKNOWN);
const isEmpty = (side) => Boolean(side.bye || side.withdrawn);

function poolSide({ poolId, rank }, tables) {
  const table = tables.find(({ id }) => id === poolId);
  const row = table?.rows[rank - 1];
  // A team that has left the pool, or never turned up in it, leaves a bye.
  if (!row || row.withdrawn || row.absent) return table?.complete ? NOBODY : UNKNOWN;
  return (table.complete || row.overruled) && !row.shared ? sideOf(row.teamId) : UNKNOWN;
}

/** Where one side at most turns up. `forfeitedIds` are the teams that gave the game up. */
function decideUnplayed(sides) {
  const withdrawn = sides.filter((side) => side.withdrawn);
  const winner = sides.find((side) => !isEmpty(side)) ?? NOBODY;
  const loser = winner.bye ? NOBODY : (withdrawn[0] ?? NOBODY);
  return { winner, loser, forfeitedIds: withdrawn.map(({ teamId }) => teamId) };
}

const neitherOf = (side, forfeitedIds = []) => ({ winner: side, loser: side, forfeitedIds });

function decide(game, sides) {
  if (!isPlayed(game) && sides.some(isEmpty)) return decideUnplayed(sides);
  if (game?.outcome == null) return neitherOf(UNKNOWN);
  const beatenIds = [game.teamAId, game.teamBId].filter((teamId) => teamId && teamId !== game.winnerId);
  const forfeitedIds = game.outcome === 'forfeit' ? beatenIds : [];
  if (game.winnerId != null)
    return { winner: sideOf(game.winnerId), loser: sideOf(beatenIds[0]), forfeitedIds };
  return neitherOf(game.outcome === 'forfeit' ? NOBODY : UNKNOWN, forfeitedIds);
}

/** A started game keeps its teams, so it is flagged unless the results still give it exactly those. */
const isMiscast = (game, sides) =>
  isPlayed(game) &&
  sides.some(({ teamId, doubtful }) => doubtful || !teamId || ![game.teamAId, game.teamBId].includes(teamId));

/** Slots whose winner nothing waits for, and whose game was cancelled or overtaken by a later one. */
function findCalledOff(slots) {
  const calledOff = new Set();
  const awaited = new Set();
  const lastPlayedFor = new Map();
  for (const slot of slots.toReversed()) {
    const { game, place, round } = slot;
    const isAwaited = awaited.has(sourceKey({ ...slot, kind: 'winner' }));
    if (game && !isPlayed(game) && !isAwaited && (game.cancelled || lastPlayedFor.get(place) > round)) {
      calledOff.add(slot);
      continue;
    }
    for (const source of sourcesOf(slot)) awaited.add(sourceKey(source));
    if (isPlayed(game) && !lastPlayedFor.has(place)) lastPlayedFor.set(place, round);
  }
  return calledOff;
}

/** A bye or a walkover that a team had before it withdrew stands, since it played on from there. */
function withdrawalMarker(slots, withdrawnIds) {
  const played = slots.filter(({ game }) => isPlayed(game));
  const lastRound = new Map(
    played.flatMap(({ game, round }) => [game.teamAId, game.teamBId].map((id) => [id, round])),
  );
  return (sides, round) => {
    const playedOn = ({ teamId }) => lastRound.get(teamId) > round;
    const stayedAway = (side) => side.bye || (withdrawnIds.has(side.teamId) && !playedOn(side));
    const wentThrough = (side, index) => playedOn(side) && stayedAway(sides[1 - index]);
    return sides.map((side, index) =>
      withdrawnIds.has(side.teamId) && !wentThrough(side, index) ? { ...side, withdrawn: true } : side,
    );
  };
}

/**
 * Follows pool tables and results through a bracket. `slots` come in round order, each with its `game` or null.
 * They return with `sideA`, `sideB`, `winner`, `loser`, `forfeitedIds`, `calledOff`, `walkover`, `flagged`
 * and `meetsItself`.
 */
export function resolveBracket(slots, tables, withdrawnIds = new Set()) {
  const resolved = new Map();
  const calledOff = findCalledOff(slots);
  const markWithdrawn = withdrawalMarker(slots, withdrawnIds);
  const follow = (source) => {
    if (source.kind === 'pool') return poolSide(source, tables);
    if (isFromSlot(source)) return resolved.get(slotKey(source))?.[source.kind] ?? UNKNOWN;
    return source.kind === 'team' ? sideOf(source.teamId) : NOBODY;
  };

  for (const slot of slots) {
    const arriving = sourcesOf(slot).map(follow);
    const [sideA, rival] = isPlayed(slot.game) ? arriving : markWithdrawn(arriving, slot.round);
    // One team can arrive by both routes, after an edit by hand or until a flagged game is settled.
    const isTwice = rival.teamId !== null && rival.teamId === sideA.teamId;
    const vacancy = calledOff.has(slot) ? NOBODY : { ...UNKNOWN, doubtful: rival.doubtful };
    const sides = [sideA, isTwice ? vacancy : rival];

    const flagged = isMiscast(slot.game, sides);
    const doubt = (flagged || sides.some(({ doubtful }) => doubtful)) && { doubtful: true };
    const isOff = calledOff.has(slot) || (!isPlayed(slot.game) && sides.every(({ moot }) => moot));
    const result = isOff
      ? neitherOf(slot.game?.cancelled || sides.some(isEmpty) ? NOBODY : MOOT)
      : decide(slot.game, sides);
    resolved.set(slotKey(slot), {
      ...slot,
      sideA,
      sideB: sides[1],
      winner: { ...result.winner, ...doubt },
      loser: { ...result.loser, ...doubt },
      forfeitedIds: result.forfeitedIds,
      calledOff: isOff,
      walkover: Boolean(slot.game) && !hasStarted(slot.game) && sides.some(isEmpty),
      flagged,
      meetsItself: isTwice && !doubt && !isOff,
    });
  }
  return [...resolved.values()];
}

/** The unstarted games whose teams differ from those that the results now give them. */
export function pendingMoves(resolvedSlots) {
  const due = (side) => (side.withdrawn ? null : side.teamId);
  return resolvedSlots
    .filter(({ game }) => game && !hasStarted(game))
    .map(({ game, sideA, sideB }) => ({ game, teamAId: due(sideA), teamBId: due(sideB) }))
    .filter(({ game, teamAId, teamBId }) => game.teamAId !== teamAId || game.teamBId !== teamBId);
}
