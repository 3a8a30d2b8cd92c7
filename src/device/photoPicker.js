// The camera and the system photo picker. The picker needs no permission on either platform.
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { trackSystemScreen } from '../services/systemScreens';
import {
  assertPhotoCount,
  MAX_PHOTO_SIDE_PX,
  PHOTO_JPEG_QUALITY,
} from '../utils/localPhotos';
import { storePhoto } from './photoFiles';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  // Below 1, HEIC is encoded again as JPEG, which the server can read.
  quality: PHOTO_JPEG_QUALITY,
};
const ERROR_MESSAGES = {
  camera_unavailable: 'The camera isn’t available on this device.',
  permission:
    'Camera access is off. Turn it on for Eavesline in your phone’s settings.',
  others: 'That photo couldn’t be opened. Try another one.',
};

const openCamera = async () => {
  // Without the permission, iOS opens a black viewfinder and the library reports no error.
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  ) {
    return { errorCode: 'permission' };
  }
  return launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' });
};

export const photoPicker = {
  pickPhotos: async ({ source, limit, userId }) => {
    const { errorCode, assets = [] } = await trackSystemScreen(() =>
      source === 'camera'
        ? openCamera()
        : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: limit }),
    );
    if (errorCode) {
      throw new Error(ERROR_MESSAGES[errorCode]);
    }
    assertPhotoCount(assets.length, limit);
    // A cloud photo that could not be downloaded, or a damaged one, has a width of 0 or -1.
    if (assets.some(({ width }) => width <= 0)) {
      throw new Error(
        'A photo couldn’t be opened. If it’s stored in the cloud, try again when you have signal.',
      );
    }
    // Capture times need access to the whole library. A millisecond apart keeps the chosen order.
    const firstTakenAtMs = Date.now() - assets.length;
    return Promise.all(
      assets.map(async ({ uri, width, height }, index) => ({
        fileKey: await storePhoto(uri, userId),
        width,
        height,
        takenAt: new Date(firstTakenAtMs + index).toISOString(),
      })),
    );
  },
};
