import { describe, expect, it } from 'vitest';
import { publicWebPolicy } from '../../src/infrastructure/http-client';

// The policy is a pure function: these tests open no socket.
describe('publicWebPolicy', () => {
  it.each([
    '127.0.0.1',
    '0.0.0.0',
    '10.1.2.3',
    '172.16.0.1',
    '192.168.1.1',
    '100.64.0.1',
    '169.254.1.1',
    '224.0.0.1',
    '::1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
    'fd00::1',
    'fe80::1',
    '4000::1',
  ])('rejects the address %s', (ipAddress) => {
    expect(publicWebPolicy.isAddressAllowed(ipAddress)).toBe(false);
  });

  it.each(['93.184.215.14', '2606:2800:21f:cb07::1'])('allows the address %s', (ipAddress) => {
    expect(publicWebPolicy.isAddressAllowed(ipAddress)).toBe(true);
  });

  it.each([
    'http://127.0.0.1/',
    'http://2130706433/',
    'http://0x7f.1/',
    'http://[::1]/',
    'http://[::ffff:127.0.0.1]/',
    'http://localhost/',
    'https://shop.example:5432/',
    'https://name:secret@shop.example/',
    'ftp://shop.example/',
    'data:text/html,page',
  ])('rejects the URL %s', (url) => {
    expect(publicWebPolicy.isUrlAllowed(new URL(url))).toBe(false);
  });

  it.each(['https://shop.example/a?b=c', 'http://shop.example:80/'])('allows the URL %s', (url) => {
    expect(publicWebPolicy.isUrlAllowed(new URL(url))).toBe(true);
  });
});
