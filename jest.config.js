/** Returns the pattern of the files in node_modules that Babel can skip: all but `packagePatterns`. */
function getIgnorePattern(packagePatterns) {
  return `node_modules/(?!(${packagePatterns.join('|')})/)`;
}

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.(ts|m?js)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    getIgnorePattern([
      '@exodus',
      'cookie',
      'encoding-sniffer',
      'jose',
      'env-paths',
      'is-safe-filename',
    ]),
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/test/e2e/',
        '<rootDir>/test/recordings/',
      ],
    },
    {
      displayName: 'android',
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['**/*.test.tsx'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        getIgnorePattern([
          '@?react-native[^/]*',
          '@react-navigation',
          '@reduxjs',
          'gifted-charts-core',
          'immer',
          'jose',
          'lucide-react-native',
          'react-redux',
          'standard-navigation',
        ]),
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpAndroid.js'],
    },
    {
      ...nodeProject,
      displayName: 'e2e',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'recordings',
      testMatch: ['<rootDir>/test/recordings/**/*.test.ts'],
    },
  ],
};
