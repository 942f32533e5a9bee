// All that needs libpdf, loaded on demand as one piece, like the report's engine.
import './finalization-registry';

export { readFields } from './form/read-fields';
export { PageCopier } from './vector-plan/page-copier';
