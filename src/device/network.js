// Connectivity, from NetInfo.
import NetInfo from '@react-native-community/netinfo';

// NetInfo would poll a Google address. The API client already knows whether the server is in reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) => {
      // null means that the state is not known yet.
      if (isConnected !== null) {
        listener(isConnected);
      }
    }),
};
