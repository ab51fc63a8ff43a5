import { setImageAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { STORY_PIXELS } from '../constants/story.constants';

const STORIES_LINK = 'instagram-stories://share';
const STORIES_INTENT = 'com.instagram.share.ADD_TO_STORY';
const GRANT_READ_URI_PERMISSION = 1;

function captureStory(view, result) {
  // view-shot takes points on iOS and pixels on Android.
  const density = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const size = { width: STORY_PIXELS.width / density, height: STORY_PIXELS.height / density };
  return captureRef(view, { format: 'png', result, ...size });
}

// iOS gives a bare path.
const captureStoryFile = async (view) => (await captureStory(view, 'tmpfile')).replace(/^\//, 'file:///');

export async function copySticker(view) {
  await setImageAsync(await captureRef(view, { format: 'png', result: 'base64' }));
}

export async function saveStory(view) {
  await shareAsync(await captureStoryFile(view), { mimeType: 'image/png', UTI: 'public.png' });
}

// Instagram reads pasteboard keys of its own, which expo-clipboard cannot set, so the user pastes.
async function postOnIos(view, appId) {
  await setImageAsync(await captureStory(view, 'base64'));
  return Linking.openURL(`${STORIES_LINK}?source_application=${encodeURIComponent(appId)}`).then(
    () => 'paste',
    () => 'unavailable',
  );
}

async function postOnAndroid(view, appId) {
  const intent = {
    data: new File(await captureStoryFile(view)).contentUri,
    type: 'image/png',
    flags: GRANT_READ_URI_PERMISSION,
    extra: { source_application: appId },
  };
  return startActivityAsync(STORIES_INTENT, intent).then(
    () => 'posted',
    () => 'unavailable',
  );
}

/** Resolves to 'posted', 'paste' or, with no Instagram or no Facebook App ID, 'unavailable'. */
export async function postStory(view, appId = process.env.EXPO_PUBLIC_FACEBOOK_APP_ID) {
  if (!appId) return 'unavailable';
  return Platform.OS === 'ios' ? postOnIos(view, appId) : postOnAndroid(view, appId);
}
