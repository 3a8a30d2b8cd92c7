/* eslint-env jest */
// The native half of react-native-file-access, on an in-memory file system.
import { EventEmitter } from 'node:events';
import { posix } from 'node:path';
import { Platform } from 'react-native';

export const contentsByPath = new Map();
export const fetchEvents = new EventEmitter();
const directories = new Set();

const toPath = uri => decodeURI(uri.replace('file://', ''));
const listPathsUnder = parent =>
  [...contentsByPath.keys(), ...directories].filter(path =>
    `${path}/`.startsWith(`${parent}/`),
  );

export const writeFile = (path, content) => {
  if (!directories.has(posix.dirname(path))) {
    throw new Error(`${path}: open failed: ENOENT`);
  }
  contentsByPath.set(path, content);
};

export const resetFileSystem = () => {
  contentsByPath.clear();
  directories.clear();
};

const createSubscriber = eventName => listener => {
  fetchEvents.on(eventName, listener);
  return { remove: () => fetchEvents.off(eventName, listener) };
};

export const FileAccess = {
  getConstants: () => ({ CacheDir: '/cache', DocumentDir: '/documents' }),
  exists: async path => listPathsUnder(path).length > 0,
  readFile: async path => contentsByPath.get(path),
  mkdir: async path => {
    if (Platform.OS === 'android' && directories.has(path)) {
      throw new Error(`'${path}' already exists.`);
    }
    directories.add(path);
  },
  mv: async (source, target) => {
    if (!contentsByPath.has(toPath(source))) {
      throw new Error(`Failed to rename '${source}' to '${target}'.`);
    }
    writeFile(target, contentsByPath.get(toPath(source)));
    contentsByPath.delete(toPath(source));
  },
  unlink: async parent => {
    const paths = listPathsUnder(parent);
    if (paths.length === 0) {
      throw new Error(`Failed to unlink '${parent}'.`);
    }
    for (const path of paths) {
      contentsByPath.delete(path);
      directories.delete(path);
    }
  },
  fetch: jest.fn(requestId =>
    fetchEvents.emit('error', { requestId, message: 'Unable to resolve host' }),
  ),
  cancelFetch: async requestId =>
    fetchEvents.emit('error', { requestId, message: 'Canceled' }),
  onFetchProgress: createSubscriber('progress'),
  onFetchError: createSubscriber('error'),
  onFetchComplete: createSubscriber('complete'),
};
