// The notification permission.
import { Platform } from 'react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import { trackSystemScreen } from '../services/systemScreens';
import { explainFailure } from './explainFailure';
import { storage } from './storage';

const HAS_REQUESTED_KEY = 'hasRequestedNotifications';
const FIRST_ANDROID_API_WITH_PROMPT = 33;

// iOS reports DENIED only before the prompt. Android also reports it after a refusal.
const isPromptPending = async () =>
  Platform.OS === 'ios' ||
  (Platform.Version >= FIRST_ANDROID_API_WITH_PROMPT &&
    !(await storage.getItem(HAS_REQUESTED_KEY)));

const getNotificationStatus = async () => {
  const { status } = await checkNotifications();
  if (status === RESULTS.GRANTED || status === RESULTS.LIMITED) {
    return 'granted';
  }
  return status === RESULTS.DENIED && (await isPromptPending())
    ? 'undetermined'
    : 'denied';
};

export const permissions = {
  getNotificationStatus,
  requestNotifications: async () => {
    await trackSystemScreen(() => requestNotifications(['alert', 'sound']));
    await storage.setItem(HAS_REQUESTED_KEY, 'true');
    return getNotificationStatus();
  },
  openSettings: () =>
    openSettings('notifications').catch(
      explainFailure('Open your phone’s settings and find Eavesline there.'),
    ),
};
