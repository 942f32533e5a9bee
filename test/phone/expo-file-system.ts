import * as fs from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { otherApps } from './other-apps';
import { phoneDisk } from './phone-disk';

export const FileMode = {
  ReadWrite: 'rw',
  ReadOnly: 'r',
  WriteOnly: 'w',
  Append: 'wa',
  Truncate: 'wt',
};

type Part = string | Entry;

const CONTENT_ROOT = 'content://documents';
const uriOf = (part: Part) => (typeof part === 'string' ? part : part.uri);

/** How an Android document provider would name a real file. */
export function contentUriOf(path: string) {
  return `${CONTENT_ROOT}/${encodeURIComponent(path)}`;
}

function pathOf(uri: string) {
  return uri.startsWith(CONTENT_ROOT)
    ? decodeURIComponent(uri.slice(CONTENT_ROOT.length + 1))
    : fileURLToPath(uri);
}

function failIfFull() {
  if (!phoneDisk.isFull) return;
  // iOS passes on Foundation's text, which is in the user's language.
  throw new Error(
    Platform.OS === 'ios'
      ? 'Die Datei konnte nicht gesichert werden, da nicht genügend Platz vorhanden ist.'
      : "Unable to write to a file handle: 'No space left on device'",
  );
}

class Entry {
  path: string;
  contentUri?: string;

  constructor(first: Part, ...rest: Part[]) {
    // The library does not escape these when it joins, and java.net.URI refuses them.
    if (Platform.OS === 'android' && rest.some((part) => /[[\]]/.test(uriOf(part)))) {
      throw new Error('Illegal character in path');
    }
    this.path = join(pathOf(uriOf(first)), ...rest.map(uriOf), '.');
    if (uriOf(first).startsWith(CONTENT_ROOT)) this.contentUri = uriOf(first);
  }

  get uri(): string {
    return this.contentUri ?? pathToFileURL(this.path).href;
  }

  get name() {
    // The library takes it from the address, which for a provider need not hold the name.
    return this.contentUri ? 'document:42' : basename(this.path);
  }

  get parentDirectory() {
    return new Directory(pathToFileURL(dirname(this.path)).href);
  }

  delete() {
    if (!fs.existsSync(this.path)) throw new Error('Unable to delete: path does not exist');
    if (fs.statSync(this.path).size > 1e6) phoneDisk.isFull = false;
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }

  get exists() {
    return fs.statSync(this.path, { throwIfNoEntry: false })?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Unable to create: it already exists');
    failIfFull();
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  listAsRecords() {
    return this.list().map((entry) => ({
      isDirectory: entry instanceof Directory,
      uri: entry.uri,
    }));
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

class FileHandle {
  offset = 0;
  isOpen = true;

  constructor(
    readonly descriptor: number,
    readonly mode: string,
  ) {}

  get size() {
    return this.isOpen ? fs.fstatSync(this.descriptor).size : null;
  }

  async readBytes(length: number) {
    if (!this.isOpen || !this.mode.includes('r')) throw new Error('Unable to read from the handle');
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size! - this.offset)));
    // The native call runs later, on another thread, from wherever the offset is by then.
    await Promise.resolve();
    this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    return bytes;
  }

  async writeBytes(bytes: Uint8Array) {
    if (!this.isOpen || !this.mode.includes('w')) throw new Error('Unable to write to the handle');
    failIfFull();
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    if (this.isOpen) fs.closeSync(this.descriptor);
    this.isOpen = false;
  }
}

export class File extends Entry {
  get exists() {
    return fs.statSync(this.path, { throwIfNoEntry: false })?.isFile() ?? false;
  }

  get extension() {
    return extname(this.name);
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  get lastModified() {
    return this.exists ? Math.round(fs.statSync(this.path).mtimeMs) : null;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('Unable to create: it already exists');
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    // The iOS module ignores whether FileManager managed to create the file.
    if (phoneDisk.isFull && Platform.OS === 'ios') return;
    failIfFull();
    fs.writeFileSync(this.path, '');
  }

  open(mode = FileMode.ReadWrite) {
    if (this.contentUri && otherApps.onlyStreams) {
      throw new Error('The content provider may not support random access.');
    }
    const handle = new FileHandle(fs.openSync(this.path, mode === 'r' ? 'r' : 'r+'), mode);
    if (mode === FileMode.Truncate) fs.ftruncateSync(handle.descriptor);
    if (mode === FileMode.Append) handle.offset = this.size;
    return handle;
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async write(content: string | Uint8Array, { encoding = 'utf8', append = false } = {}) {
    failIfFull();
    fs.writeFileSync(this.path, content, { encoding, flag: append ? 'a' : 'w' });
  }

  async copy(destination: File | Directory, options = {}) {
    const target = this.target(destination, options);
    failIfFull();
    fs.copyFileSync(this.path, target);
  }

  async move(destination: File | Directory, options = {}) {
    const target = this.target(destination, options);
    fs.renameSync(this.path, target);
    this.path = target;
  }

  async canPreview() {
    return this.exists && otherApps.hasViewer;
  }

  async preview() {
    if (!(await this.canPreview())) throw new Error('No app can preview this file');
    otherApps.receive('viewer', this.path);
  }

  private target(destination: File | Directory, { overwrite = false }) {
    const file =
      destination instanceof Directory ? new File(destination, basename(this.path)) : destination;
    if (file.exists && !overwrite) throw new Error('Destination already exists');
    return file.path;
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(phoneDisk.document).href);
  },
  get cache() {
    return new Directory(pathToFileURL(phoneDisk.cache).href);
  },
  get availableDiskSpace() {
    return phoneDisk.isFull ? 0 : 8e9;
  },
};
