import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';
import { importRules } from './eslint.import-rules.js';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'test-results']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    linterOptions: { noInlineConfig: true },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      eqeqeq: 'error',
      'no-undef': 'off',
      'import-x/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc' },
        },
      ],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // `async` without `await` is how an adapter turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: ['mobile/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['test/**', '**/*.js', '*.ts', 'bench/peer/**'],
    extends: [typescript.configs.disableTypeChecked],
  },
  // Playwright reads a fixture's dependencies from its destructured parameter.
  {
    files: ['test/acceptance/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  importRules,
);
