// babel-jest, with each file transformed once for both platforms. Jest's own cache is per project.
const fs = require('node:fs');
const { join } = require('node:path');
const babelTransformer = require('babel-jest').createTransformer();

const transformOnce = (source, path, options) => {
  const key = babelTransformer.getCacheKey(source, path, {
    ...options,
    configString: '',
  });
  const resultPath = join(options.config.cacheDirectory, `shared-${key}.json`);
  if (fs.existsSync(resultPath)) {
    return JSON.parse(fs.readFileSync(resultPath, 'utf8'));
  }
  const result = babelTransformer.process(source, path, options);
  // Renaming is atomic, so another worker never reads a partial file.
  const temporaryPath = `${resultPath}.${process.pid}`;
  fs.writeFileSync(temporaryPath, JSON.stringify(result));
  fs.renameSync(temporaryPath, resultPath);
  return result;
};

module.exports = {
  canInstrument: true,
  getCacheKey: babelTransformer.getCacheKey,
  process: transformOnce,
};
