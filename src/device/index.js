// The phone's device services. docs/device-services.md describes the interface.
import upperFirst from 'lodash-es/upperFirst.js';
import { Platform } from 'react-native';
import { openSocket } from '../services/sync/socket';
import { biometrics } from './biometrics';
import DateTimeInput from './DateTimeInput';
import { documentPicker } from './documentPicker';
import { downloads } from './downloads';
import { fileCache } from './fileCache';
import { location } from './location';
import { network } from './network';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import PinMap from './PinMap';
import { remoteImages } from './remoteImages';
import { clipboard, share } from './sharing';
import { storage } from './storage';
import { tokenStore } from './tokenStore';

const getDeviceName = () => {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  return `${upperFirst(Platform.constants.Brand)} ${Platform.constants.Model}`;
};

export const phoneServices = {
  deviceName: getDeviceName(),
  storage,
  openSocket,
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
  PinMap,
  location,
  biometrics,
  permissions,
};
