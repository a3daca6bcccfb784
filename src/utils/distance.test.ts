import { formatDistance, formatMetres } from './distance';

it.each([
  [0, '< 0.5 km'],
  [3.5, '3.5 km'],
  [4.98, '5 km'],
])('formatDistance shows %p km as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

it.each([
  [40.2, '40 m'],
  [999.7, '1 km'],
  [1240, '1.2 km'],
])('formatMetres shows %p m as %s', (distanceMetres, expected) => {
  expect(formatMetres(distanceMetres)).toBe(expected);
});
