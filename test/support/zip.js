import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';

/** Resolves to `{ [path]: Buffer }`. */
export const readZipEntries = async zipContent => {
  const zipFile = await yauzl.fromBufferPromise(zipContent);
  const contentsByPath = {};
  for await (const entry of zipFile.eachEntry()) {
    contentsByPath[entry.fileName] = await buffer(
      await zipFile.openReadStreamPromise(entry),
    );
  }
  return contentsByPath;
};
