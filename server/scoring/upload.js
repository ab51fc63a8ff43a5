import { findGame, visibleGame } from '../access/rights.js';
import { forbidden } from '../http/errors.js';
import { preparedRow } from '../storage/queries.js';
import { appendEvents } from './append.js';
import { REFUSAL_MESSAGES } from './refusals.js';
import { keepRefused } from './refusedEvents.js';
import { extended, judgingContext, openSheet } from './sheet.js';
import { playEvent } from '@ultimate-tracker/rules/eventInputs';
import { completeEvent, MAX_EVENTS_PER_GAME } from '@ultimate-tracker/rules/events';
import { lacksWinner, refusalOf } from '@ultimate-tracker/rules/judge';
import { compareEvents } from '@ultimate-tracker/rules/order';

const findAssignment = preparedRow((db, $) =>
  db
    .selectFrom('game_scorekeepers')
    .select('active')
    .where('gameId', '=', $.gameId)
    .where('userId', '=', $.userId),
);

/** Sorts a batch into well-formed events, in order, and the rejections of the rest. */
function parseBatch(gameId, batch) {
  const events = [];
  const malformed = [];
  for (const raw of batch) {
    const { data, error } = playEvent.safeParse(raw);
    if (data && (data.gameId ?? gameId) === gameId) {
      events.push(completeEvent({ ...data, gameId }));
      continue;
    }
    const { path, message } = error?.issues[0] ?? { path: ['gameId'], message: 'Belongs to another game' };
    const id = typeof raw?.id === 'string' ? raw.id : null;
    malformed.push({
      id,
      code: 'invalid_event',
      message: `${path.join('.') || 'event'}: ${message}`,
      kept: false,
    });
  }
  return { events: events.sort(compareEvents), malformed };
}

/** Duplicates are set aside first, so that a retry is acknowledged whatever has happened to the game since. */
function judge(events, context, blanketRefusal) {
  const fresh = [];
  const refused = [];
  for (const event of events) {
    if (context.known.has(event.id)) continue;
    const full = context.known.size >= MAX_EVENTS_PER_GAME;
    const code = blanketRefusal ?? (full ? 'too_many_events' : refusalOf(event, context));
    if (code) {
      refused.push({ event, code });
    } else {
      fresh.push(event);
      context.known.set(event.id, event);
    }
  }
  return { fresh, refused };
}

/** Finality is judged after the whole batch, and an `end` that leaves a bracket game level is refused. */
function judgeBatch(sheet, events, context, blanketRefusal) {
  const { fresh, refused } = judge(events, context, blanketRefusal);
  const next = extended(sheet, fresh);
  if (!lacksWinner(next.state, sheet.game)) return { next, refused };
  const ends = fresh.filter((event) => event.type === 'end');
  // An `end` that a review shows to be level is spent, and nobody's mistake.
  if (ends.length === 0 || fresh.some((event) => event.type === 'review')) return { next, refused };
  return {
    next: extended(
      sheet,
      fresh.filter((event) => event.type !== 'end'),
    ),
    refused: [...refused, ...ends.map((event) => ({ event, code: 'needs_winner' }))],
  };
}

/** Takes a scorekeeper's batch. Returns the `reply`, and the `log` that the commit will make true. */
export async function uploadEvents(tx, logs, actor, gameId, batch) {
  const assignment = await findAssignment(tx, { gameId, userId: actor.userId });
  if (!assignment) {
    await visibleGame(tx, actor, gameId);
    throw forbidden('Only this game’s scorekeepers can record its events.');
  }
  const sheet = await openSheet(tx, logs, await findGame(tx, gameId));
  const { events, malformed } = parseBatch(gameId, batch);
  const blanketRefusal = !assignment.active ? 'not_assigned' : sheet.state.closed ? 'game_final' : null;
  const { next, refused } = judgeBatch(
    sheet,
    events,
    await judgingContext(tx, sheet, events),
    blanketRefusal,
  );

  if (next.events.length > 0) await appendEvents(tx, actor, sheet, next);
  const kept = refused.length > 0 && (await keepRefused(tx, actor, sheet.game, refused));

  const refusedIds = new Set(refused.map(({ event }) => event.id));
  const reply = {
    accepted: [...new Set(events.map(({ id }) => id))].filter((id) => !refusedIds.has(id)),
    rejected: [
      ...malformed,
      ...refused.map(({ event, code }) => ({ id: event.id, code, message: REFUSAL_MESSAGES[code], kept })),
    ],
    total: next.log.length,
  };
  return { reply, log: next.log };
}
