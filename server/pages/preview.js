import { escape } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { overloaded } from '../http/errors.js';
import { BOLD, fontsFor, REGULAR } from '../reports/typesetting.js';
import { SITE_NAME } from './view/frame.js';

export const PREVIEW_SIZE = { width: 1200, height: 630 };
const MARGIN = 72;
const INNER = PREVIEW_SIZE.width - 2 * MARGIN;
const CONTENT = { top: 250, height: 270 };
const MOST_WAITING = 50;

const loadedFonts = new Set();

/** Text as an image no larger than `width` by `height`: it shrinks and wraps when it has to. */
async function lettering(words, { size, color, weight = REGULAR, width, height }) {
  const plain = String(words).replaceAll(/[\p{Cc}\p{Noncharacter_Code_Point}]/gu, ' ');
  for (const fontfile of fontsFor(plain, weight).filter((file) => !loadedFonts.has(file))) {
    await sharp({ text: { text: '.', fontfile } }).toBuffer();
    loadedFonts.add(fontfile);
  }
  const text = {
    // The clear bar gives every line the same height, and a blank one something to draw.
    text: `<span foreground="${color}">${escape(plain)}</span><span alpha="1">|</span>`,
    font: `Noto Sans ${weight.name} ${size}`,
    rgba: true,
  };
  const draw = (more) =>
    sharp({ text: { ...text, ...more } })
      .raw()
      .toBuffer({ resolveWithObject: true });
  const natural = await draw();
  const fits = natural.info.width <= width && natural.info.height <= height;
  return fits ? natural : draw({ width, height, wrap: 'word-char' });
}

/** A layer whose text is centred on the box's height, and starts at its left or, with `toRight`, ends at its right. */
async function placed(words, { left, top, toRight, ...style }) {
  const { data, info } = await lettering(words, style);
  return {
    input: data,
    raw: info,
    left: left + (toRight ? style.width - info.width : 0),
    top: top + Math.round((style.height - info.height) / 2),
  };
}

function rowLayers(rows, colors) {
  const height = Math.min(135, Math.floor(CONTENT.height / rows.length));
  const size = Math.round(height * 0.56);
  return rows.flatMap(({ name, value, medal }, index) => {
    const row = { top: CONTENT.top + index * height, height, size, weight: BOLD, color: colors.onCharcoal };
    if (medal) {
      return [
        placed(value, { ...row, left: MARGIN, width: 130, color: colors[medal] }),
        placed(name, { ...row, left: MARGIN + 140, width: INNER - 140 }),
      ];
    }
    return [
      placed(name, { ...row, left: MARGIN, width: INNER - 240 }),
      placed(value, {
        ...row,
        left: MARGIN + INNER - 220,
        width: 220,
        size: size * 1.4,
        color: colors.sky,
        toRight: true,
      }),
    ];
  });
}

function figureLayers(figures, colors) {
  const step = Math.floor(INNER / figures.length);
  return figures.flatMap(({ label, value }, index) => {
    const column = { left: MARGIN + index * step, width: step - 24 };
    return [
      placed(value, { ...column, top: 300, height: 110, size: 88, weight: BOLD, color: colors.sky }),
      placed(label, { ...column, top: 410, height: 50, size: 32, color: colors.onCharcoalMuted }),
    ];
  });
}

async function drawCard({ heading, caption, rows = [], figures = [] }, colors) {
  const line = { left: MARGIN, width: INNER };
  const layers = await Promise.all([
    placed(heading, { ...line, top: 56, height: 110, size: 64, weight: BOLD, color: colors.onCharcoal }),
    placed(caption, { ...line, top: 166, height: 56, size: 34, color: colors.onCharcoalMuted }),
    ...(rows.length > 0 ? rowLayers(rows, colors) : figureLayers(figures, colors)),
    placed(SITE_NAME, { ...line, top: 540, height: 50, size: 30, weight: BOLD, color: colors.sky }),
  ]);
  return sharp({ create: { ...PREVIEW_SIZE, channels: 3, background: colors.charcoal } })
    .composite(layers)
    .png()
    .toBuffer();
}

/**
 * Gives `pictureOf(card, colors)`, the PNG that a chat shows for a link. A card is `{heading, caption}` with
 * `rows: [{name, value, medal?}]` or `figures: [{label, value}]`. One is drawn at a time, and each only once.
 */
export function createPreviews() {
  const oneAtATime = pLimit(1);
  const pictures = new LRUCache({
    max: 200,
    ignoreFetchAbort: true,
    fetchMethod(key, stale, { context }) {
      if (oneAtATime.pendingCount >= MOST_WAITING) throw overloaded(3);
      return oneAtATime(drawCard, ...context);
    },
  });
  return (...context) => pictures.fetch(JSON.stringify(context), { context });
}
