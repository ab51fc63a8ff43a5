import { playThrough } from '@ultimate-tracker/rules/play';
import { replay } from '@ultimate-tracker/rules/replay';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openWorld } from '../app/tests/simulation/support/world.js';
import { playOut } from '../app/tests/simulation/trueGame/playOut.js';
import { seesPossession, seesScore, thumbOn } from '../journeys/support/console.js';
import { openStage } from '../journeys/support/stage.js';
import { createRandom } from '../server/sample/random.js';
import {
  leagueFiles,
  readLeagueGame,
  recordedResult,
  resultOnServer,
  scheduleLeagueGame,
  skip,
} from './support/leagueGames.js';
import { truthOf } from './support/leagueTruth.js';

const EVENTS_A_STRETCH = 25;
const TAPPED_GAME = 'week07-game3.json';

const toDraft = ({ type, team, players, scorer, assist }, ids) => ({
  type,
  teamId: ids[team],
  playerIds: players?.map((name) => ids[name]),
  scorerId: ids[scorer],
  assistId: ids[assist],
});

/** Records a game on a phone whose signal comes and goes, and which restarts during each outage. */
async function recordThroughOutages(world, phone, { ids, game }, record) {
  let sheet = phone.open(game.id);
  await world.settle();
  for (const [index, event] of [...record.events, { type: 'end' }].entries()) {
    if (index % EVENTS_A_STRETCH === 0) {
      if (!phone.link.online) {
        await phone.launch();
        sheet = phone.open(game.id);
      }
      phone.link.online = !phone.link.online;
      phone.sync.flush();
    }
    await sheet.record([toDraft(event, ids)]);
    if (event.holder)
      assert.equal(sheet.snapshot().state.possession, ids[event.holder], `event ${index + 1}`);
    await world.network.settle();
  }
  phone.link.online = true;
  phone.sync.flush();
  await world.settle();
  assert.deepEqual([sheet.snapshot().pending, sheet.snapshot().refused], [0, []]);
}

test(
  '16 league games go through the offline queue and give the league’s own figures',
  { skip },
  async (t) => {
    const world = await openWorld();
    t.after(world.close);
    const keeper = await world.signIn('keeper@example.org');
    const phone = await world.addPhone(keeper);
    const matched = { scores: 0, possessions: 0, playerLines: 0 };

    for (const file of leagueFiles()) {
      const record = readLeagueGame(file);
      const match = await scheduleLeagueGame(keeper, record);
      await recordThroughOutages(world, phone, match, record);
      assert.deepEqual(await resultOnServer(keeper, match, record), recordedResult(record), file);
      matched.scores += 1;
      matched.playerLines += Object.keys(record.totals).length;

      const log = await world.serverLog(match.game.id);
      const holderAfter = (index) => replay(log.slice(0, index + 1), match.game).possession;
      matched.possessions += record.events.filter(
        ({ holder }, index) => holder && holderAfter(index) === match.ids[holder],
      ).length;
    }
    assert.deepEqual(matched, { scores: 16, possessions: 1356, playerLines: 345 });
  },
);

/** How many of a record's possessions a scoresheet gives, event by event. Lines change none. */
function possessionsMatched(record, { ids, game }, standing) {
  const movesDisc = (event) => record.events.some(({ type, holder }) => holder && type === event.type);
  const recorded = standing.filter(movesDisc);
  const holderAfter = (index) => playThrough(recorded.slice(0, index + 1), game).possession;
  return record.events
    .filter(movesDisc)
    .filter(({ holder }, index) => holder && holderAfter(index) === ids[holder]).length;
}

