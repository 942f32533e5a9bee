export { fonts } from '../../src/platform/fonts/fonts';
export { installation } from '../../src/platform/installation/installation.web';
export { fontsContract, installationContract } from '../../test/contracts/app-files';
