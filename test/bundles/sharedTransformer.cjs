// Metro's transformer, with most files transformed once for both platforms. Metro's own cache is per
// platform, although it uses the platform only for assets and to inline `Platform.OS` and `Platform.select`.
const { hash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const metroTransformer = require('metro-transform-worker');

exports.getCacheKey = metroTransformer.getCacheKey;

exports.transform = async (config, projectRoot, filename, source, options) => {
  const transformFile = () =>
    metroTransformer.transform(config, projectRoot, filename, source, options);
  if (options.type === 'asset' || source.includes('Platform')) {
    return transformFile();
  }
  const { platform, ...sharedOptions } = options;
  // The directory is emptied before each run, so the key need not cover the source.
  const resultPath = join(
    process.env.SHARED_TRANSFORM_DIRECTORY,
    hash('sha1', JSON.stringify([filename, sharedOptions])),
  );
  if (existsSync(resultPath)) {
    return JSON.parse(readFileSync(resultPath, 'utf8'));
  }
  const result = await transformFile();
  writeFileSync(resultPath, JSON.stringify(result));
  return result;
};
