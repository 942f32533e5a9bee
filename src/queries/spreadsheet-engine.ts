// Loaded on demand as one piece, because reading and writing share their libraries.
export { openList } from '../exchange/list-import/open-list';
export { writeSpreadsheets } from '../exchange/write-spreadsheet';
