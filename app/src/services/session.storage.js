import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORED } from '../constants/storage.constants';
import { forgetSecret, keepSecret, readSecret } from './vault';

/** What the last run left. Anything unreadable counts as absent, which only costs a new sign-in. */
export async function restoreSession() {
  const [token, user, language, country] = await Promise.all(
    [
      readSecret(STORED.token),
      AsyncStorage.getItem(STORED.user).then(JSON.parse),
      AsyncStorage.getItem(STORED.language),
      AsyncStorage.getItem(STORED.country),
    ].map((reading) => reading.catch(() => null)),
  );
  // iOS keeps the keychain after an uninstall: a token with no user is left over from then.
  return { token: user ? token : null, user, language, country };
}

const keep = (key, value) => (value ? AsyncStorage.setItem(key, value) : AsyncStorage.removeItem(key));

const WRITERS = {
  token: (token) => (token ? keepSecret(STORED.token, token) : forgetSecret(STORED.token)),
  user: (user) => keep(STORED.user, user && JSON.stringify(user)),
  language: (language) => keep(STORED.language, language),
  country: (country) => keep(STORED.country, country),
};

/** Writes only what changed, so that one browser tab does not undo a sign-in made in another. */
export function storeSessionChanges(before, after) {
  const changed = Object.keys(WRITERS).filter((part) => before[part] !== after[part]);
  return Promise.allSettled(changed.map((part) => WRITERS[part](after[part])));
}
