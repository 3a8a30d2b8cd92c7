// The browser's device services. docs/device-services.md describes the interface.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openSocket } from '../../src/services/sync/socket';
import DateTimeInput from './DateTimeInput';
import { deviceName } from './deviceName';
import { documentPicker } from './documentPicker';
import { downloads } from './downloads';
import { location } from './location';
import { network } from './network';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { fileCache, remoteImages } from './remoteImages';
import { clipboard, share } from './sharing';
import { tokenStore } from './tokenStore';

export const browserDevice = {
  serverUrl: window.location.origin,
  deviceName,
  storage: createAsyncStorage('eavesline'),
  openSocket,
  openTabChannel: name => new BroadcastChannel(name),
  tokenStore,
  network,
  clipboard,
  share,
  DateTimeInput,
  photoPicker,
  photoFiles,
  remoteImages,
  downloads,
  fileCache,
  documentPicker,
  PinMap: null,
  location,
  biometrics: null,
  permissions,
};
