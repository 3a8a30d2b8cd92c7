// Device services for a simulated phone that talks to the in-memory server.
import { createFakeSocket } from '../../support/fakeSocket';
import { signUpWithAxios } from '../../support/memoryServer/axiosAccounts';
import { createMemoryServer } from '../../support/memoryServer/memoryServer';
import { createMemoryStorage } from '../../support/memoryStorage';

const createMemoryTokenStore = () => {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    saveToken: async token => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
};

export const createTestDevice = overrides => ({
  serverUrl: 'https://eavesline.test',
  deviceName: 'Test phone',
  storage: createMemoryStorage(),
  tokenStore: createMemoryTokenStore(),
  openSocket: createFakeSocket,
  network: { subscribe: () => () => {} },
  fileCache: { clear: jest.fn(async () => {}) },
  photoFiles: { removeAll: jest.fn(async () => {}) },
  location: { getCurrentPosition: async () => null },
  permissions: {
    getNotificationStatus: async () => 'granted',
    requestNotifications: async () => 'granted',
  },
  biometrics: null,
  PinMap: null,
  ...overrides,
});

/** Resolves to `{ server, socket, device, owner, signUp }`. Nobody is signed in on the device yet. */
export const createTestEnvironment = async deviceOverrides => {
  const server = createMemoryServer();
  const socket = createFakeSocket();
  const signUp = () => signUpWithAxios({ adapter: server.httpAdapter });
  const device = createTestDevice({
    httpAdapter: server.httpAdapter,
    openSocket: () => socket,
    ...deviceOverrides,
  });
  return { server, socket, device, signUp, owner: await signUp() };
};
