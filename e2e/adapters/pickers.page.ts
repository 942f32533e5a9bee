export { pickers } from '../../src/platform/pickers/pickers.web';
export { pickersContract } from '../../test/contracts/pickers';
