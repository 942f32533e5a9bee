const { availableParallelism } = require('node:os');

/** Packages that ship only ES modules, which Jest must compile to load. */
const plainPackages = [
  'image-dimensions',
  'hucre',
  'kysely',
  'nanoid',
  '@libpdf',
  '@noble',
  '@scure',
  'pdfkit',
  'fontkit',
  'linebreak',
  'restructure',
  'unicode-trie',
  'unicode-properties',
  'dfa',
  'brotli',
  'png-js',
].join('|');
const componentPackages = '@shopify|lucide-react-native';

const compilePlainPackages = {
  [`/node_modules/(${plainPackages}).*\\.m?js$`]: '<rootDir>/test/support/esbuild-transform.js',
};

const everywhere = {
  testEnvironmentOptions: { globalsCleanup: 'off' },
  // Jest's sandbox makes each use of a global slow, which tight loops feel.
  sandboxInjectedGlobals: ['Math', 'Uint8Array', 'Number', 'String', 'Object', 'Array'],
  // Its Node build finds its data through import.meta, which is lost in compiling.
  moduleNameMapper: {
    '^#binary-trie$': '<rootDir>/node_modules/unicode-properties/binaryTrie.browser.js',
  },
};

const phone = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [uncompiled, ...alsoUncompiled] = preset.transformIgnorePatterns;
  return {
    ...everywhere,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.phone.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/test/phone/setup.ts'],
    transform: { ...compilePlainPackages, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      uncompiled.replace('(.pnpm|', `(${plainPackages}|${componentPackages}|`),
      ...alsoUncompiled,
    ],
  };
};

module.exports = {
  testTimeout: 120_000,
  // Each takes up to 1.5 GB.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      ...everywhere,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,scripts,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.'],
      transform: { ...compilePlainPackages, '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!${plainPackages})`],
    },
    phone('ios'),
    phone('android'),
  ],
};
