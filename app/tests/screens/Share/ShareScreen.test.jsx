import { act, fireEvent, screen } from '@testing-library/react-native';
import { setImageAsync } from 'expo-clipboard';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import ShareScreen from '../../../src/screens/Share/ShareScreen';
import { fetchCareer } from '../../../src/services/share.api';
import { renderScreen } from '../../support/renderScreen';

jest.mock('expo-clipboard', () => ({ setImageAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ contentUri: uri.replace('file', 'content') })),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async (view, { result }) => (result === 'base64' ? 'iVBORw0K' : '/tmp/story.png')),
}));
jest.mock('../../../src/services/share.api');

const isIos = Platform.OS === 'ios';
const openInstagram = isIos ? jest.spyOn(Linking, 'openURL') : startActivityAsync;
async function press(name) {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  await act(async () => {
    fireEvent.press(button);
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_FACEBOOK_APP_ID = '1234';
  openInstagram.mockResolvedValue();
  const totals = { goals: 12, assists: 7, blocks: 3, gamesPlayed: 9 };
  fetchCareer.mockResolvedValue({
    id: 'ana',
    name: 'Ana Ruiz',
    totals,
    unknown: [],
    teams: [],
    tournaments: 2,
  });
  await renderScreen(<ShareScreen />, { params: { playerId: 'ana' } });
});

test('posts a 1080×1920 story in the way that this platform takes it', async () => {
  await press('Post to stories');
  const { width, height } = captureRef.mock.calls[0][1];
  const density = isIos ? PixelRatio.get() : 1;
  expect([width * density, height * density]).toEqual([1080, 1920]);
  const intent = {
    data: 'content:///tmp/story.png',
    type: 'image/png',
    flags: 1,
    extra: { source_application: '1234' },
  };
  expect(openInstagram.mock.calls).toEqual([
    isIos
      ? ['instagram-stories://share?source_application=1234']
      : ['com.instagram.share.ADD_TO_STORY', intent],
  ]);
  expect(setImageAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test.each([
  ['Instagram is not installed', () => openInstagram.mockRejectedValue(new Error('No app'))],
  ['there is no App ID', () => delete process.env.EXPO_PUBLIC_FACEBOOK_APP_ID],
])('offers to save the image when %s', async (situation, arrange) => {
  arrange();
  await press('Post to stories');
  expect(screen.getByText('Instagram cannot be opened from here')).toBeOnTheScreen();
  await press('Save image');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///tmp/story.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

test('still copies the sticker when the photo library is refused', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Permission denied'));
  await press('Add a background photo');
  expect(screen.getByText(/You can still copy the sticker/)).toBeOnTheScreen();
  await press('Copy sticker');
  expect(captureRef).toHaveBeenCalledWith(expect.anything(), { format: 'png', result: 'base64' });
  expect(setImageAsync).toHaveBeenCalledWith('iVBORw0K');
});
