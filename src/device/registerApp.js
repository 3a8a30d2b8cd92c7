// Registers the root component with the phone's device services.
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { phoneServices } from './index';

/** `entryServices` is what the entry point adds: `serverUrl`, and optionally `pushGateway`. */
export const registerApp = entryServices => {
  const device = { ...phoneServices, ...entryServices };
  const deviceWithoutMap = { ...device, PinMap: null };
  // A map without a key crashes, so the native code that holds the key passes `hasMapsKey`.
  const Root = ({ hasMapsKey }) => (
    <App device={hasMapsKey ? device : deviceWithoutMap} />
  );
  AppRegistry.registerComponent(appName, () => Root);
};
