import { insertMany, prepared, preparedVariants } from '../storage/queries.js';
import { playerLines } from '@ultimate-tracker/rules/stats';

/** The columns of `games` that follow from a replay. `finalAt` stays at the first moment it was final. */
export function derivedColumns(state, total, { finalAt = null, now }) {
  const { status, scoreA, scoreB, outcome, winnerId, possession, ratio, lastSeq, pointCap, halfAt } = state;
  return {
    status,
    scoreA,
    scoreB,
    outcome,
    winnerId,
    needsReview: Number(state.needsReview),
    cancelled: Number(state.cancelled),
    possession,
    ratio,
    pointCap,
    halfAt,
    lastSeq,
    total,
    finalAt: finalAt ?? (status === 'final' ? now : null),
  };
}

/** The rows of `game_lines` that follow from a replay. A game that needs review has none. */
export function lineRows(gameId, state) {
  if (state.needsReview) return [];
  const live = Number(state.outcome === null);
  return playerLines(state).map((line) =>
    Object.assign(line, { gameId, live, assistsTo: JSON.stringify(line.assistsTo) }),
  );
}

export const LINE_FIGURES = ['live', 'played', 'goals', 'assists', 'blocks', 'assistsTo'];
const lineKey = ({ teamId, playerId }) => `${teamId} ${playerId}`;
const slotsFor = ($, columns) => Object.fromEntries(columns.map((column) => [column, $[column]]));
const isLine = ($) => (row) => row.and(slotsFor($, ['gameId', 'teamId', 'playerId']));

const updateLine = prepared((db, $) =>
  db.updateTable('game_lines').set(slotsFor($, LINE_FIGURES)).where(isLine($)),
);
const deleteLine = prepared((db, $) => db.deleteFrom('game_lines').where(isLine($)));

/** Turns one set of a game's stored lines into another, writing only those that differ. */
export async function saveLines(tx, stored, wanted) {
  const leftOver = new Map(stored.map((line) => [lineKey(line), line]));
  const added = [];
  for (const line of wanted) {
    const before = leftOver.get(lineKey(line));
    leftOver.delete(lineKey(line));
    if (!before) added.push(line);
    else if (LINE_FIGURES.some((figure) => line[figure] !== before[figure])) await updateLine(tx, line);
  }
  for (const line of leftOver.values()) await deleteLine(tx, line);
  await insertMany(tx, 'game_lines', added);
}

// SQLite rewrites an index whenever its column is assigned, so a goal assigns only what it changed.
const updateColumns = preparedVariants((db, $, columns) =>
  db.updateTable('games').set(slotsFor($, columns)).where('id', '=', $.id),
);

export async function saveDerivedColumns(tx, game, derived) {
  const changed = Object.keys(derived).filter((column) => derived[column] !== game[column]);
  if (changed.length > 0) await updateColumns(changed)(tx, { ...derived, id: game.id });
  return changed;
}
