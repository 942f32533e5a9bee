const { readFileSync } = require('node:fs');
const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const expo = require(getDefaultConfig(resolve(__dirname, '..')).transformer.babelTransformerPath);

module.exports = {
  ...expo,
  /** A phone's hidden page can't fetch a file, so a .wasm import is its bytes as base64. */
  transform(file) {
    if (!file.filename.endsWith('.wasm')) return expo.transform(file);
    const base64 = readFileSync(resolve(file.options.projectRoot, file.filename), 'base64');
    return expo.transform({ ...file, src: `export default '${base64}';` });
  },
};
