/** An asset has no local address until it has been downloaded. A `file:` address stays as it is. */
export class Asset {
  localUri: string | null = null;

  constructor(readonly uri: string) {}

  static fromModule(module: string | number) {
    return new Asset(String(module));
  }

  async downloadAsync() {
    this.localUri = this.uri;
    return this;
  }
}
