// Loaded on demand as one piece, like the report's engine.
export { isBackup } from '../exchange/open-backup';
export { writeRescue } from '../exchange/rescue';
export { restoreBackup } from '../exchange/restore-backup';
export { writeBackup } from '../exchange/write-backup';
