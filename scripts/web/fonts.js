import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import { filesUnder } from './files.js';

const { resolve } = createRequire(new URL('../../app/package.json', import.meta.url));

const WEIGHTS = { 'Inter-Regular': '400Regular', 'Inter-SemiBold': '600SemiBold', 'Inter-Bold': '700Bold' };

// Unicode ranges. A browser fetches an alphabet only when a page uses it.
const ALPHABETS = {
  latin: ['20-7E', 'A0-FF', '2010-2027', '2039-203A', '202F', '2190-2194', '2212'],
  extended: ['100-24F', '300-36F', '1E00-1EFF'],
  'greek-cyrillic': ['370-52F'],
};

// Kerning, tabular figures and the placing of accents. Inter's many other features would double its size.
const CUT = {
  targetFormat: 'woff2',
  noHinting: true,
  keepFeatures: ['kern', 'tnum', 'ccmp', 'mark', 'mkmk'],
};

function charactersOf(range) {
  const [first, last = first] = range.split('-').map((hex) => parseInt(hex, 16));
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
}

/** Writes Inter into the build by weight and alphabet, and returns the CSS that declares it. */
export async function cutTypefaces(build) {
  await mkdir(join(build, 'fonts'));
  const faces = [];
  for (const [family, weight] of Object.entries(WEIGHTS)) {
    const whole = await readFile(resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
    for (const [alphabet, ranges] of Object.entries(ALPHABETS)) {
      const cut = await subsetFont(whole, ranges.map(charactersOf).join(''), CUT);
      const url = `/fonts/${family}-${alphabet}.${createHash('md5').update(cut).digest('hex')}.woff2`;
      await writeFile(join(build, url), cut);
      const unicodeRange = ranges.map((range) => `U+${range}`).join();
      faces.push(
        `@font-face{font-family:${family};src:url(${url});font-display:swap;unicode-range:${unicodeRange}}`,
      );
    }
  }
  return faces.join('');
}

/** Keeps the icons whose names are quoted in the app's source or in Paper's: a few dozen of 7,000. */
export async function cutIcons(source, target) {
  const vendor = join(
    dirname(resolve('@expo/vector-icons/package.json')),
    'build/vendor/react-native-vector-icons',
  );
  const paper = join(dirname(resolve('react-native-paper/package.json')), 'src/components');
  const files = [...(await filesUnder(source, /\.jsx?$/)), ...(await filesUnder(paper, /\.tsx$/))];
  const code = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join();
  const quoted = new Set(code.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));

  const glyphs = JSON.parse(await readFile(join(vendor, 'glyphmaps/MaterialCommunityIcons.json')));
  const used = Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
  const whole = await readFile(join(vendor, 'Fonts/MaterialCommunityIcons.ttf'));
  const cut = await subsetFont(whole, String.fromCodePoint(...Object.values(used)), {
    noLayoutClosure: true,
  });

  await mkdir(target, { recursive: true });
  await writeFile(join(target, 'MaterialCommunityIcons.json'), JSON.stringify(used));
  await writeFile(join(target, 'MaterialCommunityIcons.ttf'), cut);
}
