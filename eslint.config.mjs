import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const LUCIDE_BARREL = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: "The barrel adds 1.9 MB to the bundle. Import from 'lucide-react-native/icons/<name>'.",
};

const DEV_DIRECTORY = {
  regex: '^(\\.{1,2}/)+dev(/|$)',
  message: 'Release code must build without dev/. Inject the dependency from dev/main.tsx.',
};

const DOM_GLOBALS = ['window', 'document', 'localStorage', 'sessionStorage'].map((name) => ({
  name,
  message: 'Phones have no DOM. Put the capability behind an interface in src/services.',
}));

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'dist', 'test-results', 'src/api/generated.ts']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
  },
  {
    plugins: { '@typescript-eslint': typescript.plugin },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [LUCIDE_BARREL] }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['index.js', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...DOM_GLOBALS],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [LUCIDE_BARREL, DEV_DIRECTORY] },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        __DEV__: 'readonly',
        __dirname: 'readonly',
        jest: 'readonly',
        module: 'writable',
        process: 'readonly',
        require: 'readonly',
      },
    },
  },
);
