const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'kdbush',
  'lucide-react-native',
  'nanoid',
  'standard-navigation',
  'supercluster',
];

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/*.test.tsx'],
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/devices.tsx'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
