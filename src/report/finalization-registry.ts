// libpdf makes one as it loads, and Hermes may have none. It only trims a cache of short names.
globalThis.FinalizationRegistry ??= class {
  register(): void {}
} as unknown as FinalizationRegistryConstructor;

export {};
