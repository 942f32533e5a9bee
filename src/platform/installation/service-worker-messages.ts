/** What a page may ask of a service worker, as the `type` of a message. */
export type ServiceWorkerRequest = 'cache-large-fonts' | 'count-windows' | 'take-over';
