// Refuses, in code that phones run, the built-ins that React Native 0.81's Hermes lacks. Node and browsers
// have them, so no test here would notice. Babel rewrites newer syntax, which is therefore allowed.
import esX from 'eslint-plugin-es-x';

const SET_METHODS = [
  'union',
  'intersection',
  'difference',
  'symmetricdifference',
  'issubsetof',
  'issupersetof',
  'isdisjointfrom',
];

const MISSING = [
  'array-fromasync',
  'array-prototype-tosorted',
  'arraybuffer-prototype-transfer',
  'atomics',
  'error-iserror',
  'float16array',
  'intl-datetimeformat-prototype-formatrange',
  'intl-displaynames',
  'intl-durationformat',
  'intl-listformat',
  'intl-locale',
  'intl-relativetimeformat',
  'intl-segmenter',
  'intl-supportedvaluesof',
  'iterator',
  'map-groupby',
  'object-groupby',
  'promise-try',
  'promise-withresolvers',
  'regexp-escape',
  'regexp-v-flag',
  ...SET_METHODS.map((method) => `set-prototype-${method}`),
  'shared-array-buffer',
  'string-prototype-iswellformed',
  'string-prototype-towellformed',
];

const MISSING_GLOBALS = [
  'AggregateError',
  'FinalizationRegistry',
  'Temporal',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'location',
];
const message = 'Hermes, the engine on phones, lacks this.';

const MAKES_ITERATOR =
  ':matches([callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0], [callee.object.callee.property.name="matchAll"])';

export const hermesLint = {
  files: ['app/src/**/*.{js,jsx}', 'rules/src/**/*.js'],
  ignores: ['**/*.web.{js,jsx}', '**/web/**'],
  plugins: { 'es-x': esX },
  // With no types to go by, a method is known by its name alone.
  settings: { 'es-x': { aggressive: true } },
  rules: {
    ...Object.fromEntries(MISSING.map((name) => [`es-x/no-${name}`, 'error'])),
    // zod has methods of these names, so only what is plainly a Set is refused.
    'es-x/no-set-prototype-union': ['error', { aggressive: false }],
    'es-x/no-set-prototype-intersection': ['error', { aggressive: false }],
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...['any', 'timeout'].map((property) => ({ object: 'AbortSignal', property, message })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: `CallExpression[callee.property.name!="next"]${MAKES_ITERATOR}`,
        message: `${message} Spread the iterator into an array first.`,
      },
      { selector: 'Property[key.name="signDisplay"]', message: 'Hermes on iOS ignores signDisplay.' },
    ],
  },
};
