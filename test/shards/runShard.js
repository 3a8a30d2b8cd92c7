// Runs a share of the domain and server test files in this process, one after another.
// A process for each file would load the server's modules every time.
import { readdirSync } from 'node:fs';
import { after, describe } from 'node:test';

const TEST_DIRECTORY = new URL('../', import.meta.url);
const EXIT_TIMEOUT_MS = 60000;

const listTestPaths = directory =>
  readdirSync(new URL(directory, TEST_DIRECTORY))
    .filter(filename => filename.endsWith('.test.js'))
    .sort()
    .map(filename => `${directory}/${filename}`);

const runTestFile = path =>
  new Promise(resolve => {
    describe(path, async () => {
      // Registered first, because a failing hook skips the ones after it.
      after(() => resolve());
      await import(new URL(path, TEST_DIRECTORY));
    });
  });

/** `shardUrl` is the calling file's URL. Every test file belongs to exactly one of this directory's shards. */
export const runShard = async shardUrl => {
  const shardPaths = listTestPaths('shards');
  const shardIndex = shardPaths.findIndex(path => shardUrl.endsWith(path));
  const paths = ['domain', 'server']
    .flatMap(listTestPaths)
    .filter((path, index) => index % shardPaths.length === shardIndex);
  for (const path of paths) {
    await runTestFile(path);
  }
  // A file that fails while it starts a server leaves sockets open, which would keep the process alive.
  setTimeout(() => {
    console.error(
      `Handles are still open ${EXIT_TIMEOUT_MS} ms after the last test`,
    );
    process.exit(1);
  }, EXIT_TIMEOUT_MS).unref();
};
