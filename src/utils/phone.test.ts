import { formatPhone, parsePhone } from './phone';

describe('parsePhone', () => {
  it.each(['(202) 555-0142', '202.555.0142', '1 202 555 0142', ' +1 202-555-0142 '])(
    'converts %p to E.164',
    (text) => {
      expect(parsePhone(text, 'US')).toBe('+12025550142');
    },
  );

  it('reads a national number in the given region', () => {
    expect(parsePhone('020 7946 0958', 'GB')).toBe('+442079460958');
  });

  it.each(['', 'none', '555-0142', '+84 1664223299'])('returns null for %p', (text) => {
    expect(parsePhone(text, 'US')).toBeNull();
  });
});

describe('formatPhone', () => {
  it('uses the national format inside the region', () => {
    expect(formatPhone('+12025550142', 'US')).toBe('(202) 555-0142');
  });

  it('uses the international format outside the region', () => {
    expect(formatPhone('+12025550142', 'GB')).toBe('+1 202 555 0142');
  });
});
