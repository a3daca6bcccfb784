import type { CountryOption, TimezoneOption } from '../../api';
import type { Option } from '../../components';
import { formatTimezone, getTimezoneCity, joinDetails } from '../../utils';

function sortByLabel(options: Option<string>[]): Option<string>[] {
  return options.sort((first, second) => (first.label < second.label ? -1 : 1));
}

/** "Eastern Time · New York" or "Kolkata time · India" */
function formatTimezoneOption({ name, countryName }: TimezoneOption): string {
  const timezoneLabel = formatTimezone(name);
  const city = getTimezoneCity(name);
  return joinDetails(timezoneLabel, timezoneLabel.includes(city) ? countryName : city);
}

/** Includes `deviceTimezone`, which can be an alias that the server accepts but does not list. */
export function buildTimezoneOptions(
  timezones: TimezoneOption[],
  deviceTimezone: string,
): Option<string>[] {
  const isListed = timezones.some(({ name }) => name === deviceTimezone);
  const deviceOptions = isListed ? [] : [{ name: deviceTimezone, countryName: '' }];
  return sortByLabel(
    [...timezones, ...deviceOptions].map((timezone) => ({
      value: timezone.name,
      label: formatTimezoneOption(timezone),
    })),
  );
}

/** Until `countries` has loaded, the only option is `deviceRegion`, labelled with its code. */
export function buildCountryOptions(
  countries: CountryOption[] | undefined,
  deviceRegion: string,
): Option<string>[] {
  return countries
    ? sortByLabel(countries.map(({ code, name }) => ({ value: code, label: name })))
    : [{ value: deviceRegion, label: deviceRegion }];
}
