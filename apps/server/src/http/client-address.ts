import ipaddr from 'ipaddr.js';

interface Connection {
  socketAddress: string | undefined;
  forwardedFor: string | undefined;
}

/** The subject of per-address rate limits. An IPv6 client controls a whole /64, so that is one. */
export function getClientAddress(connection: Connection, trustedProxyCount: number): string {
  // Each proxy appends its peer, so entries left of the trusted ones are the client's own claim.
  const hops = [...(connection.forwardedFor?.split(',') ?? []), connection.socketAddress];
  const hop = (hops.at(-1 - trustedProxyCount) ?? connection.socketAddress ?? '').trim();
  if (!ipaddr.isValid(hop)) return 'unknown';

  const address = ipaddr.process(hop);
  return address instanceof ipaddr.IPv6
    ? address.toNormalizedString().split(':').slice(0, 4).join(':')
    : address.toString();
}
