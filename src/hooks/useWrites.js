// The two ways in which a screen changes data.
import { useCallback } from 'react';
import { useAccount } from './useAccount';

/** Returns `submitWrite(type, payload, options)`, which queues field work in the outbox. */
export const useSubmitWrite = () => useAccount().outbox.submit;

/** Returns `callOnline(serviceFunction, ...args)`, which resolves once the working set shows the result. */
export const useOnlineCall = () => {
  const { api, synchronizer } = useAccount();
  return useCallback(
    async (serviceFunction, ...args) => {
      const response = await serviceFunction(api, ...args);
      await synchronizer.sync();
      return response;
    },
    [api, synchronizer],
  );
};
