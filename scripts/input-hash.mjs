import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const folders = ['assets', 'src', 'public', 'scripts'];
const rootFiles =
  /^(package(-lock)?\.json|(app|babel|metro)\.config\.\w+|THIRD-PARTY-NOTICES\.md)$/;
const notInputs = /\.test\.|\.native\.|^public[\\/]workers/;

/** Changes whenever the web build would. It reads contents, since Git resets modification times. */
export function inputHash(root) {
  const inFolders = folders.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true }).map((path) => join(folder, path)),
  );
  const paths = [...readdirSync(root).filter((name) => rootFiles.test(name)), ...inFolders]
    .filter((path) => !notInputs.test(path) && statSync(join(root, path)).isFile())
    .sort();

  const hash = createHash('sha256');
  for (const path of paths) hash.update(`\0${path}\0`).update(readFileSync(join(root, path)));
  return hash.digest('hex');
}
