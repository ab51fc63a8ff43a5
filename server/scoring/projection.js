import { insertMany, prepared, preparedVariants } from '../storage/queries.js';
import { GAME_FIGURES } from '@ultimate-tracker/rules/figures';
import { gameSheets } from '@ultimate-tracker/rules/stats';

/** The `playerId` of the row of `game_lines` that holds a team's own figures. */
export const WHOLE_TEAM = '';

/** The columns of `games` that follow from a replay. */
export function derivedColumns(state, total) {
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
  };
}

/** The rows of `game_lines` that follow from a replay. A game that needs review has none. */
export function lineRows(gameId, state) {
  if (state.needsReview) return [];
  const live = Number(state.outcome === null);
  return gameSheets(state)
    .flatMap(({ team, players }) => [Object.assign(team, { playerId: WHOLE_TEAM }), ...players])
    .map((line) => Object.assign(line, { gameId, live, assistsTo: JSON.stringify(line.assistsTo) }));
}

export const LINE_FIGURES = ['live', 'played', 'imported', ...GAME_FIGURES, 'assistsTo'];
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
