import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { getItemAsync } from 'expo-secure-store';
import { useSession } from '../../src/context/Session.context';
import { SessionProvider } from '../../src/providers/SessionProvider';
import { getJson, http } from '../../src/services/http';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const ANA = { id: 'ana', email: 'ana@example.com' };
let requests;

function serverAnswers(status, data) {
  http.defaults.adapter = async (config) => {
    requests.push([config.url, config.headers.Authorization]);
    const response = { status, data, config, headers: {} };
    if (status === 200) return response;
    throw new AxiosError('Refused', undefined, config, undefined, status && response);
  };
}

async function launch() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <SessionProvider>{children}</SessionProvider>
    </QueryClientProvider>
  );
  const hook = await renderHookAsync(useSession, { wrapper });
  await waitFor(() => expect(hook.result.current).toBeTruthy());
  return { ...hook, queryClient };
}

async function launchSignedIn() {
  const app = await launch();
  await act(async () => app.result.current.signIn({ token: 'secret', user: ANA }));
  return app;
}

beforeEach(async () => {
  requests = [];
  serverAnswers(0);
  await AsyncStorage.clear();
  await AsyncStorage.setItem('scoring:ana', 'pending events');
});

test('the token goes to the keychain, and the app reopens signed in with no network', async () => {
  await (await launchSignedIn()).unmountAsync();
  expect(await getItemAsync('session.token')).toBe('secret');
  expect(await AsyncStorage.getItem('session.token')).toBeNull();
  expect((await launch()).result.current).toMatchObject({ user: ANA, isSignedIn: true });
});

test('a 401 drops the token and nothing else', async () => {
  const { result } = await launchSignedIn();
  serverAnswers(401, { error: { code: 'unauthorized' } });
  await act(() => expect(getJson('/me/games')).rejects.toMatchObject({ status: 401, code: 'unauthorized' }));
  expect(result.current).toMatchObject({ user: ANA, isSignedIn: false });
  expect(await AsyncStorage.getItem('scoring:ana')).toBe('pending events');
});

test.each([200, 401])("a captive portal's %i page is a network failure", async (status) => {
  const { result } = await launchSignedIn();
  serverAnswers(status, '<html>Accept our terms</html>');
  await act(() => expect(getJson('/me/games')).rejects.toMatchObject({ status: 0, code: 'network' }));
  expect(result.current.isSignedIn).toBe(true);
});

test('signing out revokes the token and forgets what was read, but not pending events', async () => {
  const { result, queryClient } = await launchSignedIn();
  queryClient.setQueryData(['tournament', 'draft'], { name: 'Not public yet' });
  await act(async () => result.current.signOut());
  expect(requests).toContainEqual(['/auth/sign-out', 'Bearer secret']);
  expect(queryClient.getQueryData(['tournament', 'draft'])).toBeUndefined();
  expect(await getItemAsync('session.token')).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['scoring:ana']);
});

test("Home's flag starts on the account's country, and stays where the user then puts it", async () => {
  const { result } = await launch();
  const colombian = { ...ANA, country: 'CO' };
  await act(async () => result.current.signIn({ token: 'secret', user: colombian }));
  expect(result.current.country).toBe('CO');
  await act(async () => result.current.setPreferences({ country: null }));
  await act(async () => result.current.setUser(colombian));
  expect(result.current.country).toBeNull();
});

test('a new account gives its country after signing in, and the flag follows', async () => {
  const { result } = await launchSignedIn();
  await act(async () => result.current.setUser({ ...ANA, country: 'DE' }));
  expect(result.current.country).toBe('DE');
});
