import { moveEarlier, proposeReview, toggleVersion } from '@ultimate-tracker/rules/proposal';
import { reviewOf } from '@ultimate-tracker/rules/settle';
import assert from 'node:assert/strict';
import { stateAfter } from '../../../src/helpers/corrections.helper.js';
import { mixUpsIn } from './ledger.js';

const goalOf = (version) => version?.goal ?? version?.items.find(({ event }) => event.type === 'goal')?.event;
const tickedIn = (row) => row.versions.find(({ strand }) => strand === row.chosen);
const isPoint = (row) => row.versions.some(({ goal }) => goal);

function faultsOf(rows, view, ledger) {
  const after = stateAfter(view, [reviewOf(view.log, view.state, rows)]);
  const pointsIn = ({ points }) => points.map(({ goal }) => ledger.pointOf(goal));
  const lost = pointsIn(view.state).filter((point) => !pointsIn(after).includes(point));
  return [...mixUpsIn(after, ledger), ...lost.map((point) => `point ${point + 1} is lost`)];
}

/** Unticks every goal and every undo of one, ticks one goal for each point, and moves them into order. */
function putRight(proposed, view, ledger) {
  const undoesGoal = ({ items }) =>
    items.some(({ event }) => ledger.pointOf({ id: event.targetEventId }) >= 0);
  let rows = proposed;
  for (const row of proposed) {
    const ticked = tickedIn(row);
    if (ticked && (goalOf(ticked) || undoesGoal(ticked))) rows = toggleVersion(rows, row, ticked);
  }
  const { points } = stateAfter(view, [reviewOf(view.log, view.state, rows)]);
  const counted = new Set(points.map(({ goal }) => ledger.pointOf(goal)));
  for (const version of proposed.flatMap(({ versions }) => versions).filter(goalOf)) {
    const point = ledger.pointOf(goalOf(version));
    if (counted.has(point)) continue;
    counted.add(point);
    rows = toggleVersion(
      rows,
      rows.find(({ versions }) => versions.includes(version)),
      version,
    );
  }
  const placeOf = (row) => ledger.pointOf(goalOf(tickedIn(row) ?? row.versions.find(goalOf)));
  const isLate = (row, index) =>
    index > 0 && isPoint(row) && isPoint(rows[index - 1]) && placeOf(row) < placeOf(rows[index - 1]);
  while (rows.some(isLate)) rows = moveEarlier(rows, rows.find(isLate));
  return rows;
}

/** The review of someone who watched the game, made with the review screen's own moves. */
export function reviewAsWitness(view, ledger) {
  const proposed = proposeReview(view.log, view.state);
  const faults = faultsOf(proposed, view, ledger);
  ledger.reviews.shown += 1;
  ledger.reviews.right += Number(faults.length === 0);
  ledger.say(
    `review from seq ${view.state.overlap.fromSeq}: ${faults.join(', ') || 'the proposal is right'}`,
  );
  const rows = faults.length === 0 ? proposed : putRight(proposed, view, ledger);
  assert.deepEqual(faultsOf(rows, view, ledger), [], 'the review offers the true game');
  return reviewOf(view.log, view.state, rows);
}
