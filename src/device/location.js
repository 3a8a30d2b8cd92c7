// The phone's position. The permission is requested on first use.
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { trackSystemScreen } from '../services/systemScreens';

const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  // The library's default is to wait forever.
  timeout: 15000,
  maximumAge: 60000,
  showLocationDialog: false,
};

const requestLocationAccess = async () => {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // Android 12 ignores a request for precise location alone, and lets the user grant approximate only.
  const results = await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(results).includes(PermissionsAndroid.RESULTS.GRANTED);
};

export const location = {
  getCurrentPosition: async () => {
    if (!(await trackSystemScreen(requestLocationAccess))) {
      return null;
    }
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        POSITION_OPTIONS,
      ),
    );
  },
};
