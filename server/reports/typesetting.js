import { createRequire } from 'node:module';
import { join } from 'node:path';

export const REGULAR = { name: 'Regular', number: 400 };
export const BOLD = { name: 'Bold', number: 700 };

const { resolve } = createRequire(import.meta.url);
const googleFont = (family, file) => (weight) => {
  const style = `${weight.number}${weight.name}`;
  return resolve(`@expo-google-fonts/${family}/${style}/${file}_${style}.ttf`);
};
const cjkFont = (family, file) => (weight) =>
  join(resolve(`@embedpdf/fonts-${family}`), '../../fonts', `${file}-${weight.name}.otf`);

/** Latin, Greek and Cyrillic. */
export const mainFont = googleFont('noto-sans', 'NotoSans');

// A font is read only when a name needs it.
const OTHER_SCRIPTS = [
  {
    letters: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Bopomofo}\u3000-\u30ff\uff00-\uffef]+/u,
    font: cjkFont('sc', 'NotoSansHans'),
  },
  { letters: /\p{sc=Hangul}+/u, font: cjkFont('kr', 'NotoSansKR') },
  { letters: /\p{sc=Thai}+/u, font: googleFont('noto-sans-thai', 'NotoSansThai') },
];
const OTHER_RUN = new RegExp(`(${OTHER_SCRIPTS.map(({ letters }) => letters.source).join('|')})`, 'u');
// How far down its line Noto Sans has its baseline. The other fonts' letters stand on the same one.
const ASCENT_SHARE = 1069 / 1362;

function runsOf(text, weight) {
  const fontOf = (run) => OTHER_SCRIPTS.find(({ letters }) => letters.test(run))?.font ?? mainFont;
  return text
    .split(OTHER_RUN)
    .filter(Boolean)
    .map((run) => ({ run, font: fontOf(run)(weight) }));
}

/** The files of the fonts that a text needs. */
export const fontsFor = (text, weight) => [
  ...new Set([mainFont(weight), ...runsOf(text, weight).map(({ font }) => font)]),
];

/** At most the height that `drawText` takes. */
export function heightOf(doc, text, weight, options) {
  return Math.max(...fontsFor(text, weight).map((font) => doc.font(font).heightOfString(text, options)));
}

/** Draws text at the document's size and colour, each script in a font that has its letters. */
export function drawText(doc, text, weight, { x = doc.x, y = doc.y, ...options } = {}) {
  const runs = runsOf(text, weight);
  const baseline = -ASCENT_SHARE * doc.font(mainFont(weight)).currentLineHeight();
  Object.assign(doc, { x, y });
  for (const [index, { run, font }] of runs.entries()) {
    doc.font(font).text(run, { ...options, baseline, continued: index < runs.length - 1 });
  }
}
