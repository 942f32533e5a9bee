// Loaded on demand as one piece. Metro moves whatever two lazy pieces share into the first load.
export { estimateReport } from '../report/estimate';
export { findUnprintable } from '../report/unprintable';
export { writeReport } from '../report/write-report';
