import { buildTimezoneOptions } from './regionOptions';

const TIMEZONES = [
  { name: 'Asia/Kolkata', countryName: 'India' },
  { name: 'America/New_York', countryName: 'United States' },
];

describe('buildTimezoneOptions', () => {
  it('sorts labels that name the city, or else the country', () => {
    const labels = buildTimezoneOptions(TIMEZONES, 'America/New_York').map(({ label }) => label);

    expect(labels).toEqual(['Eastern Time · New York', 'Kolkata time · India']);
  });

  it("adds the device's timezone when it is an unlisted alias", () => {
    expect(buildTimezoneOptions(TIMEZONES, 'Asia/Calcutta')).toContainEqual({
      value: 'Asia/Calcutta',
      label: 'Calcutta time',
    });
  });
});
