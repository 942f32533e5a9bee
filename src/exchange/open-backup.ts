import type { FileKey } from '../domain/file-key';
import { Problem } from '../domain/problem';
import type { ByteSource } from '../platform/files/types';
import {
  damagedBackup,
  filesOf,
  MANIFEST_NAME,
  notABackup,
  readManifest,
  type Manifest,
} from './manifest';
import { BadZip, listZip, readEntry, type ZipEntry } from './zip/zip-reader';

const MAX_MANIFEST_BYTES = 256 * 1024 * 1024;
/** What a backup holds is compressed already, so one that claims to unpack to far more is false. */
const MAX_EXPANSION = 20;
const EXPANSION_ALLOWANCE_BYTES = 64 * 1024 * 1024;
const ESCAPES_ITS_FOLDER = /^[/\\]|^\w:|(^|[/\\])\.\.([/\\]|$)/;

export interface OpenBackup {
  manifest: Manifest;
  /** The entry of every file that a row names. */
  entries: Map<FileKey, ZipEntry>;
}

/** Zipping a backup's folder again can change its slashes and its accents, and adds a folder. */
const plain = (name: string): string => name.replaceAll('\\', '/').normalize('NFC');
const isManifest = ({ name }: ZipEntry): boolean => plain(name).split('/').pop() === MANIFEST_NAME;

async function startsAsBackup(zip: ByteSource): Promise<boolean> {
  const head = await zip.read(0, Math.min(zip.sizeBytes, 30 + MANIFEST_NAME.length));
  return String.fromCharCode(...head).endsWith(MANIFEST_NAME);
}

/** By its content. A damaged backup counts, so that it gets a backup's message. */
export async function isBackup(file: ByteSource): Promise<boolean> {
  const entries = await listZip(file).catch(() => []);
  return entries.some(isManifest) || startsAsBackup(file);
}

function outOfBounds(): Problem {
  return new Problem(
    'bad-input',
    'This backup can’t be trusted.',
    'It has file names or sizes that this app never writes. Nothing has been changed.',
  );
}

export function asProblem(error: unknown): never {
  throw error instanceof BadZip ? damagedBackup() : error;
}

/** Checks all but the files' own bytes. */
export async function openBackup(zip: ByteSource): Promise<OpenBackup> {
  if (!(await isBackup(zip))) throw notABackup();
  const all = await listZip(zip).catch(asProblem);
  const manifestEntry = all.find(isManifest);
  if (!manifestEntry) throw damagedBackup();
  if (manifestEntry.isEncrypted) {
    throw new Problem(
      'bad-input',
      'This zip has a password.',
      'Unzip it, and zip it again without one.',
    );
  }
  const hasBadName = all.some(({ name }) => ESCAPES_ITS_FOLDER.test(name));
  if (hasBadName || manifestEntry.sizeBytes > MAX_MANIFEST_BYTES) throw outOfBounds();

  const bytes = new Uint8Array(manifestEntry.sizeBytes);
  let filled = 0;
  await readEntry(zip, manifestEntry, (piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  }).catch(asProblem);
  const manifest = readManifest(new TextDecoder().decode(bytes));

  const folder = plain(manifestEntry.name).slice(0, -MANIFEST_NAME.length);
  const byName = new Map(all.map((entry) => [plain(entry.name), entry]));
  const entries = new Map<FileKey, ZipEntry>();
  let totalBytes = 0;
  for (const key of filesOf(manifest)) {
    const entry =
      Object.hasOwn(manifest.files, key) && byName.get(folder + plain(manifest.files[key]!));
    if (!entry) throw damagedBackup();
    entries.set(key, entry);
    totalBytes += entry.sizeBytes;
  }
  if (totalBytes > zip.sizeBytes * MAX_EXPANSION + EXPANSION_ALLOWANCE_BYTES) throw outOfBounds();
  return { manifest, entries };
}
