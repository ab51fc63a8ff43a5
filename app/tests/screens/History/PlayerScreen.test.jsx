import { fireEventAsync, screen, within } from '@testing-library/react-native';
import PlayerScreen from '../../../src/screens/History/PlayerScreen';
import { getJson } from '../../../src/services/http';
import { renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/services/http');

const figures = (goals) => ({ goals, assists: null, blocks: null, gamesPlayed: null });
const CAREER = {
  id: 'ana',
  name: 'Ana Ruiz',
  tournaments: 3,
  totals: { goals: 9, assists: 0, blocks: 0, gamesPlayed: 0 },
  unknown: ['assists', 'blocks', 'gamesPlayed'],
  rates: {},
  awards: [
    { id: 'mvp', title: 'MVP', medal: 'gold', tournamentId: 'cup', tournamentName: 'Cup', year: 2019 },
  ],
  finishes: [],
  teams: [{ teamId: 'fury', name: 'Fury', firstYear: 2017, lastYear: 2019, tournaments: 3, ...figures(9) }],
  seasons: [0, null, 9].map((goals, index) => ({
    season: String(2017 + index),
    tournaments: 1,
    ...figures(goals),
  })),
};

test('a career shows its awards, and neither counts nor charts what was never recorded', async () => {
  getJson.mockImplementation(async (path) =>
    path === '/players/ana' ? CAREER : { rows: [], nextOffset: null },
  );
  const { navigation } = await renderScreen(<PlayerScreen />, { params: { playerId: 'ana' } });
  expect(within(await screen.findByTestId('banner')).getAllByText('–')).toHaveLength(3);

  const plot = screen.getByLabelText(/^Chart of Goals/);
  await fireEventAsync(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.getAllByTestId('season-bar', { includeHiddenElements: true })).toHaveLength(2);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Earlier' }));
  expect(screen.getByText('No player stats on record')).toBeOnTheScreen();

  await fireEventAsync.press(screen.getByText('Cup 2019'));
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Tournament', params: { tournamentId: 'cup' } });
});
