import { conflict } from '../http/errors.js';
import { updateRow } from '../storage/queries.js';
import { isPastLastDay } from '../tournaments/lastDay.js';
import { scorekeeperIdsOf } from '../tournaments/scorekeepers.js';
import { SIDES } from '../tournaments/slotSources.js';
import { finishEdit, organizedSlot, reseat, seatsIn } from './slotEdits.js';
import { cancelGame, scheduleSlotGame } from './slotGames.js';
import { resolvedSlots } from './slots.js';
import { retimeGame } from './timetable.js';
import { hasStarted, withFeeders } from '@ultimate-tracker/rules/bracket';

/** The teams that played hold their seats, and a team that they displaced takes the seat that they leave. */
async function keepAsPlayed(tx, slots, slot) {
  const isOpen = ({ round, game, flagged }) => round === slot.round && (flagged || !hasStarted(game));
  const openSeats = seatsIn(slots.filter((other) => other !== slot && isOpen(other)));
  const playing = SIDES.map((side) => slot.game[`team${side}Id`]);
  const holds = ({ teamId, doubtful }) => !doubtful && playing.includes(teamId);
  const earned = [slot.sideA, slot.sideB].filter(holds).map(({ teamId }) => teamId);
  const unseated = playing.filter((teamId) => !earned.includes(teamId));

  for (const side of SIDES.filter((letter) => !holds(slot[`side${letter}`]))) {
    const teamId = unseated.shift();
    const left = openSeats.find(([other, letter]) => other[`side${letter}`].teamId === teamId);
    await reseat(tx, [slot, side], { kind: 'team', teamId }, left);
  }
}

/** A game stands only if those that led to it do, so they are kept with it, earliest first. */
async function keepWithFeeders(tx, before, { id, divisionId }) {
  for (const flagged of withFeeders(before, (slot) => slot.id === id).filter((slot) => slot.flagged)) {
    const slots = await resolvedSlots(tx, divisionId);
    const slot = slots.find((other) => other.id === flagged.id);
    if (slot.flagged) await keepAsPlayed(tx, slots, slot);
  }
}

async function replaceGame(tx, actor, division, { id, game }) {
  const { tournament } = division;
  const scorekeeperIds = await scorekeeperIdsOf(tx, game.id);
  const replacement = await scheduleSlotGame(tx, actor, division, { ...game, scorekeeperIds });
  await updateRow(tx, 'bracket_slots', id, { gameId: replacement.id });
  if (!game.cancelled) await cancelGame(tx, actor, game.id);
  if (!game.startTime) return;
  const notBefore = isPastLastDay(tournament, actor.now) ? undefined : Date.parse(actor.now);
  await retimeGame(tx, tournament, replacement.id, { notBefore, freedId: game.id });
}

export async function settleSlot(tx, actor, id, { action }) {
  const { division, slots, slot } = await organizedSlot(tx, actor, id);
  if (!slot.flagged && !(action === 'replay' && slot.game?.cancelled)) {
    throw conflict('nothing_to_resolve', 'This game already has the teams that earned it.');
  }
  if (action === 'keep') await keepWithFeeders(tx, slots, slot);
  else await replaceGame(tx, actor, division, slot);
  return finishEdit(tx, actor, division, action, slot);
}
