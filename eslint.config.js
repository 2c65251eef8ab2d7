import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const handedIn = (what) => `${what} arrives as an argument or through its port.`;

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'test-results', '**/node_modules']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['src/app/**', 'src/native/**', 'dev/**'], ...reactHooks.configs.flat.recommended },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/core/**', 'src/app/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'process', 'Buffer'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: handedIn('Time') },
        { object: 'DateTime', property: 'now', message: handedIn('Time') },
        { object: 'Math', property: 'random', message: handedIn('Randomness') },
        { property: 'toSorted', message: 'Hermes lacks it: sort a copy.' },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}', '*.config.ts', '**/*.test.{ts,tsx}', 'test/**', 'bench/**'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
