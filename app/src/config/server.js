import Constants from 'expo-constants';

/** Under Expo Go the API runs on the same computer as the bundler, so no address needs typing. */
function besideBundler() {
  const bundler = Constants.expoConfig?.hostUri;
  if (!bundler && !__DEV__) throw new Error('This app was built with no server: set EXPO_PUBLIC_API_URL.');
  return `http://${bundler?.split(':')[0] ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

export const SERVER_ORIGIN = new URL(process.env.EXPO_PUBLIC_API_URL || besideBundler()).origin;
