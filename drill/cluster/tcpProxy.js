// A loopback TCP proxy that can stall or cut the connections that pass through it.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** `getTarget` returns the options of `net.connect`, and is called for each connection. */
export const startTcpProxy = async getTarget => {
  const sockets = new Set();
  let state = 'open';

  const forwardData = (source, destination) => {
    sockets.add(source);
    source
      .setNoDelay()
      .on('data', chunk => destination.write(chunk))
      .on('error', () => destination.destroy())
      .on('close', () => {
        sockets.delete(source);
        destination.end();
      });
    if (state === 'stalled') {
      source.pause();
    }
  };

  const listener = createServer(client => {
    if (state === 'cut') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(getTarget());
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const cut = () => {
    state = 'cut';
    sockets.forEach(socket => socket.destroy());
  };

  return {
    host: `127.0.0.1:${listener.address().port}`,
    /** Drops every connection, with any data that was stalled, and refuses new ones. */
    cut,
    /** Keeps connections open and forwards nothing. */
    stall: () => {
      state = 'stalled';
      sockets.forEach(socket => socket.pause());
    },
    restore: () => {
      state = 'open';
      sockets.forEach(socket => socket.resume());
    },
    close: async () => {
      cut();
      await once(listener.close(), 'close');
    },
  };
};
