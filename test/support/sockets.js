import { io } from 'socket.io-client';

/** Resolves to the connected socket and the growing list of collections that its events named. */
export const connectSocket = async (serverUrl, token, extraHeaders) => {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    extraHeaders,
    reconnection: false,
    forceNew: true,
  });
  const collectionNames = [];
  socket.on('changes', event => collectionNames.push(...event.collections));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return { socket, collectionNames };
};
