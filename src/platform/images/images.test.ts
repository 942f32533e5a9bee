import { imagesContract } from '../../../test/support/media-contracts';
import { nodeMedia } from '../../../test/support/node-media';

const media = nodeMedia();
afterAll(media.dispose);

test.each(Object.entries(imagesContract))('%s', (_name, check) => check(media));
