import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkLine } from '../src/lines.js';

for (const [women, men, divisionType, refusal, warning] of [
  [4, 3, 'mixed', null, null],
  [3, 4, 'mixed', null, 'wrong_ratio'],
  [5, 2, 'mixed', 'too_many_women', null],
  [0, 5, 'mixed', 'too_many_men', null],
  [4, 4, 'mixed', 'too_many_players', null],
  [3, 3, 'mixed', null, 'too_few_players'],
  [0, 7, 'open', null, null],
  [8, 0, 'women', 'too_many_players', null],
  [6, 0, 'women', null, 'too_few_players'],
]) {
  test(`${women} women and ${men} men in ${divisionType}: ${refusal ?? warning ?? 'fine'}`, () => {
    const genders = [...Array(women).fill('woman'), ...Array(men).fill('man')];
    assert.deepEqual(checkLine(genders, { divisionType, ratio: 'W4' }), { women, men, refusal, warning });
  });
}
