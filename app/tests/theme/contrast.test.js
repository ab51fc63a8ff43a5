import { crestColors, darkColors, lightColors, storyColors } from '../../src/theme/colors';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAGES = ['ground', 'surface', 'sunken'];
const TINTS = ['accentSoft', 'dangerSoft', 'successSoft', 'warningSoft'];
const CHARCOALS = ['charcoal', 'charcoalRaised'];
const GROUNDS_OF = {
  ink: [...PAGES, ...TINTS],
  muted: [...PAGES, ...TINTS],
  accent: [...PAGES, 'accentSoft'],
  danger: [...PAGES, 'dangerSoft'],
  success: [...PAGES, 'successSoft'],
  warning: [...PAGES, 'warningSoft'],
  live: PAGES,
  sky: CHARCOALS,
  onCharcoal: CHARCOALS,
  onCharcoalMuted: CHARCOALS,
  onPrimary: ['primary'],
  onSky: ['sky', 'gold', 'silver', 'bronze', 'special'],
  onStatus: ['accent', 'danger', 'success', 'warning', 'live'],
};

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text meets WCAG AA in the %s', (mode, colors) => {
  const pairs = Object.entries(GROUNDS_OF).flatMap(([text, grounds]) =>
    grounds.map((ground) => [text, ground]),
  );
  expect(pairs.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
  expect(crestColors.filter((crest) => contrast(colors.onCharcoal, crest) < 4.5)).toEqual([]);
  expect(contrast(colors.outline, colors.surface)).toBeGreaterThan(3);
});

/** A colour, which may end in an opacity, as it looks on top of a grey. */
function laidOver(hex, grey) {
  const [red, green, blue, opacity = 255] = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  const mixed = [red, green, blue].map((channel) =>
    Math.round((channel * opacity + grey * (255 - opacity)) / 255),
  );
  return mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('');
}

test.each(['spotlight', 'scorecard', 'headline'])(
  'the %s sticker reads on a white photo and a black one',
  (template) => {
    const { panel, ink, muted, accent } = storyColors[template];
    const ratios = [0, 255].flatMap((grey) =>
      [ink, muted, accent].map((text) => contrast(text, laidOver(panel, grey))),
    );
    expect(Math.min(...ratios)).toBeGreaterThan(4.5);
  },
);
