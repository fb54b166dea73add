// Jest runs on Node, and Hermes compiles without running, so neither notices a missing built-in.
import { ESLint } from 'eslint';
import globals from 'globals';

/** What React Native sets up at launch, and `crypto`, which index.js adds. */
const FROM_REACT_NATIVE = `
  __DEV__ AbortController AbortSignal Blob CustomEvent ErrorUtils Event EventTarget File FileReader
  FormData Headers Request Response URL URLSearchParams WebSocket XMLHttpRequest
  cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval clearTimeout console crypto
  fetch global module navigator performance process queueMicrotask requestAnimationFrame
  requestIdleCallback require setImmediate setInterval setTimeout window`;
const BEYOND_THE_STANDARD = 'Intl TextEncoder atob btoa';
const MISSING_FROM_THE_STANDARD = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'];

const MISSING_STATICS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  URL: ['canParse', 'parse'],
  crypto: ['randomUUID', 'subtle'],
};
const MISSING_METHODS = ['throwIfAborted', 'toSorted'];

const available = [
  ...Object.keys(globals.es2023).filter((name) => !MISSING_FROM_THE_STANDARD.includes(name)),
  ...`${FROM_REACT_NATIVE} ${BEYOND_THE_STANDARD}`.trim().split(/\s+/),
];
const missingGlobals = Object.keys({ ...globals.browser, ...globals.node }).filter(
  (name) => !available.includes(name),
);
const missingProperties = Object.entries({
  ...MISSING_STATICS,
  globalThis: missingGlobals,
  global: missingGlobals,
  window: missingGlobals,
}).flatMap(([object, properties]) => properties.map((property) => ({ object, property })));

/**
 * Each use of a global, or of a built-in's member, that a phone does not have.
 * @param {Record<string, string>} sources the text of each file, by its name
 */
export async function findMissingGlobals(sources) {
  const eslint = new ESLint({
    overrideConfigFile: true,
    allowInlineConfig: false,
    overrideConfig: {
      languageOptions: {
        parserOptions: { ecmaFeatures: { jsx: true } },
        globals: Object.fromEntries([
          ...Object.keys(globals.builtin).map((name) => [name, 'off']),
          ...available.map((name) => [name, 'readonly']),
        ]),
      },
      rules: {
        'no-undef': 'error',
        'no-restricted-properties': [
          'error',
          ...missingProperties,
          ...MISSING_METHODS.map((property) => ({ property })),
        ],
      },
    },
  });
  const found = [];
  for (const [name, text] of Object.entries(sources)) {
    const [{ messages }] = await eslint.lintText(text);
    found.push(...messages.map(({ line, message }) => `${name}:${line} ${message}`));
  }
  return found;
}
