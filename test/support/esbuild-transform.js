const { transformSync } = require('esbuild');

/** Turns a package's ES module into CommonJS. Babel takes a minute over the PDF libraries alone. */
module.exports = {
  process: (source, sourcefile) => ({
    code: transformSync(source, {
      sourcefile,
      format: 'cjs',
      target: `node${process.versions.node}`,
      supported: { 'dynamic-import': false },
    }).code,
  }),
};
