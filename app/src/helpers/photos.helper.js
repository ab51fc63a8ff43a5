import { launchImageLibraryAsync } from 'expo-image-picker';

/** The chosen gallery image, or null. The system picker hands over one image, so it asks no permission. */
export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0] ?? null;
}
