// Adds to app.json what depends on the server that a build is for.
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

function refuse() {
  throw new Error(
    'Set EXPO_PUBLIC_API_URL to your server, such as https://scores.example.org, to build the app.',
  );
}

export default function configure({ config }) {
  // These steps run only when a native project is written, so Expo Go and the web need no address.
  if (!process.env.EXPO_PUBLIC_API_URL) return withInfoPlist(withAndroidManifest(config, refuse), refuse);

  const { hostname } = new URL(process.env.EXPO_PUBLIC_API_URL);
  const sharedLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/app/' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [sharedLinks] },
  };
}
