import { randomUUID } from 'node:crypto';
import { organizedGame } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict, notFound } from '../http/errors.js';
import { appendEvents } from './append.js';
import { REFUSAL_MESSAGES } from './refusals.js';
import { refusedEventsOf } from './refusedEvents.js';
import { extended, judgingContext, openSheet } from './sheet.js';
import { completeEvent, MAX_EVENTS_PER_GAME, ORGANIZER } from '@ultimate-tracker/rules/events';
import { lacksWinner, refusalOf } from '@ultimate-tracker/rules/judge';

const refuse = (code) => conflict(code, REFUSAL_MESSAGES[code]);

/** Gives an organizer's event its place in the log. The device id marks where it came from. */
export const asCorrection = (fields, { gameId, seq, reason, now }) =>
  completeEvent({
    ...fields,
    id: fields.id ?? randomUUID(),
    gameId,
    seq,
    deviceId: ORGANIZER,
    createdAt: now,
    reason,
  });

/** A review says what happened, and a bracket game that it leaves level stays open. Nothing else may end one so. */
function endsLevel(sheet, { state, events }) {
  if (!lacksWinner(state, sheet.game)) return false;
  const alreadyOpen = sheet.state.undecided || sheet.state.needsReview;
  return !state.undecided || !alreadyOpen || events.some(({ type }) => type === 'end');
}

/** Appends all of the corrections or none. */
async function applyCorrections(tx, actor, sheet, corrections) {
  const { game } = sheet;
  const context = await judgingContext(tx, sheet, corrections);
  const fresh = [];
  for (const correction of corrections) {
    if (context.known.has(correction.id)) continue;
    const code =
      context.known.size >= MAX_EVENTS_PER_GAME ? 'too_many_events' : refusalOf(correction, context);
    if (code) throw refuse(code);
    const event = { ...correction, correctedBy: actor.userId };
    context.known.set(event.id, event);
    fresh.push(event);
  }
  const next = extended(sheet, fresh);
  if (endsLevel(sheet, next)) throw refuse('needs_winner');

  if (fresh.length > 0) {
    await appendEvents(tx, actor, sheet, next);
    const scoreOf = ({ scoreA, scoreB }) => `${scoreA}–${scoreB}`;
    const details = {
      types: [...new Set(fresh.map(({ type }) => type))],
      score: { from: scoreOf(sheet.state), to: scoreOf(next.state) },
    };
    await recordChange(tx, actor, {
      action: 'game.correct',
      subjectId: game.id,
      tournament: game.tournament,
      details,
    });
  }
  return { reply: { accepted: corrections.map(({ id }) => id), total: next.log.length }, log: next.log };
}

export async function correctGame(tx, logs, actor, gameId, { reason, events }) {
  const sheet = await openSheet(tx, logs, await organizedGame(tx, actor, gameId));
  const corrections = events.map((fields, index) =>
    asCorrection(fields, { gameId, seq: sheet.state.nextSeq + index, reason, now: actor.now }),
  );
  return applyCorrections(tx, actor, sheet, corrections);
}

/** Credits an event that was recorded for a team since replaced to the team that now plays on that side. */
function withCurrentTeam(event, replacements) {
  const teamId = replacements.get(event.teamId);
  if (!teamId) return event;
  return { ...event, teamId, scorerId: null, assistId: null, playerIds: [] };
}

/** Refused events join the log as corrections, keeping their ids and their place in the order. */
export async function adoptRefused(tx, logs, actor, gameId, { reason, eventIds, teamIds = {} }) {
  const sheet = await openSheet(tx, logs, await organizedGame(tx, actor, gameId));
  const wanted = new Set(eventIds);
  const chosen = (await refusedEventsOf(tx, gameId)).filter(({ id }) => wanted.has(id));
  const available = new Set([...chosen, ...sheet.log].map(({ id }) => id));
  if (!eventIds.every((id) => available.has(id))) throw notFound('refused event');

  const replacements = new Map(Object.entries(teamIds));
  const corrections = chosen
    // These mean nothing without their players.
    .filter((event) => !(['sub', 'player'].includes(event.type) && replacements.has(event.teamId)))
    .map(({ code, ...event }) => ({ ...withCurrentTeam(event, replacements), reason }));
  return applyCorrections(tx, actor, sheet, corrections);
}
