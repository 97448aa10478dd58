const transformed = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@notifee',
  'lucide-react-native',
  'gifted-charts-core',
  'react-error-boundary',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${transformed.join('|')})`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // WatermelonDB's SQLite adapter then talks to better-sqlite3 in place of the phone's SQLite.
    '^\\./makeDispatcher$':
      '<rootDir>/../../node_modules/@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
