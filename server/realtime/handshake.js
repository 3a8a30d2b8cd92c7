// A WebSocket upgrade bypasses Fastify's hooks, so its origin and its TLS are checked here.
import proxyAddr from '@fastify/proxy-addr';

// React Native sends the origin of the URL that it opens, and other programs may send none.
// A proxy may rewrite Host, which leaves only `publicUrl` to compare with.
const isOriginAllowed = ({ headers }, { publicUrl }) => {
  if (headers.origin === undefined) {
    return true;
  }
  const originUrl = URL.parse(headers.origin);
  return (
    originUrl !== null &&
    (originUrl.origin === publicUrl || originUrl.host === headers.host)
  );
};

// The same rule as http/securityProxy.js, which needs a Fastify request.
const isProtocolAllowed = ({ headers, socket }, { trustedProxies }) => {
  if (!trustedProxies) {
    return true;
  }
  const forwardedProtocols = headers['x-forwarded-proto'];
  const isTrustedProxy = proxyAddr.compile(trustedProxies);
  return forwardedProtocols && isTrustedProxy(socket.remoteAddress)
    ? forwardedProtocols.split(',').at(-1).trim() === 'https'
    : Boolean(socket.encrypted);
};

/** `request` is Node's IncomingMessage. */
export const isHandshakeAllowed = (request, config) =>
  isOriginAllowed(request, config) && isProtocolAllowed(request, config);
