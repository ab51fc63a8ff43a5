import { i18next } from '../../src/config/i18n';
import { careerRow, composeStory } from '../../src/helpers/story.helper';

const compose = (scope, row) => composeStory({ name: 'Ana', scope, row }, i18next.t);

test('a stat that was never recorded is left off, and a real zero stays', () => {
  const totals = { goals: 0, assists: 1, blocks: 0, gamesPlayed: 40 };
  const story = compose(
    'career',
    careerRow({ totals, unknown: ['blocks'], imported: true, teams: [], tournaments: 3 }),
  );
  expect(story.stats.map(({ value, label }) => `${value} ${label}`)).toEqual([
    '0 Goals',
    '1 Assist',
    '40 Games',
  ]);
  expect(story).toMatchObject({
    title: '3 tournaments',
    best: { stat: 'assists' },
    note: 'includes imported totals',
  });
});

test('there is no card without a known stat', () => {
  expect(compose('tournament', { goals: null, assists: null, blocks: null, gamesPlayed: null })).toBeNull();
  expect(compose('game', undefined)).toBeNull();
});
