import ipaddr from 'ipaddr.js';

/** The throttle key of a client: its IPv4 address, or the /64 prefix of its IPv6 address. */
export function getAddressKey(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'invalid';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`)}/64`;
}
