import fc from 'fast-check';
import { serializeWithin } from '../../src/helpers/cacheBudget.helper';

const query = (data, dataUpdatedAt) => ({
  queryKey: [dataUpdatedAt],
  queryHash: `[${dataUpdatedAt}]`,
  state: { data, dataUpdatedAt },
});
const persisted = (queries) => ({ timestamp: 1, buster: '', clientState: { mutations: [], queries } });
const keptOf = (text) => JSON.parse(text).clientState.queries.map(({ state }) => state.dataUpdatedAt);

test('the stored cache never passes its budget', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), fc.integer({ min: 100, max: 3000 }), (replies, budget) => {
      expect(serializeWithin(budget, persisted(replies.map(query))).length).toBeLessThanOrEqual(budget);
    }),
    { seed: 1 },
  );
});

test('the newest replies are kept, and one too large to fit pushes none out', () => {
  const replies = [400, 400, 400, 5000].map((length, index) => query('x'.repeat(length), index));
  expect(keptOf(serializeWithin(1300, persisted(replies)))).toEqual([2, 1]);
});
