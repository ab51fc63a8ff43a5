import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { labelFiles } from '../../src/locales';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function sourcesIn(folder) {
  const root = join(process.cwd(), folder);
  return readdirSync(root, { recursive: true })
    .filter((name) => /\.jsx?$/.test(name) && !/^(tests|cli|sample)\b/.test(name))
    .map((name) => readFileSync(join(root, name), 'utf8'))
    .join('\n');
}

const captures = (text, pattern) => [...new Set([...text.matchAll(pattern)].map((match) => match[1]))];

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const labelsIn = (language) => new Map(labelFiles[language].flatMap((file) => flatten(file)));
const english = labelsIn('en');
const keys = new Set([...english.keys()].map((key) => key.replace(PLURAL, '')));
const hasLabelsUnder = (prefix) => [...keys].some((key) => key.startsWith(prefix));
const placeholders = (text) =>
  captures(text, /{{\s*(\w+)/g)
    .filter((name) => name !== 'count')
    .sort();

describe.each(Object.keys(labelFiles))('%s', (language) => {
  const labels = labelsIn(language);

  test('has the same labels as English, none of them blank', () => {
    const written = [...labels].filter(([, text]) => text.trim()).map(([key]) => key);
    expect([...english.keys()].filter((key) => !written.includes(key))).toEqual([]);
    expect(written.filter((key) => !keys.has(key.replace(PLURAL, '')))).toEqual([]);
  });

  test('fills in the same values as English', () => {
    const differs = ([key, text]) =>
      english.has(key) && String(placeholders(text)) !== String(placeholders(english.get(key)));
    expect([...labels].filter(differs)).toEqual([]);
  });

  test('gives every counted label a general form', () => {
    const counted = [...labels.keys()].filter((key) => key.endsWith('_one'));
    expect(counted.filter((key) => !labels.has(key.replace(PLURAL, '_other')))).toEqual([]);
  });

  test('defines each label in one file', () => {
    const all = labelFiles[language].flatMap((file) => flatten(file)).map(([key]) => key);
    expect(all.filter((key, index) => all.indexOf(key) !== index)).toEqual([]);
  });
});

test('every label that the app asks for exists', () => {
  const source = sourcesIn('src').replaceAll(/^export const STORED = [^;]+/gm, '');
  const areas = [...new Set([...keys].map((key) => key.split('.')[0]))].join('|');
  const named = [
    ...captures(source, /\bt\(\s*'([\w.]+)'/g),
    ...captures(source, new RegExp(`'((?:${areas})\\.[\\w.]+)'(?<!\\.(?:png|json|csv|pdf)')`, 'g')),
  ];
  const built = captures(source, /\bt\(\s*`([\w.]+)\$\{/g);
  expect(named.length).toBeGreaterThan(100);
  expect(
    [...new Set(named)].filter(
      (key) => !keys.has(key.replace(/_ordinal$/, '')) && !keys.has(`${key}_ordinal`),
    ),
  ).toEqual([]);
  expect(built.filter((prefix) => !hasLabelsUnder(prefix))).toEqual([]);
});

test('every code that the server can answer with has a text', () => {
  const source = sourcesIn('../server');
  const thrown = captures(source, /(?:Refusal\(\s*\d+,|conflict\(|pastLimit\(|code:)\s*'([a-z_]+)'/g);
  // Tables of code and message, some of which a screen words under its own area.
  const tabled = captures(source, /^ +([a-z]+(?:_[a-z]+)+):\s+['`][A-Z]/gm);
  const endings = new Set([...keys].map((key) => key.split('.').at(-1)));
  expect(thrown).toEqual(expect.arrayContaining(['wrong_code', 'sole_admin', 'too_many_columns']));
  expect([
    ...thrown.filter((code) => !keys.has(`errors.${code}`)),
    ...tabled.filter((code) => !endings.has(code)),
  ]).toEqual([]);
});
