import { getJson } from './http';
import { everyPageWith, tournamentReadsWith } from './tournamentReads';

export const getEveryPage = everyPageWith(getJson);
export const tournamentApi = tournamentReadsWith(getJson);

export const reportPath = (tournamentId, format, language) =>
  `/tournaments/${tournamentId}/report.${format}?lang=${language}`;
