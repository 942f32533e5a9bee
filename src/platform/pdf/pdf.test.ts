import { pdfContract } from '../../../test/support/media-contracts';
import { nodeMedia } from '../../../test/support/node-media';

const media = nodeMedia();
afterAll(media.dispose);

test.each(Object.entries(pdfContract))('%s', (_name, check) => check(media));
