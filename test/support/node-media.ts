import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { MediaTools } from '../../src/media/tools';
import type { HeldUri } from '../../src/platform/files/types';
import { nodeFiles, openNodeFile } from './node-files';
import { nodeImages } from './node-images';
import { nodePdf } from './node-pdf';

/** Media tools on a folder of their own, which `dispose` removes. */
export function nodeMedia() {
  const root = mkdtempSync(join(tmpdir(), 'media-'));
  const tools: MediaTools = {
    files: nodeFiles(join(root, 'files')),
    images: nodeImages,
    pdf: nodePdf(),
    newId: randomUUID,
    newFileKey: (extension) => `${randomUUID()}.${extension}`,
  };

  /** As a picker would give it, with a count of its releases. */
  async function fileOf(bytes: Uint8Array, name = 'Ground floor.pdf') {
    const path = join(root, randomUUID());
    writeFileSync(path, bytes);
    const release = () => void file.releases++;
    const file = { ...(await openNodeFile(path)), name, releases: 0, release };
    return file;
  }

  return {
    ...tools,
    fileOf,
    bytesOf: async ({ uri }: HeldUri) => readFileSync(fileURLToPath(uri)),
    dispose: () => rmSync(root, { recursive: true, force: true }),
  };
}
