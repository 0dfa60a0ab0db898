import ipaddr from 'ipaddr.js';

/** Returns what identifies one client in `address`: its IPv4 address or its IPv6 /64, without a port that a proxy added. */
export function getClientNetwork(address: string): string {
  const host = address.replace(/^\[(.*)\](?::\d+)?$|^([^:]*):\d+$/, '$1$2');
  if (!ipaddr.isValid(host)) return 'unknown';
  const parsedAddress = ipaddr.process(host);
  return parsedAddress instanceof ipaddr.IPv6 ? parsedAddress.parts.slice(0, 4).join(':') : parsedAddress.toString();
}
