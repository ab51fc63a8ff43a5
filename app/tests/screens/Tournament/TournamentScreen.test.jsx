import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { printFromServer } from '../../../src/helpers/files.helper';
import { useTournamentChannel } from '../../../src/hooks/useTournamentChannel';
import TournamentScreen from '../../../src/screens/Tournament/TournamentScreen';
import { tournamentApi } from '../../../src/services/tournament.api';
import { renderScreen } from '../../support/renderScreen';
import { GAME_TO_THREE } from '../../support/scoresheet';

jest.mock('../../../src/hooks/useTournamentChannel');
jest.mock('../../../src/helpers/files.helper');

const TOURNAMENT = {
  id: 'open',
  name: 'Harbour Open',
  country: 'NZ',
  timeZone: 'Pacific/Auckland',
  status: 'live',
  startDate: '2999-06-01',
  endDate: '2999-06-02',
  divisions: [{ id: 'mixed', name: 'Mixed', teams: [], pools: [] }],
};

function open(replies, tab) {
  for (const [part, reply] of Object.entries(replies))
    jest.spyOn(tournamentApi, part).mockResolvedValue(reply);
  return renderScreen(<TournamentScreen />, { params: { tournamentId: 'open', tab } });
}

test('a goal shows on the schedule with no further read', async () => {
  const game = { ...GAME_TO_THREE, status: 'scheduled', day: '2999-06-01', time: '09:00', field: '1' };
  await open({ detail: TOURNAMENT, calendar: [{ day: game.day, divisionIds: ['mixed'] }], schedule: [game] });
  await screen.findByText('Condors');
  expect(screen.queryByText('Admin')).toBeNull();

  const [, onMessage] = useTournamentChannel.mock.lastCall;
  await act(() => onMessage({ type: 'game', gameId: game.id, status: 'live', scoreA: 7, scoreB: 5 }));
  await screen.findByText('Live now');
  expect(screen.getByText('7')).toBeOnTheScreen();
  expect(tournamentApi.schedule).toHaveBeenCalledTimes(1);
});

test('an old tournament opens on its podium, prints its report and leads to the next edition', async () => {
  const { navigation } = await open({
    detail: { ...TOURNAMENT, startDate: '1998', endDate: '1998' },
    placings: [{ id: 'mixed', rows: [{ teamId: 'a', name: 'Condors', place: 1 }] }],
    awards: [],
    editions: {
      series: { name: 'Open' },
      previous: null,
      next: { id: 'later', name: 'Open 1999', startDate: '1999' },
    },
  });
  await screen.findByRole('link', { name: '1. Condors' });
  await fireEventAsync.press(screen.getByText('Print'));
  expect(printFromServer).toHaveBeenCalledWith('/tournaments/open/report.pdf?lang=en', 'Harbour Open.pdf');

  await fireEventAsync.press(await screen.findByText('Open 1999'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Tournament',
    params: { tournamentId: 'later' },
  });
});

test('a spirit category has its own order', async () => {
  const row = (name, average, fouls) => ({ teamId: name, name, sheets: 1, average, fouls });
  await open(
    { detail: TOURNAMENT, spirit: [{ id: 'mixed', rows: [row('Condors', 12, 2), row('Otters', 10, 3)] }] },
    'spirit',
  );
  const order = async () =>
    (await screen.findAllByText(/^(Condors|Otters)$/)).map(({ props }) => props.children);
  expect(await order()).toEqual(['Condors', 'Otters']);
  await fireEventAsync.press(screen.getByText('Fouls'));
  expect(await order()).toEqual(['Otters', 'Condors']);
});
