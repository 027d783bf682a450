import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbid = (message, ...group) => ({ group, message });

const parentPaths = { regex: '^\\.\\./(?!(\\.\\./)*assets/)', message: 'Import other directories through "@/".' };
const nativeLayer = forbid('Only src/main.tsx imports the native layer.', '@/native/*');
const phoneLibraries = forbid(
  'Only src/native imports phone-only libraries.',
  'react-native-share',
  'react-native-get-random-values',
  '@react-native-documents/*',
  '@react-native-async-storage/*',
);
const react = forbid('This layer runs without React.', 'react', 'react-*', '@react-*/*', '@tanstack/*');
const layers = (...names) => forbid('This import points to a higher layer.', ...names.map((name) => `@/${name}/*`));

// A later entry replaces an earlier entry's rule options, so each entry lists all of its patterns.
const restrictImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [parentPaths, ...patterns] }] },
});

export default defineConfig([
  globalIgnores(['build', 'coverage', 'test-results', 'ios', 'vendor']),
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['src/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['src/**'], rules: { '@typescript-eslint/explicit-module-boundary-types': 'error', eqeqeq: 'error' } },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['test/**', 'e2e/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  restrictImports(['src/**'], nativeLayer, phoneLibraries),
  restrictImports(['src/domain/**'], react, layers('services', 'shared', 'features', 'app', 'native')),
  restrictImports(['src/services/**'], react, layers('shared', 'features', 'app', 'native')),
  restrictImports(['src/shared/**'], nativeLayer, phoneLibraries, layers('features', 'app')),
  restrictImports(
    ['src/features/**'],
    nativeLayer,
    phoneLibraries,
    layers('app'),
    forbid('A feature never imports another feature.', '@/features/*'),
  ),
  restrictImports(['src/native/**'], layers('features', 'app')),
  restrictImports(['src/main.tsx'], phoneLibraries),
]);
