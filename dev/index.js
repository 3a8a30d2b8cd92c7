// Phone entry point with the local PushGateway. Debug builds load it.
import 'react-native-get-random-values';
import { EAVESLINE_SERVER_URL } from '@env';
import { registerApp } from '../src/device/registerApp';
import { parseServerUrl } from '../src/device/serverUrl';
import { createNotifeeGateway } from './notifeeGateway';

registerApp({
  serverUrl: parseServerUrl(EAVESLINE_SERVER_URL || 'http://localhost:3000', {
    plainHttpHosts: ['localhost'],
  }),
  pushGateway: createNotifeeGateway(),
});
