import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const LONGEST_SIDE = 512;

/** A gallery photo as a small PNG. Galleries hand over HEIC, which the server cannot read, and at sizes that it refuses. */
export async function toLogoUpload({ uri, width, height }) {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    editing.resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE });
  const saved = await (await editing.renderAsync()).saveAsync({ format: SaveFormat.PNG });
  return { uri: saved.uri, name: 'logo.png', type: 'image/png' };
}
