import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withoutPerson } from '../../privacy/scrub.js';
import { emailMark, nameMark } from '../../tournaments/formerNames.js';

const scrub = (text, names, options) =>
  withoutPerson(text, new Set([...names.map(nameMark), emailMark('will@example.org')]), {
    limit: 300,
    ...options,
  });

test('a full name goes in any case or spelling, and so does the email', () => {
  assert.equal(scrub('It was MARIA-JOSE  nunez’s goal', ['María José Núñez']), 'It was Anonymous’s goal');
  assert.equal(scrub('Ask Will@Example.org.', ['Will']), 'Ask Anonymous.');
  assert.equal(scrub('Ana Ruizdael and Ana, Ruiz', ['Ana Ruiz']), 'Ana Ruizdael and Ana, Ruiz');
});

test('a name that is also a word goes only where it reads as a name', () => {
  const reason = 'Will check later. The captain will sign, says Will';
  assert.equal(scrub(reason, ['Will']), 'Will check later. The captain will sign, says Anonymous');
  assert.equal(scrub('Will scored it', ['Will'], { isAboutThem: true }), 'Anonymous scored it');
  assert.equal(scrub('Goal was missed: a goal is a goal', ['goal']), 'Goal was missed: a goal is a goal');
  assert.equal(scrub('李明 scored', ['李明']), 'Anonymous scored');
});

test('whatever surrounds it, the name goes and the text stays within its limit', () => {
  const pieces = fc.array(fc.constantFrom('Jo Li', 'jo li', 'scored', 'Jo', 'on point 4,'), {
    maxLength: 80,
  });
  const property = fc.property(pieces, (parts) => {
    const text = parts.join(' ').slice(0, 300);
    const scrubbed = scrub(text, ['Jo Li']);
    assert.ok(scrubbed.length <= 300 && !/jo li/i.test(scrubbed));
    assert.equal(scrubbed.split('scored').length, text.split('scored').length);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
