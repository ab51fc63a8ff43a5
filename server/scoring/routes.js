import { z } from 'zod';
import { organizedGame, visibleGame } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { described } from '../http/route.js';
import { adoptRefused, correctGame } from './corrections.js';
import { createLogMemory, LOGS_REWRITTEN } from './log.js';
import { logFor } from './publicLog.js';
import { dismissRefused, refusedEventsOf } from './refusedEvents.js';
import { uploadEvents } from './upload.js';
import { correctionReason, correctionsInput, playEvent } from '@ultimate-tracker/rules/eventInputs';
import { MAX_BATCH, MAX_EVENTS_PER_GAME } from '@ultimate-tracker/rules/events';
import { id } from '@ultimate-tracker/rules/fields';

// Each event is checked alone, so that a malformed one does not sink its batch.
const anyEvent = z.unknown().meta(z.toJSONSchema(playEvent, { io: 'input' }));
const upload = z.object({ events: z.array(anyEvent).max(MAX_BATCH) });
const uploadReply = z.object({
  accepted: z.array(z.string()),
  rejected: z.array(
    z.object({ id: z.string().nullable(), code: z.string(), message: z.string(), kept: z.boolean() }),
  ),
  total: z.int(),
});
const logQuery = z.object({ afterSeq: z.coerce.number().int().min(0).default(0) });
const chosenEvents = z.object({ eventIds: z.array(z.guid()).min(1).max(MAX_EVENTS_PER_GAME) });
const adoption = chosenEvents.extend({
  reason: correctionReason,
  teamIds: z.record(id, id).optional().describe('For each team that was replaced, the team now in its place'),
});

export default async function scoringRoutes(app) {
  const logs = createLogMemory();
  // The database may have come back from a backup.
  app.hub.onGap(logs.forgetAll);
  app.hub.subscribe(LOGS_REWRITTEN, logs.forgetAll);

  /** Runs a change to a game's log, and remembers the log only once it is committed. */
  async function changeLog(change, { actor, params }, input) {
    const { reply, log } = await app.write((tx) => change(tx, logs, actor, params.id, input));
    logs.remember(params.id, log);
    return reply;
  }

  app.get(
    '/games/:id/events',
    described('A game’s events, in order', { querystring: logQuery }),
    async (request) => {
      const game = await visibleGame(app.db, request.actor, request.params.id);
      const log = await logFor(app.db, request.actor, game, await logs.read(app.db, game));
      return { events: log.filter(({ seq }) => seq > request.query.afterSeq), total: log.length };
    },
  );

  app.post(
    '/games/:id/events',
    described('Upload a scorekeeper’s events', {
      body: upload,
      response: { 200: uploadReply, 409: uploadReply },
    }),
    async (request, reply) => {
      const outcome = await changeLog(uploadEvents, request, request.body.events);
      if (outcome.rejected.length === 0) return outcome;
      const { code, message } = outcome.rejected[0];
      return reply.code(409).send({ ...outcome, error: { code, message } });
    },
  );

  app.post('/games/:id/corrections', described('Correct a game', { body: correctionsInput }), (request) =>
    changeLog(correctGame, request, request.body),
  );

  const refusedUrl = '/admin/games/:id/refused-events';
  app.get(refusedUrl, described('Refused events that an organizer can adopt'), async ({ actor, params }) => {
    await organizedGame(app.db, actor, params.id);
    return { events: await refusedEventsOf(app.db, params.id) };
  });

  app.post(
    `${refusedUrl}/adopt`,
    described('Adopt refused events as corrections', { body: adoption }),
    (request) => changeLog(adoptRefused, request, request.body),
  );

  app.post(
    `${refusedUrl}/dismiss`,
    described('Set refused events aside', { body: chosenEvents }),
    (request) =>
      app.write(async (tx) => {
        const { id: gameId, tournament } = await organizedGame(tx, request.actor, request.params.id);
        await dismissRefused(tx, gameId, request.body.eventIds);
        await recordChange(tx, request.actor, { action: 'game.dismiss', subjectId: gameId, tournament });
        return { events: await refusedEventsOf(tx, gameId) };
      }),
  );
}
