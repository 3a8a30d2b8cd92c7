// Registers a device token with the PushGateway and with the server.
import { Platform } from 'react-native';
import { createId } from '../../utils/createId';
import { createSerialRunner } from '../../utils/createSerialRunner';
import { logGatewayError } from './pushGateway';

/** The server keeps the latest token of each session. Returns a function that stops the retries. */
export const startDeviceRegistration = ({ api, synchronizer }, pushGateway) => {
  const token = createId();
  let isSaved = false;
  pushGateway.register(token).catch(logGatewayError);

  const saver = createSerialRunner(async () => {
    if (!isSaved) {
      await api.request({
        method: 'POST',
        url: '/device-tokens',
        data: { token, platform: Platform.OS },
        isBackground: true,
      });
      isSaved = true;
    }
  });
  return synchronizer.store.subscribe(({ error }) => {
    if (!error) {
      // A failure is retried after the next sync.
      saver.run().catch(() => {});
    }
  });
};
