declare module '@embedpdf/pdfium/pdfium.wasm' {
  /** In a worker, the file's address. In a phone's hidden page, its bytes as base64. */
  const wasm: string;
  export default wasm;
}
