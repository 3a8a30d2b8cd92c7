// The realtime connection. socket.io reconnects with backoff; the token travels in the handshake body.
import { io } from 'socket.io-client';

export const openSocket = (serverUrl, token) =>
  io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    reconnectionDelayMax: 15000,
    forceNew: true,
  });
