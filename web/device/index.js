// The browser's device services. docs/device-services.md describes the interface.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openSocket } from '../../src/services/sync/socket';
import DateTimeInput from './DateTimeInput';
import { network } from './network';
import { tokenStore } from './tokenStore';

export const browserDevice = {
  serverUrl: window.location.origin,
  storage: createAsyncStorage('eavesline'),
  openSocket,
  tokenStore,
  network,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  DateTimeInput,
};
