// Far from both UTC and Asia/Kolkata, so that code relying on the process's zone fails its tests.
process.env.TZ = 'America/Los_Angeles';

const nodeProject = {
  displayName: 'node',
  roots: ['<rootDir>/test/domain', '<rootDir>/test/server'],
  transform: {
    '^.+\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' }, module: { type: 'commonjs' } }],
  },
  // jest 29 cannot require packages that ship only ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(.*/)?(cookie|content-disposition|expo-server-sdk|@noble|fontkit|brotli|dfa|linebreak|unicode-properties|unicode-trie)/)',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/configure-fast-check.ts'],
};

function buildPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/mobile'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|lucide-react-native|standard-navigation|ky/))',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/configure-fast-check.ts'],
  };
}

export default {
  projects: [nodeProject, buildPhoneProject('ios'), buildPhoneProject('android')],
  testTimeout: 60_000,
  // Each worker holds up to 25 of PostgreSQL's default 100 connections.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1500MB',
};
