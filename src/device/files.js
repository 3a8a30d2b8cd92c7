// File operations that behave the same on both platforms.
import { FileSystem } from 'react-native-file-access';

export const toFileUri = path => encodeURI(`file://${path}`);

export const createParentDirectory = path =>
  // Android rejects when the directory exists. Any other failure also fails the write that follows.
  FileSystem.mkdir(path.slice(0, path.lastIndexOf('/'))).catch(() => {});

export const moveFile = async (sourcePath, targetPath) => {
  await createParentDirectory(targetPath);
  await FileSystem.mv(sourcePath, targetPath);
};

/** Removes a file, or a directory with its contents. A missing path is not an error. */
export const removePath = async path => {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
};
