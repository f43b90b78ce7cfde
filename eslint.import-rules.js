import { readdirSync } from 'node:fs';

/** A feature may import only those listed before it, which rules out cycles between features. */
const FEATURE_ORDER = [
  'app-config',
  'crash-reports',
  'auth',
  'profile',
  'catalogue',
  'places',
  'vehicles',
  'bookings',
  'documents',
  'service',
  'roadside',
  'warranty',
  'reminders',
  'notifications',
  'push',
  'booking-detail',
  'vehicle-detail',
  'home',
  'privacy',
  'account',
  'offline',
];

function buildFeatureZones(directory) {
  const features = readdirSync(`${import.meta.dirname}/${directory}`).filter(
    (name) => !name.includes('.'),
  );
  return features.map((feature) => {
    const index = FEATURE_ORDER.indexOf(feature);
    if (index < 0) throw new Error(`Add ${feature} to FEATURE_ORDER in eslint.import-rules.js`);
    return {
      target: `${directory}/${feature}`,
      from: directory,
      except: FEATURE_ORDER.slice(0, index + 1),
      message: 'A feature imports only those before it in FEATURE_ORDER.',
    };
  });
}

function joinPaths(directory, names) {
  return names.map((name) => `${directory}/${name}`);
}

const serverPlumbing = joinPaths('server/src', ['db', 'http', 'live', 'jobs', 'ports']);
const appPlumbing = joinPaths('mobile/src', ['ui', 'api', 'i18n', 'ports', 'storage', 'lib']);

const zones = [
  { target: ['domain', 'server', 'mobile'], from: ['dev', 'test', 'bench'] },
  { target: ['domain', 'server'], from: 'mobile' },
  { target: ['domain', 'mobile'], from: 'server' },
  { target: [...serverPlumbing, 'server/src/adapters'], from: 'server/src/features' },
  { target: [...serverPlumbing, 'server/src/features'], from: 'server/src/adapters' },
  {
    target: [...appPlumbing, 'mobile/src/adapters'],
    from: ['mobile/src/features', 'mobile/src/shell'],
  },
  {
    target: [...appPlumbing, 'mobile/src/features', 'mobile/src/shell'],
    from: 'mobile/src/adapters',
  },
  { target: 'mobile/src/features', from: 'mobile/src/shell' },
  ...buildFeatureZones('server/src/features'),
  ...buildFeatureZones('mobile/src/features'),
];

const TEST_TOOLS = {
  regex: 'jest|playwright|testing-library|fast-check|^node:test',
  message: 'Tests live in test/.',
};
const PLATFORMS = { regex: '^(react|expo)', message: 'The domain is pure.' };
const FASTIFY = { regex: 'fastify', message: 'A use case takes a RouteRequest.' };
const KY = { regex: '^ky$', message: 'Only mobile/src/api sends requests.' };
const DEVICE_MODULES = { regex: '^(expo-|react-native-maps)', message: 'Use a port.' };
const BUNDLE_WEIGHT = {
  regex: '^lucide-react-native$|typebox|^@vos/domain/(.*/)?(contract|schemas|problem|page)$',
  allowTypeImports: true,
  message: 'Metro would bundle all of it: import only its types, or one icon.',
};

function restrictImports(files, patterns) {
  return {
    files: [files],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [TEST_TOOLS, ...patterns] },
      ],
    },
  };
}

export const importRules = [
  {
    files: ['{domain,server,mobile}/**/*.{ts,tsx}'],
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['{domain,mobile}/src/**'], rules: { 'import-x/no-nodejs-modules': 'error' } },
  {
    files: ['{domain,server,mobile}/**/*.{test,spec}.*'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: TEST_TOOLS.message }],
    },
  },
  restrictImports('domain/**', [PLATFORMS]),
  restrictImports('server/**', []),
  restrictImports('server/src/features/**', [FASTIFY]),
  restrictImports('mobile/src/**', [BUNDLE_WEIGHT, KY, DEVICE_MODULES]),
  restrictImports('mobile/src/api/**', [BUNDLE_WEIGHT, DEVICE_MODULES]),
  restrictImports('mobile/src/adapters/**', [BUNDLE_WEIGHT, KY]),
];
