// The clipboard and the share sheet.
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import { trackSystemScreen } from '../services/systemScreens';
import { explainFailure } from './explainFailure';

/** Resolves to false when the user closes the sheet. */
export const openShareSheet = async options => {
  const { success } = await trackSystemScreen(() =>
    Share.open({ ...options, failOnCancel: false }),
  ).catch(explainFailure('Sharing didn’t open. Try again.'));
  return success;
};

export const clipboard = { copyText: async text => Clipboard.setString(text) };

export const share = {
  shareText: ({ title, message }) =>
    openShareSheet({ title, subject: title, message }),
};
