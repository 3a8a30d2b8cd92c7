import { createNativeError, nativeModules } from './nativeModules';
import { Platform } from 'react-native';
import { phoneServices } from '../../../src/device';
import {
  contentsByPath,
  fetchEvents,
  resetFileSystem,
  writeFile,
} from './fakeFileAccess';

const { FileAccess, ImagePicker, RNDocumentPicker, RNPermissions, RNShare } =
  nativeModules;
const {
  documentPicker,
  downloads,
  fileCache,
  photoFiles,
  photoPicker,
  remoteImages,
} = phoneServices;
const DOWNLOAD = {
  url: 'https://app.example.com/api/v1/photos/7',
  headers: { Authorization: 'Bearer secret' },
};

beforeEach(() => {
  resetFileSystem();
  jest.clearAllMocks();
  jest.useRealTimers();
});

const createAsset = (name = 'roof') => {
  contentsByPath.set(`/tmp/${name}.jpg`, name);
  return { uri: `file:///tmp/${name}.jpg`, width: 2048, height: 1536 };
};

const pickPhotos = (response, options) => {
  Object.values(ImagePicker).forEach(launch =>
    launch.mockImplementation((pickerOptions, callback) => callback(response)),
  );
  return photoPicker.pickPhotos({
    source: 'library',
    limit: 5,
    userId: 'dana',
    ...options,
  });
};

const answerFetch = (status, body) =>
  FileAccess.fetch.mockImplementationOnce((requestId, url, { path }) => {
    writeFile(path, body);
    fetchEvents.emit('progress', { requestId, bytesRead: body.length });
    fetchEvents.emit('complete', {
      requestId,
      status,
      ok: status === 200,
      headers: {},
    });
  });

const readUri = uri => contentsByPath.get(uri.replace('file://', ''));

describe('photos', () => {
  test('a picked photo moves out of the temporary directory', async () => {
    const [{ fileKey }] = await pickPhotos({ assets: [createAsset()] });
    const { uri } = await photoFiles.getUploadPart(fileKey);
    expect(uri).toMatch(/^file:\/\/\/documents\/photos\/dana\//);
    expect(readUri(uri)).toBe('roof');
    expect(contentsByPath.size).toBe(1);
  });

  test('the library is opened for several re-encoded photos', async () => {
    await pickPhotos({ didCancel: true });
    expect(ImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
      selectionLimit: 5,
      quality: 0.8,
      maxWidth: 2048,
      includeExtra: false,
    });
  });

  test('cancelling gives no photos', async () => {
    expect(await pickPhotos({ didCancel: true })).toEqual([]);
  });

  test('a refused camera permission points to the settings', async () => {
    RNPermissions.request.mockResolvedValue('blocked');
    const response = Platform.select({
      ios: { didCancel: true },
      android: { errorCode: 'permission' },
    });
    await expect(pickPhotos(response, { source: 'camera' })).rejects.toThrow(
      'Camera access is off',
    );
  });

  test.each([
    [{ errorCode: 'camera_unavailable' }, 'The camera isn’t available'],
    [
      { errorCode: 'others', errorMessage: 'Unsupported file type' },
      'That photo couldn’t be opened',
    ],
    [
      { assets: [{ uri: 'file:///tmp/cloud.jpg', width: 0 }] },
      'stored in the cloud',
    ],
    [
      { assets: [{ uri: 'file:///tmp/unwritten.jpg', width: 9 }] },
      'Free some space',
    ],
  ])('%j is explained', async (response, expectedMessage) => {
    await expect(pickPhotos(response)).rejects.toThrow(expectedMessage);
  });

  test('a gallery that ignores the limit is refused', async () => {
    const assets = ['a', 'b', 'c'].map(createAsset);
    await expect(pickPhotos({ assets }, { limit: 2 })).rejects.toThrow(
      'Choose up to 2 photos.',
    );
  });

  test('removing one user’s photos keeps another’s', async () => {
    const [danaPhoto] = await pickPhotos({
      assets: ['a', 'b'].map(createAsset),
    });
    await pickPhotos({ assets: [createAsset('luis')] }, { userId: 'luis' });
    await photoFiles.removeAll('dana');
    expect([...contentsByPath.values()]).toEqual(['luis']);
    await expect(photoFiles.getUri(danaPhoto.fileKey)).rejects.toThrow(
      'no longer on the device',
    );
  });

  test('removing a missing photo is not an error', async () => {
    await expect(photoFiles.remove('dana/gone.jpg')).resolves.toBeUndefined();
  });
});

