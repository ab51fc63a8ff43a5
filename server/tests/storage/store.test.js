import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openStore } from '../../storage/store.js';
import { scratchDatabase } from '../support/database.js';

const addChore = (name) => (tx) => tx.insertInto('chores').values({ name }).execute();
const countChores = async (db) => (await db.selectFrom('chores').select('name').execute()).length;

async function twoStores(t) {
  const database = await scratchDatabase();
  const stores = [await openStore(database), await openStore(database)];
  t.after(() => Promise.all(stores.map((store) => store.close())).then(database.remove));
  return stores;
}

test('a snapshot holds up no writer, sees one moment and cannot write', async (t) => {
  const inMemory = await openStore();
  t.after(inMemory.close);
  for (const store of [(await twoStores(t))[0], inMemory]) {
    await store.write(addChore('first'));
    await store.read(async (snapshot) => {
      assert.equal(await countChores(snapshot), 1);
      await store.write(addChore('second'));
      assert.deepEqual([await countChores(snapshot), await countChores(store.db)], [1, 2]);
    });
    await assert.rejects(store.read(addChore('third')), /read.?only/);
  }
});

test('while many writers wait for another process’s lock, reads go on, and then all get through', async (t) => {
  const [server, command] = await twoStores(t);
  let writers;
  await command.write(async (tx) => {
    await addChore('held')(tx);
    writers = Array.from({ length: 40 }, (_, index) => server.write(addChore(`waiting ${index}`)));
    await sleep(50);
    assert.equal(await countChores(server.db), 0);
    await server.revisions.of();
  });
  await Promise.all(writers);
  assert.equal(await countChores(server.db), 41);
});

test('a write raises the revision in every process, unless it is rolled back', async (t) => {
  const [one, two] = await twoStores(t);
  const before = await two.revisions.of();
  const refused = (tx) => addChore('refused')(tx).then(() => Promise.reject(new Error('refused')));
  await assert.rejects(one.write(refused));
  assert.equal(await two.revisions.of(), before);
  await one.write(addChore('kept'));
  assert.notEqual(await two.revisions.of(), before);
});
