// Lets a closing HTTP server finish. Node closes only the connections that are idle at that moment,
// so one that is busy would stay open for its whole keep-alive timeout.
const POLL_INTERVAL_MS = 100;
export const DRAIN_TIMEOUT_MS = 15000;

export const drainConnections = httpServer => {
  const pollTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    POLL_INTERVAL_MS,
  ).unref();
  const deadlineTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  ).unref();
  httpServer.once('close', () => {
    clearInterval(pollTimer);
    clearTimeout(deadlineTimer);
  });
};
