// The part of a socket.io client that the app uses. Tests script its events with `emit`.
import { EventEmitter } from 'node:events';

export const createFakeSocket = () => {
  const emitter = new EventEmitter();
  const socket = {
    active: true,
    emit: eventName => emitter.emit(eventName),
    on: (eventName, listener) => emitter.on(eventName, listener),
    off: () => emitter.removeAllListeners(),
    connect: () => {
      socket.active = true;
      socket.emit('connect');
    },
    disconnect: () => {
      socket.active = false;
      socket.emit('disconnect');
    },
  };
  return socket;
};
