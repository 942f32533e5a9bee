/** Names this copy's folder and lock. Copies under other paths of one site share its storage. */
export function storageName(): string {
  const basePath = new URL('.', document.baseURI).pathname;
  return `property-defect-checklist${encodeURIComponent(basePath)}`;
}
