import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sectionsOf } from '../../http/guideWords.js';
import { insertMany } from '../../storage/queries.js';
import { foundOrganization } from '../support/history.js';
import { startTestServer } from '../support/testServer.js';
import { foldName } from '@ultimate-tracker/rules/names';

const server = await startTestServer();
after(() => server.close());

test('every name is in exactly one section, and sections are few', () => {
  const name = fc.string({ unit: fc.constantFrom('a', 'b', ' ', 'я'), minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(fc.array(name, { minLength: 10, maxLength: 400, size: 'max' }), (names) => {
      const sections = sectionsOf(names.sort(), 3);
      assert.ok(sections.length <= 48);
      if (sections.length === 0) return assert.equal(new Set(names).size, 1);
      for (const one of names) {
        const holders = sections.filter(({ from, to }) => one >= from && (to === null || one < to));
        assert.equal(holders.length, 1, one);
      }
    }),
    { seed: 30, numRuns: 200 },
  );
});

test('anyone among 85,000 is five taps away, also when most share a first name or are not in Latin letters', async () => {
  const admin = await server.signIn('admin@example.org');
  const { id: organizationId } = await foundOrganization(admin);
  const givenNames = ['María', 'María', 'María José', 'Мария', 'Мария', 'Ana', '3B', 'Zoë'];
  const players = Array.from({ length: 85_000 }, (_, index) => {
    const name = `${givenNames[index % givenNames.length]} ${((index * 7919) % 60_000).toString(36)}`;
    const id = `p${index}`;
    return { id, canonicalId: id, name, fullName: name, sortName: foldName(name), organizationId };
  });
  await server.store.write((tx) => insertMany(tx, 'players', players));

  for (const wanted of [0, 2, 3, 6, 40_001, 84_999].map((index) => players[index])) {
    let place = { letter: wanted.sortName.match(/^[a-z]/)?.[0] ?? 'other' };
    for (let taps = 2; ; taps++) {
      assert.ok(taps <= 5, wanted.name);
      const query = new URLSearchParams({ ...place, sections: true });
      const page = await admin.get(`/admin/organizations/${organizationId}/players?${query}`);
      if (page.players.some(({ playerId }) => playerId === wanted.id)) break;
      const { from, to } = page.sections.findLast((section) => section.from <= wanted.sortName);
      place = { letter: place.letter, from, ...(to && { to }) };
    }
  }
});
