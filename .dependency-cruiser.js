const platformTypes = 'platform/.*types\\.ts$';

/** What each folder of `src` may import from the others. `app` may import everything. */
const rooms = {
  domain: [],
  ui: [],
  platform: ['domain/'],
  sketch: ['domain/'],
  canvas: ['domain/', 'ui/', platformTypes],
  media: ['domain/', platformTypes],
  storage: ['domain/', platformTypes],
  report: ['domain/', platformTypes],
  exchange: ['domain/', 'storage/', 'media/', platformTypes],
  queries: ['domain/', 'storage/', 'media/', 'report/', 'exchange/', platformTypes],
  screens: ['domain/', 'ui/', 'canvas/', 'sketch/', 'queries/', platformTypes],
};

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    ...Object.entries(rooms).map(([room, allowed]) => ({
      name: `${room}-imports`,
      severity: 'error',
      from: { path: `^src/${room}/` },
      to: { path: '^src/', pathNot: [`${room}/`, ...allowed].map((path) => `^src/${path}`) },
    })),
    {
      name: 'no-react-or-device-in-rules',
      severity: 'error',
      from: { path: '^src/(domain|sketch|media|storage|report|exchange)/' },
      to: { path: '^node_modules/(react|expo)' },
    },
    {
      name: 'no-test-code-in-the-app',
      severity: 'error',
      from: { path: '^src/' },
      to: { path: '^(test|e2e|bench)/' },
    },
  ],
  options: {
    exclude: '\\.test\\.tsx?$',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      extensions: ['.ts', '.tsx', '.web.ts', '.web.tsx', '.native.ts', '.native.tsx', '.js'],
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
