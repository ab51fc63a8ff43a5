import { mustFind, organizedRow } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict } from '../http/errors.js';
import { touch } from '../storage/touched.js';
import { SIDES } from '../tournaments/slotSources.js';
import { entriesOf, placeOutOfRange } from './divisions.js';
import { removeSlots, scheduleSlotGame } from './slotGames.js';
import { bracketOf, insertSlot, resolvedSlots, saveSources, slotsOf } from './slots.js';
import { divisionTables } from './tables.js';
import {
  feeds,
  findBracketFault,
  hasStarted,
  isFromSlot,
  sourceKey,
  sourcesOf,
} from '@ultimate-tracker/rules/bracket';

const FAULTS = {
  invalid_source: 'A side must come from this division’s teams, its pools or an earlier round.',
  source_taken: 'Another game of the bracket already takes that team.',
};
const refuse = (fault) => conflict(fault, FAULTS[fault]);

function requireUnstarted({ game }) {
  if (hasStarted(game)) throw conflict('game_started', 'This game has started, so it stays as it is.');
}

async function requireSourcesExist(tx, divisionId, sources) {
  const tables = await divisionTables(tx, divisionId);
  const entries = await entriesOf(tx, divisionId);
  const exists = (source) =>
    isFromSlot(source) ||
    tables.some(({ id, rows }) => id === source.poolId && source.rank <= rows.length) ||
    entries.some(({ teamId }) => teamId === source.teamId);
  if (!sources.every(exists)) throw refuse('invalid_source');
}

async function requireSoundBracket(tx, divisionId) {
  const fault = findBracketFault(await slotsOf(tx, divisionId));
  if (fault) throw refuse(fault);
}

export async function organizedSlot(tx, actor, id) {
  const { divisionId } = await mustFind(tx, 'bracket_slots', id);
  const division = await organizedRow(tx, actor, 'divisions', divisionId);
  const slots = await resolvedSlots(tx, divisionId);
  return { division, slots, slot: slots.find((slot) => slot.id === id) };
}

export async function finishEdit(tx, actor, { id, tournament }, verb, { round, position }, reply) {
  touch(tx, 'division', id);
  const details = { round, position };
  await recordChange(tx, actor, { action: `bracket.${verb}`, subjectId: id, tournament, details });
  return async () => ({ ...reply, slots: await bracketOf(tx, id) });
}

/** Every `[slot, side]` of these slots. */
export const seatsIn = (slots) => slots.flatMap((slot) => SIDES.map((side) => [slot, side]));

/** Gives a seat a new source, and hands its old one to the seat that the newcomer leaves, if any. */
export async function reseat(tx, [slot, side], source, [otherSlot, otherSide] = []) {
  if (otherSlot) otherSlot[`source${otherSide}`] = slot[`source${side}`];
  slot[`source${side}`] = source;
  for (const changed of [slot, otherSlot].filter(Boolean)) await saveSources(tx, changed);
}

export async function addPlacementGame(tx, actor, { divisionId, place, sourceA, sourceB, ...when }) {
  const division = await organizedRow(tx, actor, 'divisions', divisionId);
  await requireSourcesExist(tx, divisionId, [sourceA, sourceB]);
  const lastPlayable = (await entriesOf(tx, divisionId)).length - 1;
  if (place > lastPlayable) throw placeOutOfRange(lastPlayable);

  const slots = await slotsOf(tx, divisionId);
  // A team named outright plays after everything so far; any other side, as soon as it is known.
  const readyAfter = (source) => (source.kind === 'team' ? (slots.at(-1)?.round ?? 0) : (source.round ?? 0));
  // Of two games for one place, the later gives it.
  const rival = slots.findLast((slot) => slot.place === place && slot.loserPlace === place + 1);
  const round = Math.max(readyAfter(sourceA), readyAfter(sourceB), rival?.round ?? 0) + 1;
  const position = (slots.findLast((slot) => slot.round === round)?.position ?? 0) + 1;
  const { id: gameId } = await scheduleSlotGame(tx, actor, division, when);
  const slot = { divisionId, round, position, gameId, sourceA, sourceB, place, loserPlace: place + 1 };
  const { id } = await insertSlot(tx, slot);
  await requireSoundBracket(tx, divisionId);
  return finishEdit(tx, actor, division, 'add', slot, { id });
}

export async function changeSources(tx, actor, id, changes) {
  const { division, slots, slot } = await organizedSlot(tx, actor, id);
  requireUnstarted(slot);
  await requireSourcesExist(tx, division.id, sourcesOf(changes).filter(Boolean));
  for (const side of SIDES.filter((letter) => changes[`source${letter}`])) {
    if (slot[`source${side}`].kind === 'bye') throw refuse('invalid_source');
    const source = changes[`source${side}`];
    const rivals = source.kind === 'team' ? slots.filter(({ round }) => round === slot.round) : slots;
    const taken = seatsIn(rivals).find(
      ([other, letter]) => sourceKey(other[`source${letter}`]) === sourceKey(source),
    );
    if (taken) requireUnstarted(taken[0]);
    await reseat(tx, [slot, side], source, taken);
  }
  await requireSoundBracket(tx, division.id);
  return finishEdit(tx, actor, division, 'update', slot);
}

export async function deleteSlot(tx, actor, id) {
  const { division, slots, slot } = await organizedSlot(tx, actor, id);
  requireUnstarted(slot);
  if (slots.some((later) => feeds(slot, later))) {
    throw conflict('slot_feeds_another', 'A later game depends on this one. Remove that first.');
  }
  await removeSlots(tx, actor, [slot]);
  return finishEdit(tx, actor, division, 'remove', slot);
}
