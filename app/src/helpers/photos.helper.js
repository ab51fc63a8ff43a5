import { launchImageLibraryAsync } from 'expo-image-picker';

/** The chosen gallery image, or null. The system picker hands over one image, so it asks no permission. */
export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // Has an iPhone convert HEIC, which the server cannot read.
    preferredAssetRepresentationMode: 'compatible',
  });
  return assets?.[0] ?? null;
}
