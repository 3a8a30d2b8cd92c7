import ipaddr from 'ipaddr.js';

/** Returns the IP address to rate-limit by. An IPv6 subscriber holds a whole /64, which counts as one. */
export const getClientIp = ({ ip }) => {
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
};
