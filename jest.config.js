// Date formatting uses the host's time zone, and the fake clock uses UTC.
process.env.TZ = 'UTC'

const PROJECT_ALIAS = { '^@/(.*)$': '<rootDir>/$1' }
const UNTRANSPILED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@rn-primitives|@shopify/flash-list|lucide-react-native|nativewind|standard-navigation'

function createNativeProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/native-setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES})`,
      '/react-native-reanimated/plugin/',
      '/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.(css|tflite)$': '<rootDir>/test/support/jest/empty-module.ts',
      // Metro takes this source file; the CommonJS build that Jest would take lacks worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...PROJECT_ALIAS,
    },
  }
}

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/jest/node-setup.ts'],
      transform: { '\\.tsx?$': '@swc/jest' },
      moduleNameMapper: PROJECT_ALIAS,
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
}
