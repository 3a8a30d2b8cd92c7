// Opens driving directions in the device's maps app.
import { Linking, Platform } from 'react-native';
import { buildDirectionsUrl } from '../utils/buildDirectionsUrl';
import { useAction } from './useAction';

/** Returns `openDirections({ pin?, address })`, which shows its own failure. */
export const useOpenDirections = () => {
  const [openDirections] = useAction(destination =>
    Linking.openURL(buildDirectionsUrl(destination, Platform.OS)).catch(
      cause => {
        throw new Error('No maps app could open this address.', { cause });
      },
    ),
  );
  return openDirections;
};
