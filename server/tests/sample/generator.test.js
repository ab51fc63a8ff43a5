import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '../../database.js';
import { fillLargeArchive } from '../../sample/largeArchive.js';
import { playGame } from '../../sample/play.js';
import { createRandom } from '../../sample/random.js';
import { recorder } from '../support/fixtures.js';
import { playEvent } from '@ultimate-tracker/rules/eventInputs';
import { refusalOf } from '@ultimate-tracker/rules/judge';
import { replay } from '@ultimate-tracker/rules/replay';

const teamOf = (id, strength) => ({
  id,
  strength,
  squad: Array.from({ length: 18 }, (_, index) => ({
    id: `${id}${index}`,
    gender: index % 2 === 0 ? 'woman' : 'man',
    talent: 1,
    throwing: 1,
    catching: 1,
    defending: 1,
  })),
});

test('any generated game is one that the server would accept, and it ends with a winner', () => {
  const setting = fc.record({ mixed: fc.boolean(), everyLine: fc.boolean() });
  const property = fc.property(fc.nat(), fc.integer({ min: -5, max: 5 }), setting, (seed, gap, options) => {
    const teams = [teamOf('a', 0), teamOf('b', gap)];
    const game = {
      teamAId: 'a',
      teamBId: 'b',
      divisionType: options.mixed ? 'mixed' : 'open',
      pointCap: 15,
      halfAt: 8,
    };
    const rosters = new Map(
      teams.map(({ id, squad }) => [id, new Map(squad.map((player) => [player.id, player.gender]))]),
    );
    const record = recorder();
    const log = [...playGame(createRandom(seed), teams, options)].map(({ type, ...fields }) =>
      playEvent.parse(record(type, fields)),
    );

    const context = { game, rosters, known: new Map(), arriving: new Set() };
    for (const event of log) assert.equal(refusalOf(event, context), null);
    assert.equal(replay(log.slice(0, -1), game).status, 'live');
    assert.ok(replay(log, game).winnerId);
  });
  fc.assert(property, { seed: 1 });
});

test('the same plan gives the same archive, with 48 games a tournament', async () => {
  async function generateGames() {
    const store = await openDatabase();
    await fillLargeArchive(store, { seasons: 1, tournamentsPerSeason: 5, clubCount: 40 });
    return store.db.selectFrom('games').selectAll().orderBy('id').execute().finally(store.close);
  }
  const games = await generateGames();
  assert.equal(games.length, 5 * 48);
  assert.deepEqual(await generateGames(), games);
});
