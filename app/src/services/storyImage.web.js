import html2canvas from 'html2canvas';
import { STORY_PIXELS } from '../constants/story.constants';
import { saveBlob } from '../helpers/files.helper.web';

// view-shot's own web capture paints a white background, which a sticker must not have.
async function capture(view, options) {
  await document.fonts.ready;
  const scale = STORY_PIXELS.width / view.offsetWidth;
  const canvas = await html2canvas(view, { backgroundColor: null, logging: false, scale, ...options });
  return new Promise((resolve) => canvas.toBlob(resolve));
}

// Safari allows the write only during the tap, so the clipboard is handed the promise of the image.
export const copySticker = async (view) =>
  navigator.clipboard.write([new ClipboardItem({ 'image/png': capture(view) })]);

export async function saveStory(view) {
  const canvas = Object.assign(document.createElement('canvas'), STORY_PIXELS);
  saveBlob(await capture(view, { canvas }), 'story.png');
}

/** Instagram takes stories from phone apps alone. */
export const postStory = async () => 'unavailable';
