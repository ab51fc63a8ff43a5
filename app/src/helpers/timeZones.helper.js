import { getCountry, getTimezone } from 'countries-and-timezones';
import { deviceTimeZone } from './calendar.helper';

const zonesOf = (country) => getCountry(country)?.timezones ?? [];

/** The phone's zone when it is one of the country's; else the country's only zone; else the organizer must say. */
export function likelyTimeZone(country) {
  if (getTimezone(deviceTimeZone())?.countries.includes(country)) return deviceTimeZone();
  const zones = zonesOf(country);
  return zones.length === 1 ? zones[0] : '';
}

export const timeZoneChoices = (country, current) =>
  [...new Set([...zonesOf(country), current, deviceTimeZone(), 'UTC'].filter(Boolean))].map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));
