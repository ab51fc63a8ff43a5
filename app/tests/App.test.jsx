import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../App';
import { routes } from '../src/navigation/routes';
import { http } from '../src/services/http';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));
jest.mock('expo-linking', () => ({ createURL: () => 'ultimatetracker://' }));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-intent-launcher', () => ({}));

const REPLIES = {
  '/explore': { live: [], upcoming: [], recent: [], highlights: [] },
  '/explore/countries': { countries: [] },
};

beforeAll(() => {
  // The cache's own timers would keep Jest waiting.
  jest.useFakeTimers();
  http.defaults.adapter = async (config) => ({ status: 200, data: REPLIES[config.url], config, headers: {} });
});

test("starts on Home, talking to the bundler's computer, and switches tabs", async () => {
  await renderAsync(<App />);
  expect(await screen.findByText('No tournaments yet')).toBeOnTheScreen();
  expect(http.defaults.baseURL).toBe('http://192.168.1.20:3000');
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Account' }));
  expect(await screen.findByText('Preferences')).toBeOnTheScreen();
});

test('opens a deep link, from which Back leads home', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('ultimatetracker://app/sign-in');
  await renderAsync(<App />);
  expect(await screen.findByText('What is your email?')).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('No tournaments yet')).toBeOnTheScreen();
});

test("every screen's code loads on a phone", async () => {
  for (const { name, load } of routes)
    expect([name, typeof (await load()).default]).toEqual([name, 'function']);
});
