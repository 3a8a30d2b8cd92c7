// Face, fingerprint or the phone's passcode.
import ReactNativeBiometrics from 'react-native-biometrics';
import { trackSystemScreen } from '../services/systemScreens';
import { explainFailure } from './explainFailure';

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const biometrics = {
  isAvailable: async () => (await sensor.isSensorAvailable()).available,
  authenticate: async promptMessage => {
    // Cancel resolves too, with `success: false`.
    const { success } = await trackSystemScreen(() =>
      sensor.simplePrompt({ promptMessage }),
    ).catch(explainFailure('Your phone couldn’t confirm it’s you. Try again.'));
    return success;
  },
};