describe('downloads', () => {
  test('an image is downloaded once, with its headers', async () => {
    answerFetch(200, 'pixels');
    await remoteImages.downloadSource(DOWNLOAD);
    const { uri } = await remoteImages.findSource(DOWNLOAD.url);
    expect(readUri(uri)).toBe('pixels');
    expect(FileAccess.fetch).toHaveBeenCalledTimes(1);
    expect(FileAccess.fetch.mock.lastCall[2].headers).toEqual(DOWNLOAD.headers);
  });

  test('an adopted photo loads with no signal', async () => {
    const [{ fileKey }] = await pickPhotos({ assets: [createAsset()] });
    await remoteImages.adoptPhoto({ url: DOWNLOAD.url, fileKey });
    expect(readUri((await remoteImages.findSource(DOWNLOAD.url)).uri)).toBe(
      'roof',
    );
  });

  test('clearing the cache removes images and documents', async () => {
    answerFetch(200, 'pixels');
    answerFetch(200, '%PDF');
    await remoteImages.downloadSource(DOWNLOAD);
    await downloads.saveFile({ ...DOWNLOAD, filename: 'Q-0001.pdf' });
    await fileCache.clear();
    expect(contentsByPath.size).toBe(0);
  });

  test.each([
    [
      404,
      '{"code":"not_found","message":"We couldn’t find that."}',
      'We couldn’t find that.',
    ],
    [502, '<h1>Bad Gateway</h1>', 'The server had a problem.'],
  ])(
    'a %i response is reported and not cached',
    async (status, body, expectedMessage) => {
      answerFetch(status, body);
      await expect(remoteImages.downloadSource(DOWNLOAD)).rejects.toThrow(
        expectedMessage,
      );
      expect(contentsByPath.size).toBe(0);
    },
  );

  test('a stalled download is cancelled and leaves no partial file', async () => {
    jest.useFakeTimers();
    FileAccess.fetch.mockImplementationOnce((requestId, url, { path }) =>
      writeFile(path, 'half'),
    );
    const errorPromise = remoteImages
      .downloadSource(DOWNLOAD)
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(20000);
    expect(await errorPromise).toMatchObject({ code: 'unreachable' });
    expect(contentsByPath.size).toBe(0);
  });

  test('a saved file reaches the share sheet under a safe name', async () => {
    answerFetch(200, '%PDF');
    const onProgress = jest.fn();
    await downloads.saveFile({
      ...DOWNLOAD,
      filename: '../Q-0001 O’Neil #2.pdf',
      onProgress,
    });
    const [{ url, urls = [url] }] = RNShare.open.mock.lastCall;
    expect(urls).toEqual([
      'file:///cache/account/downloads/..-Q-0001-O-Neil-2.pdf',
    ]);
    expect(onProgress).toHaveBeenCalledWith(4);
  });
});

describe('documentPicker', () => {
  test('a file without a type can still be uploaded', async () => {
    RNDocumentPicker.pick.mockResolvedValueOnce([
      { uri: 'content://leads', name: 'leads.csv', size: 90, type: null },
    ]);
    expect(await documentPicker.pickSpreadsheet()).toEqual({
      name: 'leads.csv',
      size: 90,
      uploadPart: {
        uri: 'content://leads',
        name: 'leads.csv',
        type: 'application/octet-stream',
      },
    });
  });

  test('cancelling gives null', async () => {
    RNDocumentPicker.pick.mockRejectedValueOnce(
      createNativeError('OPERATION_CANCELED'),
    );
    expect(await documentPicker.pickSpreadsheet()).toBeNull();
  });

  test('a failure is explained', async () => {
    RNDocumentPicker.pick.mockRejectedValueOnce(
      createNativeError('UNABLE_TO_OPEN_FILE_TYPE'),
    );
    await expect(documentPicker.pickSpreadsheet()).rejects.toThrow(
      'That file couldn’t be opened',
    );
  });
});
