import { pick } from 'es-toolkit';
import { Refusal } from './errors.js';
import { pack, RecordedReply, sendPacked, sizeOf } from './packing.js';
import { createSharedWork } from './sharedWork.js';

const CACHE_BYTES = 64 * 1024 * 1024;
const PATIENCE_MS = 5000;
const READY_REPLIES_PER_TURN = 16;
const ONE_AT_A_TIME = { perTurn: 1, rests: true };
// Play lapses a table many times a second. Before a crowd, it rests between computations, once as long as it
// took for every 40 connections. Those who ask meanwhile wait, and nobody gets an old one.
const [CONNECTIONS_PER_REST, LONGEST_REST_MS] = [40, 1000];
const TO_THE_MINUTE = 'YYYY-MM-DDThh:mm'.length;

/** Runs a handler on a request that may not be the real one. It returns its body, or sends it. */
async function answer(app, handler, request, previous) {
  const recorded = new RecordedReply();
  const returned = await handler.call(app, request, recorded);
  return pack(returned === recorded || returned === undefined ? recorded : recorded.send(returned), previous);
}

/**
 * Answers as for a visitor with no account. The handler sees nothing of the request that the cache's key leaves
 * out, and `isPersonal` says whether it asked who was calling, so nothing private can be shared by mistake.
 */
async function answerForAnyone(app, handler, { request, vary, previous }) {
  let isPersonal = false;
  const actor = {
    now: request.actor.now,
    get userId() {
      isPersonal = true;
      return null;
    },
  };
  const address = pick(request, ['url', 'params', 'query', 'log']);
  const { protocol, host } = request;
  const anonymous = { ...address, protocol, host, actor, headers: pick(request.headers, vary) };
  try {
    const packed = await answer(app, handler, anonymous, previous?.packed);
    return { packed, isPersonal };
  } catch (error) {
    if (error instanceof Refusal && error.status < 500) return { refusal: error, isPersonal };
    throw error;
  }
}

/**
 * Puts every GET route that is registered after it behind uploads, and shares the public ones' replies.
 *
 * A documented public route is shared unless `config.shared` is false. A hidden one opts in with
 * `config.shared = {vary?: [header], scope?: (params) => scope, insiders?: (db, params) => [userId]}`, where
 * `insiders` are the only ones whose reply can differ. A reply also lapses when the minute changes, so a handler
 * may read the clock.
 */
export function serveReads(app, { needsAccount, scopeOfRoute }) {
  const lane = (pace) => app.crowd.lane({ patienceMs: PATIENCE_MS, ...pace });
  const turnToSend = lane({ perTurn: READY_REPLIES_PER_TURN });
  // Apart, so that work for a whole crowd never queues behind work for one.
  const [turnForAll, turnForOne] = [lane(ONE_AT_A_TIME), lane(ONE_AT_A_TIME)];
  const share = createSharedWork({
    turn: turnForAll,
    restAfter: (tookMs) => Math.min(LONGEST_REST_MS, (tookMs * app.crowd.size()) / CONNECTIONS_PER_REST),
    maxBytes: CACHE_BYTES,
    sizeOf: ({ packed }) => (packed ? sizeOf(packed) : 0),
  });

  function sharing(handler, { vary = [], scope, insiders }) {
    const varyHeader = ['authorization', 'accept-encoding', ...vary].join(', ');
    return async function sharedHandler(request, reply) {
      const { protocol, host, url, headers, actor, params } = request;
      const key = [protocol, host, url, ...vary.map((name) => headers[name])].join('\n');
      const minute = actor.now.slice(0, TO_THE_MINUTE);
      const [revision, value] = await Promise.all([
        app.revisions.of(),
        share(key, {
          revisionNow: async () => `${await app.revisions.of(scope(params))} ${minute}`,
          compute: async (previous) => ({
            ...(await answerForAnyone(this, handler, { request, vary, previous })),
            insiderIds: await insiders?.(app.db, params),
          }),
        }),
      ]);
      const isOwn = value.isPersonal && actor.userId && (value.insiderIds?.includes(actor.userId) ?? true);
      if (!isOwn && value.refusal) throw value.refusal;
      await (isOwn ? turnForOne() : turnToSend());
      const packed = isOwn ? await answer(this, handler, request, value.packed) : value.packed;
      reply.header('cache-control', isOwn ? 'private, no-cache' : 'no-cache');
      reply.header('vary', varyHeader).header('x-revision', revision);
      return sendPacked(request, reply, packed);
    };
  }

  /** A private reply is compressed too, unless its handler sends it itself, as for a download. */
  const alone = (handler) =>
    async function ownHandler(request, reply) {
      await turnForOne();
      reply.header('cache-control', 'no-store');
      const body = await handler.call(this, request, reply);
      if (body === undefined || reply.sent) return reply;
      return sendPacked(request, reply, await pack(new RecordedReply().code(reply.statusCode).send(body)));
    };

  app.addHook('onRoute', (route) => {
    if (![route.method].flat().some((method) => method === 'GET' || method === 'HEAD')) return;
    const { shared = Boolean(route.schema?.summary) && !route.websocket } = route.config ?? {};
    if (!shared) return;
    route.handler = needsAccount(route)
      ? alone(route.handler)
      : sharing(route.handler, { scope: scopeOfRoute(route.url), ...shared });
  });
}
