import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';

const SCORE_FIELDS = ['status', 'scoreA', 'scoreB', 'needsReview', 'outcome', 'winnerId', 'cancelled'];

/** A reply of any shape with a `game` message applied wherever it shows that game. The rest keeps its identity. */
export function withScore(data, message) {
  if (typeof data !== 'object' || data === null) return data;
  if (data.id === message.gameId) return { ...data, ...pick(message, SCORE_FIELDS) };
  const apply = (value) => withScore(value, message);
  const next = Array.isArray(data) ? data.map(apply) : mapValues(data, apply);
  return Object.keys(data).some((key) => next[key] !== data[key]) ? next : data;
}
