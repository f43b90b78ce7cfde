import ipaddr from 'ipaddr.js';
import { isIPv6 } from 'node:net';

/** The key of per-address limits. An IPv6 subscriber holds a whole /64, so that is one address. */
export function normalizeClientAddress(address: string): string {
  if (!isIPv6(address)) return address;
  // `process` converts an IPv4-mapped address, which a dual-stack listener reports, to IPv4.
  const parsed = ipaddr.process(address.replace(/%.*/, ''));
  if (parsed.kind() === 'ipv4') return parsed.toString();
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${parsed.toString()}/64`).toString()}/64`;
}
