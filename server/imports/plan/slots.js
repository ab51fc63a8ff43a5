import { memoize } from 'es-toolkit';
import { isKnockoutKey, poolKeyOf, roundKeyOf } from '../values/rounds.js';
import { addTo } from './collections.js';

const SLOT_PARTS = ['poolKey', 'roundKey', 'day', 'time'];
const MOST_COMPARED = 200;

const slotKey = (slot) => SLOT_PARTS.map((part) => slot[part] ?? '').join('\n');

/** Two games could be one unless both give a pool, round, day or time and these differ. */
export const couldBeOne = (a, b) => SLOT_PARTS.every((part) => !a[part] || !b[part] || a[part] === b[part]);

/** Games between the same two teams, to be found by when they were played, however much of that is known. */
export class Meetings {
  #all = [];
  #bySlot = null;

  constructor(games = []) {
    for (const game of games) this.add(game);
  }

  add(game) {
    this.#all.push(game);
    if (this.#bySlot) addTo(this.#bySlot, slotKey(game), game);
  }

  /** Only a long rivalry is worth an index. */
  #inSlotOf(slot) {
    const key = slotKey(slot);
    if (this.#all.length <= MOST_COMPARED) return this.#all.filter((game) => slotKey(game) === key);
    if (!this.#bySlot) {
      this.#bySlot = new Map();
      for (const game of this.#all) addTo(this.#bySlot, slotKey(game), game);
    }
    return this.#bySlot.get(key)?.slice(-MOST_COMPARED) ?? [];
  }

  /** The accepted game in exactly this slot, or else one that could be in it. */
  find(slot, accept) {
    if (this.#all.length === 0) return undefined;
    return (
      this.#inSlotOf(slot).find(accept) ??
      this.#all.slice(-MOST_COMPARED).find((game) => couldBeOne(game, slot) && accept(game))
    );
  }
}

export const pairKey = (teamId, otherId) =>
  teamId < otherId ? `${teamId} ${otherId}` : `${otherId} ${teamId}`;

/** Gives `slotOf({pool, round, day, time})`, which remembers the names that it has met. */
export function slotReader() {
  const [poolKey, roundKey] = [memoize(poolKeyOf), memoize(roundKeyOf)];
  return ({ pool, round, day, time }) => ({
    poolKey: pool && poolKey(pool),
    roundKey: round && roundKey(round),
    day,
    time,
  });
}

/** A pool game and a playoff of the same teams are a rematch, though neither says that it is not the other. */
export const areOtherStages = (a, b) =>
  isKnockoutKey(a.roundKey) !== isKnockoutKey(b.roundKey) &&
  Boolean(isKnockoutKey(a.roundKey) ? b.poolKey : a.poolKey);

/** Whether two games are said to be at one moment, or in one round. */
export const shareASlot = (a, b) =>
  Boolean((a.time && a.time === b.time) || (a.roundKey && a.roundKey === b.roundKey));
