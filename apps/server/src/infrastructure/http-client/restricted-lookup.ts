import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';
import type { AddressPolicy } from './address-policy';
import { HttpClientError } from './http-client-error';

/** The socket connects to the addresses that were checked, so DNS rebinding cannot bypass it. */
export function createRestrictedLookup(policy: AddressPolicy): LookupFunction {
  return (hostname, options, callback) => {
    lookup(hostname, { ...options, all: true }, (error, addresses) => {
      if (error) {
        callback(error, []);
      } else if (addresses.every(({ address }) => policy.isAddressAllowed(address))) {
        callback(null, addresses);
      } else {
        callback(new HttpClientError('not_allowed', 'host resolves to a disallowed address'), []);
      }
    });
  };
}
