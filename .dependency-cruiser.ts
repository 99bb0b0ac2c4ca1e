import type { IConfiguration, IForbiddenRuleType } from 'dependency-cruiser';

/** Each server feature imports only those before it. A new feature takes its place here. */
const SERVER_FEATURES = [
  'agency',
  'notifications',
  'auth',
  'workers',
  'schedule',
  'ledger',
  'shifts',
  'training',
  'identity',
  'pay',
  'month-end',
  'rates',
  'feedback',
  'calendar',
  'matching',
  'points',
  'promotions',
  'account',
  'retention',
  'attention',
  'monitoring',
];

/** Libraries that reach the phone's hardware or storage, and so need a web twin or a test double. */
const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-clipboard',
  'expo-file-system',
  'expo-location',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-video',
  'leaflet',
  'react-native-image-picker',
  'react-native-maps',
  'react-native-video',
];

const SERVER = '^apps/server/src';
const CLIENT = '^apps/(?:mobile|office)/src';
const TEST_CODE = ['\\.test\\.tsx?$', '/test/'];

const anyOf = (names: string[]) => `(?:${names.join('|')})`;
const library = (names: string[]) => `(?:^|node_modules/)${anyOf(names)}(?:/|$)`;

const everywhere: IForbiddenRuleType[] = [
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  {
    name: 'imports-resolve',
    comment: 'An import that cannot be followed would slip past every other rule.',
    from: {},
    to: { couldNotResolve: true },
  },
  {
    name: 'apps-stay-apart',
    comment: 'What two apps share goes in packages/.',
    from: { path: '^apps/([^/]+)/', pathNot: TEST_CODE },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'source-imports-no-test-code',
    from: { path: '^(?:apps|packages)/[^/]+/src/', pathNot: TEST_CODE },
    to: { path: TEST_CODE, pathNot: 'node_modules/' },
  },
];

const packages: IForbiddenRuleType[] = [
  {
    name: 'packages-import-no-app',
    from: { path: '^packages/[^/]+/src/' },
    to: { path: '^apps/' },
  },
  {
    name: 'rules-is-pure',
    comment: 'The rules run on the server, the phone and the web, and do no I/O.',
    from: { path: '^packages/rules/src/', pathNot: TEST_CODE },
    to: { pathNot: ['^packages/rules/src/', library(['zod', 'japanese-holidays'])] },
  },
  {
    name: 'words-imports-only-rules',
    from: { path: '^packages/words/src/', pathNot: TEST_CODE },
    to: { pathNot: ['^packages/(?:words|rules)/src/', library(['html-escaper'])] },
  },
];

const server: IForbiddenRuleType[] = [
  ...SERVER_FEATURES.map((feature, position) => ({
    name: 'features-import-earlier-features',
    comment: 'The order is SERVER_FEATURES in .dependency-cruiser.ts.',
    from: { path: `${SERVER}/features/${feature}/` },
    to: {
      path: `${SERVER}/features/`,
      pathNot: `${SERVER}/features/${anyOf(SERVER_FEATURES.slice(0, position + 1))}/`,
    },
  })),
  {
    name: 'features-meet-through-index',
    from: { path: `${SERVER}/features/([^/]+)/` },
    to: {
      path: `${SERVER}/features/`,
      pathNot: [`${SERVER}/features/$1/`, `${SERVER}/features/[^/]+/index\\.ts$`],
    },
  },
  {
    name: 'features-are-used-through-index',
    from: { path: `${SERVER}/`, pathNot: `${SERVER}/features/` },
    to: { path: `${SERVER}/features/`, pathNot: `${SERVER}/features/[^/]+/index\\.ts$` },
  },
  {
    name: 'platform-stands-alone',
    from: { path: `${SERVER}/platform/` },
    to: { path: `${SERVER}/`, pathNot: `${SERVER}/platform/` },
  },
  {
    name: 'features-ignore-composition',
    comment: 'A feature is handed what it needs, and knows nothing of how the system is assembled.',
    from: { path: `${SERVER}/features/` },
    to: { path: [`${SERVER}/(?:cli|demo)/`, `${SERVER}/[^/]+$`] },
  },
  {
    name: 'only-cli-chooses-adapters',
    from: { path: `${SERVER}/`, pathNot: `${SERVER}/(?:cli|adapters)/` },
    to: { path: `${SERVER}/adapters/` },
  },
];

const clients: IForbiddenRuleType[] = [
  {
    name: 'client-features-stay-apart',
    comment: 'What two features share goes in components/, ui/ or data/.',
    from: { path: `${CLIENT}/features/([^/]+)/` },
    to: { path: `${CLIENT}/features/`, pathNot: `${CLIENT}/features/$1/` },
  },
  {
    name: 'shared-code-imports-no-feature',
    comment: 'Otherwise two features could meet through it.',
    from: { path: `${CLIENT}/(?:components|data|device|ui)/`, pathNot: TEST_CODE },
    to: { path: `${CLIENT}/features/` },
  },
  {
    name: 'only-data-calls-the-api',
    from: { path: `${CLIENT}/`, pathNot: [`${CLIENT}/data/`, ...TEST_CODE] },
    to: { path: '^packages/api-client/', dependencyTypesNot: ['type-only', 'type-import'] },
  },
  {
    name: 'only-device-touches-the-phone',
    from: { path: '^apps/mobile/src/', pathNot: ['^apps/mobile/src/device/', ...TEST_CODE] },
    to: { path: library(DEVICE_LIBRARIES) },
  },
];

const asErrors = (rules: IForbiddenRuleType[]) =>
  rules.map((rule) => ({ ...rule, severity: 'error' as const }));

export default {
  forbidden: asErrors([...everywhere, ...packages, ...server, ...clients]),
  required: [
    {
      name: 'features-are-listed',
      comment: 'Give the feature its place in SERVER_FEATURES in .dependency-cruiser.ts.',
      severity: 'error',
      module: { path: `${SERVER}/features/(?!${anyOf(SERVER_FEATURES)}/)` },
      // No import matches this, so every file of an unlisted feature fails, even one with none.
      to: { path: '^$' },
    },
  ],
  options: {
    // Not swc, whose walker crashes on a `using` declaration.
    parser: 'tsc',
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(?:dist[^/]*|\\.expo|ios|android|coverage)/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
      extensions: ['.ts', '.tsx', '.js', '.json', '.d.ts', '.native.ts', '.native.tsx'],
    },
  },
} satisfies IConfiguration;
