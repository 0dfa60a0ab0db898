const { pathToFileURL } = require('node:url');

/** Replaces a bundled file with its URI. */
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(pathToFileURL(path))};` }) };
