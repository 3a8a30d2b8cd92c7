import {
  createNativeError,
  nativeModules,
  setNotificationPermission,
} from './nativeModules';
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { phoneServices } from '../../../src/device';
import { parseServerUrl } from '../../../src/device/serverUrl';

const {
  PermissionsAndroid,
  ReactNativeBiometrics,
  RNCClipboard,
  RNFusedLocation,
  RNKeychainManager,
  RNShare,
} = nativeModules;
const {
  biometrics,
  clipboard,
  location,
  network,
  permissions,
  share,
  storage,
  tokenStore,
} = phoneServices;

describe('tokenStore', () => {
  test('a token is read back until it is cleared', async () => {
    await tokenStore.saveToken('secret');
    expect(await tokenStore.readToken()).toBe('secret');
    await tokenStore.clearToken();
    expect(await tokenStore.readToken()).toBeNull();
  });

  test('a token that cannot be decrypted counts as absent', async () => {
    RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
      createNativeError('E_AUTH_INVALIDATED'),
    );
    expect(await tokenStore.readToken()).toBeNull();
  });

  test('a temporary failure is an error and not a sign-out', async () => {
    RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
      createNativeError('E_STORAGE_ACCESS_ERROR'),
    );
    await expect(tokenStore.readToken()).rejects.toThrow('secure storage');
  });
});

describe('biometrics', () => {
  test('the passcode is accepted too', async () => {
    expect(await biometrics.authenticate('Unlock')).toBe(true);
    expect(ReactNativeBiometrics.simplePrompt.mock.lastCall[0]).toMatchObject({
      allowDeviceCredentials: true,
    });
  });

  test('cancelling gives false', async () => {
    ReactNativeBiometrics.simplePrompt.mockResolvedValueOnce({
      success: false,
      error: 'User cancellation',
    });
    expect(await biometrics.authenticate('Unlock')).toBe(false);
  });

  test('a lockout is explained', async () => {
    ReactNativeBiometrics.simplePrompt.mockRejectedValueOnce(
      createNativeError('biometric_error'),
    );
    await expect(biometrics.authenticate('Unlock')).rejects.toThrow(
      'couldn’t confirm it’s you',
    );
  });
});

describe('sharing', () => {
  test.each([true, false])(
    'shareText resolves to success=%s',
    async success => {
      RNShare.open.mockResolvedValueOnce({ success });
      expect(await share.shareText({ title: 'Quote', message: 'link' })).toBe(
        success,
      );
    },
  );

  test('copyText writes the clipboard', async () => {
    await clipboard.copyText('intake key');
    expect(RNCClipboard.setString).toHaveBeenCalledWith('intake key');
  });
});

describe('location', () => {
  const grantApproximateLocation = () => {
    RNFusedLocation.requestAuthorization.mockResolvedValueOnce('granted');
    PermissionsAndroid.requestMultiplePermissions.mockResolvedValueOnce({
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    });
  };

  test('a refusal gives null', async () => {
    expect(await location.getCurrentPosition()).toBeNull();
  });

  test('approximate access gives a position', async () => {
    grantApproximateLocation();
    RNFusedLocation.getCurrentPosition.mockImplementationOnce(
      (options, onSuccess) =>
        onSuccess({ coords: { latitude: 30.27, longitude: -97.74 } }),
    );
    expect(await location.getCurrentPosition()).toEqual({
      lat: 30.27,
      lng: -97.74,
    });
  });

  test('a request times out and gives null', async () => {
    grantApproximateLocation();
    RNFusedLocation.getCurrentPosition.mockImplementationOnce(
      (options, onSuccess, onError) => onError({ code: 3 }),
    );
    expect(await location.getCurrentPosition()).toBeNull();
    expect(RNFusedLocation.getCurrentPosition.mock.lastCall[0].timeout).toBe(
      15000,
    );
  });
});

describe('notification permission', () => {
  const REFUSED_STATUS = Platform.select({ ios: 'blocked', android: 'denied' });
  const versionGetter = jest.spyOn(Platform, 'Version', 'get');

  beforeEach(async () => {
    versionGetter.mockReturnValue(34);
    await storage.clear();
  });

  test('it is undetermined before the prompt', async () => {
    setNotificationPermission('denied');
    expect(await permissions.getNotificationStatus()).toBe('undetermined');
  });

  test('it is denied after a refusal', async () => {
    setNotificationPermission(REFUSED_STATUS);
    expect(await permissions.requestNotifications()).toBe('denied');
  });

  test('it is granted after consent', async () => {
    setNotificationPermission('granted');
    expect(await permissions.requestNotifications()).toBe('granted');
  });

  test('it is denied when switched off on a system without a prompt', async () => {
    versionGetter.mockReturnValue(31);
    setNotificationPermission(REFUSED_STATUS);
    expect(await permissions.getNotificationStatus()).toBe('denied');
  });
});

describe('network', () => {
  test('NetInfo polls no third party', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  });

  test('an unknown state is not reported as offline', () => {
    const listener = jest.fn();
    network.subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    [null, false, true].forEach(isConnected => emitState({ isConnected }));
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('parseServerUrl', () => {
  test('it normalizes an https origin', () => {
    expect(parseServerUrl(' HTTPS://App.Example.com:8443/ ')).toBe(
      'https://app.example.com:8443',
    );
  });

  test.each([
    undefined,
    '',
    'app.example.com',
    'http://app.example.com',
    'http://localhost:3000',
    'https://app.example.com/api',
  ])('it refuses %j', setting => {
    expect(() => parseServerUrl(setting)).toThrow('must be an https origin');
  });

  test('it allows plain http for the listed hosts only', () => {
    const options = { plainHttpHosts: ['localhost'] };
    expect(parseServerUrl('http://localhost:3000', options)).toBe(
      'http://localhost:3000',
    );
    expect(() =>
      parseServerUrl('http://localhost.example.com', options),
    ).toThrow();
  });
});
