import { getJson } from './http';

export const fetchHomeFeed = (country) => getJson('/explore', { country });
export const fetchActiveCountries = async () => (await getJson('/explore/countries')).countries;
export const fetchTournamentList = (filters) => getJson('/tournaments', filters);
export const fetchNotices = async () => (await getJson('/me/notices')).notices;
