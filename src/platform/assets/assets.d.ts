declare module '*.ttf' {
  /** What Metro gives for a bundled file, and `expo-asset` resolves. */
  const asset: number;
  export default asset;
}

declare module '*.zip' {
  const asset: number;
  export default asset;
}
