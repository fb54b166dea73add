import { existsSync, readdirSync } from 'node:fs';
import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** What each folder of the app may import besides itself. */
const APP_LAYERS = {
  navigators: ['screens', 'redux', 'components', 'utils', 'common'],
  screens: ['redux', 'components', 'utils', 'common'],
  redux: ['utils', 'common'],
  components: ['utils', 'common'],
  utils: ['common'],
  common: [],
};

/** Libraries with no browser build: only a wrapper with a `.web.js` twin may import them. */
const NATIVE_ONLY = [
  '@invertase/*',
  '@react-native-community/checkbox',
  '@react-native-community/datetimepicker',
  '@react-native-firebase/*',
  '@react-native-google-signin/*',
  'react-native-iap',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-modal-datetime-picker',
  'react-native-share',
  'react-native-vision-camera',
];

const TESTS = ['**/*.test.js', '**/testing/**', 'jest/**', 'e2e/**'];
const APP = ['index.js', 'App.js', 'src/**', 'web/**/*.js', 'jest/**'];

const inSource = (/** @type {string} */ folder) => new URL(`src/${folder}`, import.meta.url);
const screens = existsSync(inSource('screens')) ? readdirSync(inSource('screens')) : [];
const wrappers = readdirSync(inSource(''), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.web.js'))
  .map((file) => `src/${file.replaceAll('\\', '/').replace('.web.js', '.js')}`);

const zones = [
  ...Object.entries(APP_LAYERS).map(([layer, below]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...below],
    message: `${layer} may import only: ${below.join(', ') || 'itself'}.`,
  })),
  ...screens.map((screen) => ({
    target: `src/screens/${screen}`,
    from: 'src/screens',
    except: [...new Set([screen, 'shared'])],
    message: 'A screen never imports another. Move the part to screens/shared or components.',
  })),
  { target: 'src', from: 'server', message: 'The app reaches the server over the network only.' },
  {
    target: 'src/common/rules',
    from: 'src',
    except: ['common/rules'],
    message: 'The rule book stands alone, because the server imports it.',
  },
  {
    target: 'server',
    from: 'src',
    except: ['common/rules'],
    message: 'The server shares only the rule book with the app.',
  },
  {
    target: ['features', 'adapters', 'platform', 'admin', 'app.js', 'main.js'].map(
      (place) => `server/${place}`,
    ),
    from: 'server/demo',
    message: 'Production code never imports the demo.',
  },
  {
    target: ['server/platform', 'server/adapters'],
    from: 'server/features',
    message: 'Features build on the platform and adapters, not the other way round.',
  },
];

export default [
  { ignores: ['android', 'ios', 'dist', '.data', 'coverage', 'test-results'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.mjs', '.json'] })],
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="date-fns"]',
          message: 'Import date-fns/<function>: the index brings 300 files into the phone bundle.',
        },
      ],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['src/**', 'server/**'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['server/**', 'bench/**', 'scripts/**', '**/*.config.{js,mjs}', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  {
    files: APP,
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        FileReader: 'readonly',
        require: 'readonly',
      },
    },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, ...wrappers],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: NATIVE_ONLY, message: 'Import its wrapper instead.' }] },
      ],
    },
  },
  { files: ['**/*.web.js', 'web/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  { files: ['src/**/*.test.js', 'jest/**'], languageOptions: { globals: globals.jest } },
];
