import { setTimeout as sleep } from 'node:timers/promises';
import { mustFind } from '../access/rights.js';
import { createLogMemory } from '../scoring/log.js';
import { uploadEvents } from '../scoring/upload.js';
import { scheduleGame } from '../tournaments/games.js';
import { assignScorekeepers } from '../tournaments/scorekeepers.js';
import { playGame } from './play.js';

const HEAD_START_EVENTS = 40;

const findUnassignedGame = (tx, divisionId) =>
  tx
    .selectFrom('games')
    .selectAll()
    .where('divisionId', '=', divisionId)
    .where('status', '=', 'scheduled')
    .where('teamAId', 'is not', null)
    .where('teamBId', 'is not', null)
    .where('id', 'not in', tx.selectFrom('game_scorekeepers').select('gameId'))
    .orderBy('startTime')
    .orderBy('id')
    .executeTakeFirst();

/** The division's next game that nobody is scoring or, when there is none to play, a friendly. */
async function takeNextGame(tx, random, actor, division) {
  let game = await findUnassignedGame(tx, division.id);
  if (!game) {
    const [teamAId, teamBId] = random.draw(division.teams, 2).map(({ id }) => id);
    const tournament = await mustFind(tx, 'tournaments', division.tournamentId);
    const friendly = { teamAId, teamBId, label: 'Amistoso', field: '9', startTime: actor.now };
    game = await scheduleGame(tx, actor, { ...division, tournament }, friendly);
  }
  await assignScorekeepers(tx, game.id, { scorekeeperIds: [actor.userId] }, actor.now);
  return game;
}

/** A scorekeeper who works through a division's games. `record(count)` uploads that many more events. */
function createScorekeeper(store, { random, userId }, division) {
  const logs = createLogMemory();
  let game;
  let plays = [];
  let seq;

  async function startGame(actor) {
    game = await store.write((tx) => takeNextGame(tx, random, actor, division));
    const teams = division.teams.filter(({ id }) => id === game.teamAId || id === game.teamBId);
    // A visitor may have scheduled a team of their own, whose players are not known here.
    plays =
      teams.length < 2
        ? []
        : [...playGame(random, teams, { mixed: division.type === 'mixed', everyLine: true })];
    seq = 0;
  }

  return async function record(count) {
    const actor = { userId, now: new Date().toISOString() };
    if (plays.length === 0) await startGame(actor);
    const events = plays.splice(0, count).map((play) => ({
      id: random.uuid(),
      seq: ++seq,
      deviceId: 'sideline',
      createdAt: actor.now,
      ...play,
    }));
    const { reply } = await store.write((tx) => uploadEvents(tx, logs, actor, game.id, events));
    // A visitor has ended this game or taken it over.
    if (reply.rejected.length > 0) plays = [];
  };
}

/** Keeps one game of each division in progress, through the same code as a phone's uploads. Gives `stop`. */
export async function scoreLive(store, stage, eventMs) {
  const scorekeepers = stage.divisions.map((division) => createScorekeeper(store, stage, division));
  for (const record of scorekeepers) await record(HEAD_START_EVENTS);

  const stopping = new AbortController();
  const nextBeat = () => sleep(eventMs, true, { signal: stopping.signal }).catch(() => false);
  async function keepScoring() {
    while (await nextBeat()) {
      for (const record of scorekeepers)
        await record(1).catch((error) => console.error(`Demo scoring: ${error.message}`));
    }
  }
  const scoring = keepScoring();
  return function stop() {
    stopping.abort();
    return scoring;
  };
}
