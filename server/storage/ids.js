import { customAlphabet } from 'nanoid';

const randomPart = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 8);
let lastTick = 0;

/** Ids sort in the order that a process made them, so rows written together sit together in every index. */
export function newId() {
  lastTick = Math.max(lastTick + 1, Date.now() * 1000);
  return lastTick.toString(36) + randomPart();
}
