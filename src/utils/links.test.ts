import { buildDirectionsUrl } from './links';

it.each([
  ['ios', 'https://maps.apple.com/?daddr=5%20A%26B%20St%20%232'],
  ['android', 'geo:0,0?q=5%20A%26B%20St%20%232'],
] as const)('buildDirectionsUrl encodes the address on %s', (platform, expected) => {
  expect(buildDirectionsUrl('5 A&B St #2', platform)).toBe(expected);
});
