// Signs in or signs up under this device's name, and opens the account.
import { useDevice } from './useDevice';
import { useSession } from './useSession';

/** Returns `startSession(serviceFunction, fields)`. */
export const useStartSession = () => {
  const session = useSession();
  const { deviceName } = useDevice();
  return async (serviceFunction, fields) =>
    session.begin(
      await serviceFunction(session.publicApi, { ...fields, deviceName }),
    );
};
