import ipaddr from 'ipaddr.js';

/** Decides where the HTTP client may connect. Both checks run again after every redirect. */
export interface AddressPolicy {
  /** Runs before any DNS lookup, and is the only check for a host that is an IP literal. */
  isUrlAllowed: (url: URL) => boolean;
  /** Runs for every address that a host name resolves to, at connection time. */
  isAddressAllowed: (ipAddress: string) => boolean;
}

const GLOBAL_UNICAST_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

function isPublicAddress(ipAddress: string): boolean {
  const address = ipaddr.parse(ipAddress);
  if (address.range() !== 'unicast') return false;
  return address.kind() === 'ipv4' || address.match(GLOBAL_UNICAST_IPV6_RANGE);
}

function isPublicWebUrl(url: URL): boolean {
  const isHttp = url.protocol === 'http:' || url.protocol === 'https:';
  if (!isHttp || url.port !== '' || url.username !== '' || url.password !== '') return false;
  const host = url.hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) ? isPublicAddress(host) : host.includes('.');
}

/** HTTP and HTTPS on their default ports, to public unicast addresses. */
export const publicWebPolicy: AddressPolicy = {
  isUrlAllowed: isPublicWebUrl,
  isAddressAllowed: isPublicAddress,
};
