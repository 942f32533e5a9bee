import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { inputHash } from './input-hash.mjs';

let root;

function write(path, text) {
  fs.mkdirSync(dirname(join(root, path)), { recursive: true });
  fs.writeFileSync(join(root, path), text);
}

beforeEach(() => {
  root = fs.mkdtempSync(join(tmpdir(), 'inputs-'));
  for (const path of ['assets/a.zip', 'src/a.ts', 'public/index.html', 'scripts/b.mjs'])
    write(path, 'old');
});

afterEach(() => fs.rmSync(root, { recursive: true }));

it.each([
  'src/a.ts',
  'src/new/c.web.ts',
  'public/index.html',
  'package-lock.json',
  'app.config.ts',
])('rebuilds after a change to %s', (path) => {
  const before = inputHash(root);
  write(path, 'new');
  expect(inputHash(root)).not.toBe(before);
});

it.each(['src/a.test.ts', 'src/a.native.ts', 'public/workers/a.js', 'README.md'])(
  'keeps the build after a change to %s',
  (path) => {
    const before = inputHash(root);
    write(path, 'new');
    expect(inputHash(root)).toBe(before);
  },
);
