// Keeps the session token in the iOS keychain or the Android keystore.
import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { explainFailure } from './explainFailure';

const SERVICE_OPTIONS = { service: 'com.eavesline.app.session' };
// Android reports these when the keystore has lost the key, which no retry cures.
const UNDECRYPTABLE_CODES = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.INTERNAL_ERROR,
];

const throwStorageError = explainFailure(
  'The phone’s secure storage isn’t available. Restart the phone and try again.',
);

export const tokenStore = {
  readToken: async () => {
    const credentials = await getGenericPassword(SERVICE_OPTIONS).catch(
      error =>
        UNDECRYPTABLE_CODES.includes(error.code)
          ? null
          : throwStorageError(error),
    );
    return credentials ? credentials.password : null;
  },
  saveToken: token =>
    setGenericPassword('session', token, {
      ...SERVICE_OPTIONS,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }).catch(throwStorageError),
  clearToken: () =>
    resetGenericPassword(SERVICE_OPTIONS).catch(throwStorageError),
};
