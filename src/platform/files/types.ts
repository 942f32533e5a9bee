import type { FileKey } from '../../domain/file-key';

/** Bytes that can be read in pieces, so that no large file has to fit in memory. */
export interface ByteSource {
  sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Gives back the memory of what `read` returned, without waiting for the collector. */
  free?(bytes: Uint8Array): void;
}

/** An address that image views and decoders can load, until it is released. */
export interface HeldUri {
  uri: string;
  release(): void;
}

export interface OpenFile extends ByteSource, HeldUri {}

export interface FileWriter {
  /** The bytes may be changed again once this resolves. */
  write(bytes: Uint8Array): Promise<void>;
  /** Resolves once the whole file is on disk. */
  finish(): Promise<void>;
  /** Leaves nothing behind. */
  abort(): Promise<void>;
}

/** The app's own files. A full disk rejects with the `storage-full` problem. */
export interface FileStore {
  has(key: FileKey): Promise<boolean>;
  open(key: FileKey): Promise<OpenFile>;
  read(key: FileKey): Promise<Uint8Array>;
  /** As a `ByteSource`'s. */
  free?(...read: Uint8Array[]): void;
  /** Leaves nothing behind if it fails. */
  write(key: FileKey, bytes: Uint8Array): Promise<void>;
  create(key: FileKey): Promise<FileWriter>;
  /** A key with no file is ignored. */
  remove(keys: readonly FileKey[]): Promise<void>;
  list(): Promise<FileKey[]>;
}
