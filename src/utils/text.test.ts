import { formatCount, getInitials, joinDetails } from './text';

it.each([
  ['Priya Nair', 'PN'],
  ['Dr. Lena Ortiz, MD', 'LO'],
  ['  mary  jo   smith ', 'MS'],
  ['Arthur Boone Jr.', 'AB'],
  ['Drew', 'D'],
  ['Émile Åberg', 'ÉÅ'],
  ['June (Whitaker)', 'JW'],
  ['', ''],
])('getInitials reduces %p to %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('joinDetails skips empty parts', () => {
  expect(joinDetails('Nurse', '', null, false, 'Urgent')).toBe('Nurse · Urgent');
});

it('separates the thousands of a count', () => {
  expect(formatCount(846443)).toBe('846,443');
});
