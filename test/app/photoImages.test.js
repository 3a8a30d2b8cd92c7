import { loadPhotoImage } from '../../src/services/photoImages';

const BLOCKING_IDS = ['a', 'b', 'c', 'd'];

// Starts downloads that take every slot until `finishDownloads` is called.
const setUpBusyQueue = () => {
  let finishDownloads;
  const finished = new Promise(resolve => {
    finishDownloads = resolve;
  });
  const downloadedUrls = [];
  const services = {
    api: { describeDownload: url => ({ url }) },
    remoteImages: {
      findSource: async url => (url.includes('cached') ? { uri: url } : null),
      downloadSource: async ({ url }) => {
        downloadedUrls.push(url);
        if (url.endsWith('thumbnail')) {
          await finished;
        }
        return { uri: url };
      },
    },
  };
  const loadImage = options =>
    loadPhotoImage(services, {
      size: 'thumbnail',
      isShown: () => true,
      ...options,
    });
  BLOCKING_IDS.forEach(id => loadImage({ id }));
  return { loadImage, finishDownloads, downloadedUrls };
};

let queue;
beforeEach(() => {
  queue = setUpBusyQueue();
});
afterEach(() => queue.finishDownloads());

test('a thumbnail that was scrolled past while it waited is not downloaded', async () => {
  const result = queue.loadImage({ id: 'past', isShown: () => false });
  queue.finishDownloads();
  await expect(result).rejects.toThrow('unmounted');
  expect(queue.downloadedUrls).not.toContain('/photos/past/thumbnail');
});

test('a thumbnail in view is downloaded when a slot is free', async () => {
  const result = queue.loadImage({ id: 'shown' });
  await new Promise(setImmediate);
  expect(queue.downloadedUrls).toHaveLength(BLOCKING_IDS.length);
  queue.finishDownloads();
  expect(await result).toEqual({ uri: '/photos/shown/thumbnail' });
});

test('a cached thumbnail waits for no download', async () => {
  expect(await queue.loadImage({ id: 'cached' })).toEqual({
    uri: '/photos/cached/thumbnail',
  });
});

test('an opened photo waits for no thumbnail', async () => {
  expect(await queue.loadImage({ id: 'opened', size: 'full' })).toEqual({
    uri: '/photos/opened/full',
  });
});
