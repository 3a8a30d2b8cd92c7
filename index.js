// Phone entry point. The first import provides crypto.getRandomValues, which ids need.
import 'react-native-get-random-values';
import { EAVESLINE_SERVER_URL } from '@env';
import { registerApp } from './src/device/registerApp';
import { parseServerUrl } from './src/device/serverUrl';

registerApp({ serverUrl: parseServerUrl(EAVESLINE_SERVER_URL) });
