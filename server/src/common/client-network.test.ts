import { expect, it } from 'vitest';

import { toClientNetwork } from './client-network.js';

it.each([
  ['an IPv4 address as itself', '203.0.113.7', '203.0.113.7'],
  ['an IPv4-mapped address as its IPv4 address', '::ffff:203.0.113.7', '203.0.113.7'],
  ['an IPv6 address as its /64', '2001:DB8:0:1:aaaa::5', '2001:db8:0:1::/64'],
])('counts %s', (_, ipAddress, expectedNetwork) => {
  expect(toClientNetwork(ipAddress)).toBe(expectedNetwork);
});
