import { align, weave } from './align.js';
import { isVoiding, playersNamedBy } from './events.js';
import { stretchOf } from './reviews.js';
import { isGoal } from './strands.js';

const SAME_PLAY_MS = 15_000;
const ONCE_A_GAME = new Set(['pullStart', 'half']);
// These hold whichever point they were recorded in.
const outlastsPoint = ({ type }) => ONCE_A_GAME.has(type) || type === 'cap';

const detailOf = ({ event }) => playersNamedBy(event).length;

function playLikeness(a, b) {
  if (a.event.type !== b.event.type || a.event.teamId !== b.event.teamId) return -1;
  const samePlayers = String(a.event.playerIds) === String(b.event.playerIds);
  return 1 + Number(samePlayers) + Number(Math.abs(a.at - b.at) < SAME_PLAY_MS);
}

/** The chosen version of a point, with what only the other phones saw of it, as when one took over midway. */
function eventsOfRow({ versions, chosen }) {
  const main = versions.find(({ strand }) => strand === chosen);
  if (!main) return versions.flatMap(({ items }) => items.map(({ event }) => event)).filter(outlastsPoint);
  if (versions.length === 1) return main.items.map(({ event }) => event);

  const inTurn = [main, ...versions.filter((version) => version !== main)];
  const isLine = ({ event }) => event.type === 'line';
  const isOpening = (item) => isLine(item) || ONCE_A_GAME.has(item.event.type);
  const isPlay = (item) => !isOpening(item) && !isGoal(item);
  const opening = inTurn.reduce((kept, { items }) => {
    const isKnown = (item) =>
      isLine(item) && kept.some((one) => isLine(one) && one.event.teamId === item.event.teamId);
    return [...kept, ...items.filter((item) => isOpening(item) && !isKnown(item))];
  }, []);
  const plays = inTurn
    .map(({ items }) => items.filter(isPlay))
    .reduce((kept, more) =>
      weave(kept, more, align(kept, more, playLikeness).pairs, {
        join: (a, b) => (detailOf(b) > detailOf(a) ? b : a),
        isBefore: (b, a) => b.at < a.at,
      }),
    );
  const first = [...opening.filter((item) => !isLine(item)), ...opening.filter(isLine)];
  return [...first, ...plays, ...main.items.filter(isGoal)].map(({ event }) => event);
}

/** The `review` that makes these rows the game. */
export function reviewOf(log, state, rows) {
  const stretch = stretchOf(log, state.overlap);
  const events = rows.flatMap(eventsOfRow);
  // The first pull stays first, wherever its row was moved.
  const chosen = [...new Set([...events.filter(({ type }) => type === 'pullStart'), ...events])];
  const isRepeat = (event) =>
    ONCE_A_GAME.has(event.type) && chosen.find(({ type }) => type === event.type) !== event;
  const shown = new Set(
    rows.flatMap(({ versions }) => versions.flatMap(({ items }) => items.map(({ event }) => event.id))),
  );
  // What a phone took back of its own in the stretch is simply left out.
  const uncontested = state.inForce.filter(
    (event) =>
      stretch.has(event.id) &&
      !shown.has(event.id) &&
      (event.type === 'amend' || (isVoiding(event) && !stretch.has(event.targetEventId))),
  );
  const { fromSeq, through } = state.overlap;
  const keep = [...chosen.filter((event) => !isRepeat(event)), ...uncontested].map((event) => event.id);
  return { type: 'review', fromSeq, through, keep };
}
