import { choicesOf } from '../doubts.js';
import { rowKey } from '../skips.js';
import { describeGame } from '../values/results.js';
import { groupBy } from './collections.js';
import { areOtherStages, couldBeOne, Meetings, pairKey, shareASlot } from './slots.js';

const MOST_LIKELY_MEETINGS = 6;
const FEWEST_PAIRS_OF_A_HABIT = 3;

/** The same for a game whichever side is listed first. A win with no score may be a forfeit in another file. */
export function outcomeKey({ teamAId, teamBId, scoreA, scoreB, winnerId }) {
  if (!scoreA && !scoreB) return `won by ${winnerId}`;
  return teamAId < teamBId ? `${scoreA}-${scoreB}` : `${scoreB}-${scoreA}`;
}

function isListedFromBothSides(games) {
  const sideOf = (teamId, otherId) => `${teamId} ${otherId}`;
  const sides = new Set(games.map((game) => sideOf(game.teamAId, game.teamBId) + game.outcome));
  const mirrored = games.filter((game) => sides.has(sideOf(game.teamBId, game.teamAId) + game.outcome));
  return sides.size >= 6 && mirrored.length >= games.length * 0.75;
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

/** Two scores for one pairing, with nothing to tell the games apart, may be one game typed twice. */
function askAboutRematches({ draft }, games, { listsBothSides, meetsTwice }) {
  const seen = new Meetings();
  const listed = games.filter(({ repeats }) => !repeats);
  // So many meetings are more likely one game's score, point by point.
  const isEndless = listed.filter((game) => couldBeOne(game, listed[0])).length > MOST_LIKELY_MEETINGS;
  for (const game of listed) {
    const isOneGame = (other) =>
      isEndless ||
      shareASlot(other, game) ||
      (listsBothSides && other.teamAId !== game.teamAId && !other.isPaired && !game.isPaired);
    const isInDoubt = (other) =>
      other.outcome !== game.outcome &&
      !other.isDropped &&
      !(other.same && game.same) &&
      !areOtherStages(other, game) &&
      Boolean(other.roundKey) === Boolean(game.roundKey) &&
      (isOneGame(other) || !(meetsTwice || listsBothSides));
    const first = seen.find(game, isInDoubt);
    seen.add(game);
    if (!first) continue;
    const chosen = draft.doubts.decide({
      key: `rematch:${rowKey(game.record)}`,
      kind: 'rematch',
      name: describeGame(first.record),
      detail: describeGame(game.record),
      at: [first.record, game.record],
      choices: choicesOf('both', 'first', 'last'),
      usual: isOneGame(first) ? null : 'both',
    });
    const dropped = { first: game, last: first }[chosen];
    // A stored game that loses its row is then compared with the row that stays.
    if (dropped?.same) dropped.same.isClaimed = false;
    if (dropped) Object.assign(dropped, { isDropped: true, same: undefined });
  }
}

function describeStored({ row }, { record, teamAId }) {
  const [scoreA, scoreB] = row.teamAId === teamAId ? [row.scoreA, row.scoreB] : [row.scoreB, row.scoreA];
  const winner = row.winnerId && (row.winnerId === teamAId ? 'A' : 'B');
  return describeGame({ ...record, result: scoreA || scoreB ? { scoreA, scoreB } : { winner } });
}

/** `keep`, `replace` or `both`, for a game that the archive has with another result. */
function settleDifference({ draft }, game, stored, sourcesOverlap) {
  const { row } = stored;
  const addsScore = row.outcome !== 'forfeit' && !row.scoreA && !row.scoreB && row.winnerId === game.winnerId;
  const isOneGame =
    sourcesOverlap ||
    shareASlot(stored, game) ||
    (game.day && game.day === stored.day) ||
    (game.poolKey && game.poolKey === stored.poolKey);
  return draft.doubts.decide({
    key: `differs:${row.id}`,
    kind: 'differs',
    name: `${game.record.teamA} – ${game.record.teamB}`,
    fields: ['score'],
    detail: describeGame(game.record),
    stored: describeStored(stored, game),
    at: [game.record],
    choices: choicesOf('keep', 'replace', 'both'),
    usual: addsScore ? 'replace' : isOneGame ? 'keep' : null,
  });
}

const agrees = ({ row }, game) =>
  row.outcome !== null &&
  (outcomeKey(row) === game.outcome ||
    (Boolean(game.record.result.winner) && row.winnerId === game.winnerId));

/** Each stored game accounts for one row at most, so a real rematch still gets in. */
function claim(stored, game, accept) {
  const found = stored?.find(game, (other) => !other.isClaimed && accept(other));
  if (found) found.isClaimed = true;
  return found;
}

/**
 * Sorts a division's games from the file against each other and the archive. Each gets one of: `same` (the stored
 * game that it repeats), `repeats` (an earlier row), `isDropped`, or `rival` (a stored game with another result)
 * with the `choice` made about it. The rest are new.
 */
export function sortOutGames(plan, division, games) {
  const pairs = groupBy(games, (game) => pairKey(game.teamAId, game.teamBId));
  const storedOf = new Map(
    [...groupBy(division.games, ({ row }) => pairKey(row.teamAId, row.teamBId))].map(([pair, own]) => [
      pair,
      new Meetings(own),
    ]),
  );
  const rematched = [...pairs.values()].filter(({ length }) => length > 1);
  const habits = {
    kept: plan.keptRows,
    listsBothSides: rematched.length > 0 && isListedFromBothSides(games),
    meetsTwice: rematched.length >= FEWEST_PAIRS_OF_A_HABIT && rematched.length * 2 > pairs.size,
  };
  for (const meetings of rematched) markRepeats(meetings, habits);
  for (const [pair, meetings] of storedOf.size > 0 ? pairs : []) {
    for (const game of meetings.toSorted((a, b) => Boolean(a.repeats) - Boolean(b.repeats))) {
      game.same = claim(storedOf.get(pair), game, (other) => agrees(other, game));
    }
  }
  for (const meetings of rematched) askAboutRematches(plan, meetings, habits);

  const sourcesOverlap = games.some(({ same }) => same);
  for (const game of storedOf.size > 0 ? games : []) {
    if (game.same || game.repeats || game.isDropped) continue;
    const isComparable = (other) =>
      !areOtherStages(other, game) &&
      (sourcesOverlap || Boolean(other.roundKey) === Boolean(game.roundKey) || other.row.isScoredInApp);
    game.rival = claim(storedOf.get(pairKey(game.teamAId, game.teamBId)), game, isComparable);
    if (game.rival && !game.rival.row.isScoredInApp)
      game.choice = settleDifference(plan, game, game.rival, sourcesOverlap);
  }
}
