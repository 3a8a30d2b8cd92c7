// Opens the server's privacy page in the browser.
import { Linking } from 'react-native';
import { showError } from '../services/feedback';
import { useDevice } from './useDevice';

export const useOpenPrivacyPage = () => {
  const { serverUrl } = useDevice();
  return () => Linking.openURL(`${serverUrl}/privacy`).catch(showError);
};
