/* eslint-env jest */
// Replaces the native half of each phone library, so that its real JavaScript runs. Results follow
// the libraries' Kotlin, Java, Swift and Objective-C source. Import this before src/device.
import { NativeModules } from 'react-native';
import { FileAccess } from './fakeFileAccess';
import { NotifeeApiModule } from './fakeNotifee';

const createEmitterMethods = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});
const mockAsync = result => jest.fn(async () => result);
const createDialogModule = () => ({
  open: mockAsync({ action: 'dismissedAction' }),
  dismiss: mockAsync(true),
});

const createKeychainModule = () => {
  let credentials = false;
  return {
    getGenericPasswordForOptions: jest.fn(async () => credentials),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        credentials = { service, username, password };
        return { service };
      },
    ),
    resetGenericPasswordForOptions: async () => {
      credentials = false;
      return true;
    },
  };
};

export const nativeModules = {
  FileAccess,
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  NotifeeApiModule,
  PermissionsAndroid: { requestMultiplePermissions: mockAsync({}) },
  ReactNativeBiometrics: {
    isSensorAvailable: mockAsync({ available: true }),
    simplePrompt: mockAsync({ success: true }),
  },
  RNCClipboard: { ...createEmitterMethods(), setString: jest.fn() },
  RNCDatePicker: createDialogModule(),
  RNCMaterialDatePicker: createDialogModule(),
  RNCMaterialTimePicker: createDialogModule(),
  RNCTimePicker: createDialogModule(),
  RNDocumentPicker: { pick: jest.fn() },
  RNFusedLocation: {
    ...createEmitterMethods(),
    requestAuthorization: mockAsync('denied'),
    getCurrentPosition: jest.fn(),
  },
  RNKeychainManager: createKeychainModule(),
  RNMapsAirModule: {},
  RNPermissions: {
    check: mockAsync('granted'),
    request: mockAsync('granted'),
    checkNotifications: mockAsync({ status: 'granted' }),
    requestNotifications: mockAsync({ status: 'granted' }),
    openSettings: mockAsync(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: mockAsync({ success: true }),
  },
};

Object.assign(NativeModules, nativeModules);

/** Native rejections are errors with a `code`. */
export const createNativeError = code =>
  Object.assign(new Error(`native failure ${code}`), { code });

/** Android 13 answers through `check`; iOS and older Android through `checkNotifications`. */
export const setNotificationPermission = status => {
  nativeModules.RNPermissions.check.mockResolvedValue(status);
  nativeModules.RNPermissions.checkNotifications.mockResolvedValue({ status });
};
