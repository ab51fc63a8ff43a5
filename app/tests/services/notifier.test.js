import { QueryClient } from '@tanstack/react-query';
import { fetchNotices } from '../../src/services/explore.api';
import { createLocalNotifier } from '../../src/services/notifier';

jest.mock('../../src/services/explore.api');

/** Opens the app as a user while the server has these notices, and gives the ids announced. */
async function launch(userId, ids) {
  fetchNotices.mockResolvedValue(ids.map((id) => ({ id })));
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const notifier = createLocalNotifier(queryClient, userId);
  const heard = [];
  notifier.onMessage((notices) => heard.push(...notices.map(({ id }) => id)));
  const unregister = notifier.register();
  await queryClient.refetchQueries();
  await queryClient.refetchQueries();
  await new Promise(setImmediate);
  unregister();
  return heard;
}

test('each notice is announced once to each user, across polls and restarts', async () => {
  expect(await launch('ana', ['a', 'b'])).toEqual(['a', 'b']);
  expect(await launch('ana', ['a', 'b'])).toEqual([]);
  expect(await launch('ana', ['b', 'c'])).toEqual(['c']);
  expect(await launch('bea', ['b'])).toEqual(['b']);
});
