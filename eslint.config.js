const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const typescriptEslint = require('typescript-eslint')

const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(asset|battery|camera|constants|crypto|file-system|haptics|image-manipulator|keep-awake|location|network|notifications|sensors|speech|speech-recognition|sqlite|task-manager)|react-native-(fast-tflite|nitro-image|nitro-modules|watch-connectivity)|@react-native-community/datetimepicker)($|/)',
  message: 'Only adapters/ may import a device library.',
}
const UI_LIBRARIES = {
  regex: '^(react|expo|@expo|@react-native|nativewind|zustand$|@tanstack/react-query|node:)',
  message: 'lib/ and db/ are plain TypeScript, without React, React Native, Expo or Node.',
}
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import the single module: the package index adds its whole content to the bundle.',
}
const RELATIVE_IMPORTS = { regex: '^\\.', message: 'Use an "@/" path, which these rules check.' }

/** Limits `files` to the project directories in `allowedDirectories`. */
function restrictImports(files, allowedDirectories, ...otherPatterns) {
  const otherDirectories = {
    regex: `^@/(?!(${allowedDirectories.join('|')})($|/))`,
    message: `${files.join(', ')} may import only ${allowedDirectories.join(', ')}.`,
  }
  const patterns = [otherDirectories, RELATIVE_IMPORTS, BARREL_IMPORTS, ...otherPatterns]
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

const LOGIC = ['db', 'lib']
const INTERFACE = [...LOGIC, 'hooks', 'components', 'assets', 'global.css']

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.build/', 'ios/', 'android/', 'playwright-report/']),
  expoConfig,
  {
    settings: { react: { version: '19' } },
    rules: {
      'react/jsx-no-leaked-render': 'error',
      // tsc reports these without parsing every imported package a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/PushToken|^setAutoServerRegistration/]',
          message: 'Push registration contacts a server; only the weather request may.',
        },
        {
          selector: 'Identifier[name="__DEV__"]',
          message: 'Development-only behaviour belongs in dev/, not behind a flag.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      'max-params': ['error', 3],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
    },
  },
  restrictImports(['db/**'], ['db'], UI_LIBRARIES),
  restrictImports(['lib/**'], LOGIC, UI_LIBRARIES),
  restrictImports(['modules/**'], ['modules']),
  restrictImports(['adapters/**'], [...LOGIC, 'adapters', 'modules', 'assets']),
  restrictImports(['hooks/**'], [...LOGIC, 'hooks'], DEVICE_LIBRARIES),
  restrictImports(['components/**', 'app/**'], INTERFACE, DEVICE_LIBRARIES),
  restrictImports(['index.tsx'], [...INTERFACE, 'adapters'], DEVICE_LIBRARIES),
  restrictImports(['scripts/**'], [...INTERFACE, 'scripts', 'package.json'])
)
