import Constants from 'expo-constants';

// Under Expo Go the API runs on the same computer as the bundler, so no address needs typing.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const besideBundler = `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

export const SERVER_ORIGIN = new URL(process.env.EXPO_PUBLIC_API_URL || besideBundler).origin;
