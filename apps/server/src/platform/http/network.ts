import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The 16-bit groups of a /64, all of whose addresses one subscriber may use. */
const NETWORK_GROUPS = 4;

/** What the limits by address count against: an IPv4 address, or an IPv6 address's /64. */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  const prefix = address.parts.slice(0, NETWORK_GROUPS).map((group) => group.toString(16));
  return `${prefix.join(':')}::/64`;
}
