import { removalOf } from '@ultimate-tracker/rules/mends';
import fc from 'fast-check';
import { planCorrection, reopeningEvents, stateAfter } from '../../src/helpers/corrections.helper';
import { goalsBy, sheetAfter } from '../support/scoresheet';

test('voiding any goal leaves a final game final, and a live game live', () => {
  const anyGoals = fc.array(fc.constantFrom('a', 'b'), { minLength: 2, maxLength: 6 });
  fc.assert(
    fc.property(anyGoals, fc.boolean(), fc.nat(), (goals, ended, pick) => {
      const sheet = sheetAfter([...goalsBy(goals), ...(ended ? [{ type: 'end' }] : [])]);
      const { after } = planCorrection(sheet, [removalOf(sheet.log[pick % goals.length])]);
      expect(after.status).toBe(sheet.state.status);
      expect(after.scoreA + after.scoreB).toBe(goals.length - 1);
    }),
    { seed: 8 },
  );
});

test('voiding the winning goal reopens the game only when asked', () => {
  const sheet = sheetAfter(goalsBy('aaba'));
  const events = [removalOf(sheet.log.at(-1))];
  expect(planCorrection(sheet, events)).toMatchObject({ couldReopen: true, closing: [{ type: 'end' }] });
  expect(planCorrection(sheet, events, { reopen: true })).toMatchObject({
    closing: [],
    after: { status: 'live' },
  });
});

test('reopening voids whatever closed the game, and is not offered at the cap', () => {
  const closed = sheetAfter([...goalsBy('ab'), { type: 'end' }, { type: 'forfeit', teamId: 'a' }]);
  expect(stateAfter(closed, reopeningEvents(closed))).toMatchObject({ status: 'live', scoreA: 1, scoreB: 1 });
  expect(reopeningEvents(sheetAfter([...goalsBy('aaa'), { type: 'end' }]))).toBeNull();
});
