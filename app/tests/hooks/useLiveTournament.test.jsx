import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { cacheKeys } from '../../src/constants/cacheKeys.constants';
import { useLiveTournament } from '../../src/hooks/useLiveTournament';
import { useScheduleDay } from '../../src/hooks/useScheduleDay';
import { useTournamentQuery } from '../../src/hooks/useTournamentQuery';
import { FollowTournament } from '../../src/screens/History/parts/LiveRefresh';
import { liveSocket } from '../../src/services/live/connection';
import { tournamentApi } from '../../src/services/tournament.api';
import { renderScreen } from '../support/renderScreen';

const listeners = new Set();
const tell = (message) =>
  act(async () => listeners.forEach((listener) => listener({ tournamentId: 'open', ...message })));
const gameOf = (day, scoreA = 0) => ({ id: `game of ${day}`, divisionId: 'mixed', day, scoreA, scoreB: 0 });
const calendarOf = (...days) =>
  days.map((day) => ({ day, divisionIds: ['mixed'], isLive: day === '2999-06-02' }));

beforeEach(() => {
  jest.restoreAllMocks();
  jest.spyOn(liveSocket, 'subscribe').mockImplementation((topic, listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  });
  jest.spyOn(tournamentApi, 'calendar').mockResolvedValue(calendarOf('2999-06-02'));
  jest.spyOn(tournamentApi, 'schedule').mockImplementation(async (id, day) => [gameOf(day)]);
  jest.spyOn(tournamentApi, 'standings').mockResolvedValue([]);
});

function Following() {
  useLiveTournament('open');
  useTournamentQuery('open', 'standings');
  const { query } = useScheduleDay({ id: 'open', timeZone: 'UTC' });
  return query.data?.map(({ id, scoreA }) => <Text key={id}>{`${id}: ${scoreA}`}</Text>);
}

async function openFollowing() {
  const view = await renderScreen(<Following />);
  await screen.findByText('game of 2999-06-02: 0');
  return view;
}

test('a result is patched in, and only the tables are read again', async () => {
  await openFollowing();
  await tell({ type: 'game', gameId: 'game of 2999-06-02', scoreA: 15, scoreB: 9 });
  await tell({ type: 'changed', parts: ['standings', 'stats'] });
  await screen.findByText('game of 2999-06-02: 15');
  await waitFor(() => expect(tournamentApi.standings).toHaveBeenCalledTimes(2));
  expect(tournamentApi.schedule).toHaveBeenCalledTimes(1);
});

test('a slow reply does not take back a score that overtook it', async () => {
  const { queryClient } = await openFollowing();
  let arrive;
  tournamentApi.schedule.mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  await tell({ type: 'changed', parts: ['schedule'] });
  await waitFor(() => expect(tournamentApi.schedule).toHaveBeenCalledTimes(2));
  await tell({ type: 'game', gameId: 'game of 2999-06-02', scoreA: 4, scoreB: 0 });
  await act(async () => arrive([gameOf('2999-06-02', 3), gameOf('another')]));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await screen.findByText('game of another: 0');
  await screen.findByText('game of 2999-06-02: 4');
});

test('a covered screen stops listening, and catches up when it shows again', async () => {
  const { navigation } = await openFollowing();
  await act(async () => navigation.navigate('Tabs'));
  expect(listeners.size).toBe(0);
  tournamentApi.schedule.mockResolvedValue([gameOf('2999-06-02', 8)]);
  await act(async () => navigation.goBack());
  await tell({ type: 'changed', revision: 'later' });
  await screen.findByText('game of 2999-06-02: 8');
});

test.each([
  ['a weekend is read ahead whole', 3, 3],
  ['a league is read one day at a time', 9, 1],
])('%s', async (_, dayCount, reads) => {
  const days = Array.from({ length: dayCount }, (__, index) => `2999-06-0${index + 1}`);
  tournamentApi.calendar.mockResolvedValue(calendarOf(...days));
  await openFollowing();
  await waitFor(() => expect(tournamentApi.schedule).toHaveBeenCalledTimes(reads));
});

test('a history page follows live games among replies that were restored from the device', async () => {
  const { queryClient } = await renderScreen(<FollowTournament tournamentId="open" path="/teams/a" />);
  const [own, other] = ['/teams/a/games', '/teams/b'].map((path) => cacheKeys.history('whole', path, null));
  for (const key of [other, own]) queryClient.setQueryData(key, {});
  await tell({ type: 'game', gameId: 'any' });
  await waitFor(() => expect(queryClient.getQueryState(own).isInvalidated).toBe(true));
  expect(queryClient.getQueryState(other).isInvalidated).toBe(false);
});
