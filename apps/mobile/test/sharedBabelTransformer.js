const fs = require("node:fs");
const path = require("node:path");
const { createTransformer } = require("babel-jest");

const babelJest = createTransformer();

// `configString` is the Jest project's configuration, which Babel's output does not depend on.
function getCacheKey(sourceText, sourcePath, options) {
  return babelJest.getCacheKey(sourceText, sourcePath, {
    ...options,
    configString: ""
  });
}

function transformSource(sourceText, sourcePath, options) {
  const directory = path.join(options.config.cacheDirectory, "trato-babel");
  const cacheKey = getCacheKey(sourceText, sourcePath, options);
  const cachePath = path.join(directory, cacheKey);
  if (fs.existsSync(cachePath))
    return JSON.parse(fs.readFileSync(cachePath, "utf8"));

  const output = babelJest.process(sourceText, sourcePath, options);
  // The rename keeps another worker from reading a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(output));
  fs.renameSync(temporaryPath, cachePath);
  return output;
}

/** babel-jest with one cache for all projects. Jest's own cache has a directory per project. */
module.exports = { canInstrument: true, getCacheKey, process: transformSource };
