/** Packages that ship only ES modules, which Jest must compile to load. */
const esModules = [
  'image-dimensions',
  'hucre',
  'kysely',
  'nanoid',
  '@libpdf',
  '@noble',
  '@scure',
  '@shopify',
  'lucide-react-native',
  'pdfkit',
  'fontkit',
  'linebreak',
  'restructure',
  'unicode-trie',
  'unicode-properties',
  'dfa',
  'brotli',
  'png-js',
];

const phone = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.phone.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/test/phone/setup.ts'],
    testEnvironmentOptions: { globalsCleanup: 'off' },
    transform: { '\\.mjs$': babel },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace('(.pnpm|', `(${esModules.join('|')}|`),
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironmentOptions: { globalsCleanup: 'off' },
      testMatch: ['<rootDir>/{src,scripts,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.'],
      // Its Node build finds its data through import.meta, which is lost in compiling.
      moduleNameMapper: {
        '^#binary-trie$': '<rootDir>/node_modules/unicode-properties/binaryTrie.browser.js',
      },
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!${esModules.join('|')})`],
    },
    phone('ios'),
    phone('android'),
  ],
};
