import { z } from 'zod';
import { PLAYER_STATS } from '../figures.js';
import { country, divisionType, id, label } from '@ultimate-tracker/rules/fields';

export const anyId = id.optional();
export const anyCountry = country.optional();
export const season = label(20).min(1);
export const stat = z.enum(PLAYER_STATS);
export const viewFilters = { division: divisionType.optional(), season: season.optional(), seriesId: anyId };

export const FIGURE_COLUMNS = [...PLAYER_STATS, 'imported'];
export const LEADER_COLUMNS = ['rank', 'name', 'tournaments', ...FIGURE_COLUMNS];
export const FINISH_COLUMNS = ['startDate', 'tournamentName', 'divisionName', 'name', 'place'];
export const EDITION_COLUMNS = [
  'season',
  'startDate',
  'tournamentName',
  'country',
  'divisionName',
  'place',
  'teamName',
];
