import type { AddressPolicy } from '../src/infrastructure/http-client';

/**
 * Allows the given IP-literal origins, such as `http://127.0.0.1:4100`, beside whatever
 * `basePolicy` allows. With no base policy nothing else is resolved or contacted.
 */
export function createOriginPolicy(
  origins: readonly string[],
  basePolicy?: AddressPolicy,
): AddressPolicy {
  return {
    isUrlAllowed: (url) => origins.includes(url.origin) || (basePolicy?.isUrlAllowed(url) ?? false),
    isAddressAllowed: (ipAddress) => basePolicy?.isAddressAllowed(ipAddress) ?? false,
  };
}
