import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A UUID. A browser keeps `randomUUID` from a plain-HTTP address, such as a laptop's at the venue. */
export const randomId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