test(
  'recorded with mistakes on up to three phones and then mended, they give the same figures',
  { skip },
  async (t) => {
    const world = await openWorld({ inMemory: true });
    t.after(world.close);
    const matched = { scores: 0, possessions: 0, playerLines: 0 };
    const work = { mends: 0, reviews: 0 };

    for (const [index, file] of leagueFiles().entries()) {
      const record = readLeagueGame(file);
      const organizer = await world.signIn(`league-${index}@example.org`);
      const match = await scheduleLeagueGame(organizer, record);
      const { ids, game } = match;
      const squads = [game.teamA, game.teamB].map(({ roster }) => roster);
      const ledger = await playOut({
        world,
        organizer,
        game,
        random: createRandom(index + 1),
        truth: truthOf(record, ids),
        teamIds: { A: ids.A, B: ids.B },
        shirts: new Map(squads.flat().map((player) => [player.playerId, player])),
        alike: (player) =>
          squads
            .map((squad) => squad.map(({ playerId }) => playerId))
            .find((squad) => squad.includes(player)),
      });
      assert.deepEqual(await resultOnServer(organizer, match, record), recordedResult(record), file);
      matched.scores += 1;
      matched.playerLines += Object.keys(record.totals).length;
      matched.possessions += possessionsMatched(
        record,
        match,
        replay(await world.serverLog(game.id), game).standing,
      );
      work.mends += ledger.mends;
      work.reviews += ledger.reviews.shown;
    }
    t.diagnostic(`${work.mends} mends and ${work.reviews} reviews`);
    assert.deepEqual(matched, { scores: 16, possessions: 1356, playerLines: 345 });
  },
);

const TAPS = {
  pullStart: (thumb, { team }) => thumb.startGame(`Team ${team}`),
  line: (thumb, { players }) => thumb.setLine(players),
  goal: (thumb, { scorer, assist }) => thumb.scoreGoal(scorer, assist),
  block: (thumb, { players }) => thumb.tap(`Block: ${players[0]}`),
  turnover: (thumb) => thumb.tap('Turnover'),
  half: (thumb) => thumb.tap('More', 'Start second half'),
};

/** The console asks for the first team's line first, whichever the league wrote down first. */
function inConsoleOrder(events) {
  const ordered = [...events];
  for (const [index, event] of events.entries()) {
    const next = events[index + 1];
    if (event.type === 'line' && event.team === 'B' && next?.type === 'line')
      ordered.splice(index, 2, next, event);
  }
  return ordered;
}

test(
  'one of them is tapped through the console, half of it offline, while a fan watches',
  { skip },
  async (t) => {
    const record = readLeagueGame(TAPPED_GAME);
    const stage = await openStage(t);
    const phone = await stage.device({ email: 'keeper@example.org', small: true });
    const fan = await stage.device();
    const match = await scheduleLeagueGame(phone.api, record);
    await fan.open(`/app/games/${match.game.id}`);
    await phone.open(`/app/games/${match.game.id}/console`);
    await phone.readyForOffline();

    const thumb = thumbOn(phone.page);
    const score = { A: 0, B: 0 };
    const scoreline = () => `${score.A}–${score.B}`;
    async function tapThrough(events, watching) {
      for (const event of events) {
        await TAPS[event.type](thumb, event);
        if (event.type === 'goal') score[event.team] += 1;
        if (event.holder) await seesPossession(phone.page, `Team ${event.holder}`);
        for (const { page } of watching) await seesScore(page, scoreline());
      }
    }

    const events = inConsoleOrder(record.events);
    const quarter = Math.floor(events.length / 4);
    await tapThrough(events.slice(0, quarter), [phone, fan]);
    await phone.sees('All synced');
    const lastSynced = scoreline();

    await phone.setOffline(true);
    await tapThrough(events.slice(quarter, -quarter), [phone]);
    await phone.page.reload();
    await phone.sees(`${events.length - 2 * quarter} events pending sync`);
    await seesScore(fan.page, lastSynced);

    await phone.setOffline(false);
    await tapThrough(events.slice(-quarter), [phone, fan]);
    await thumb.tap('More', 'End game', 'Confirm final score');
    await phone.sees('The result is in');
    await fan.sees('Spirit of the Game');
    await fan.shot('league-fan');
    assert.deepEqual(await resultOnServer(stage.server.fan, match, record), recordedResult(record));
  },
);
