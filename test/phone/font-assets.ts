import { pathToFileURL } from 'node:url';
import { fontPath } from '../support/node-fonts';

/** Jest turns every font file into the same number, so each is given by its address instead. */
export const FONT_ASSETS = new Proxy({}, { get: (_, name) => pathToFileURL(fontPath(name)).href });
