import { z } from 'zod';
import { PODIUM_SIZE } from '../reads/editions.js';
import { country, divisionType, id, label } from '@ultimate-tracker/rules/fields';
import { GAME_STAGES, PLAYER_FIGURES } from '@ultimate-tracker/rules/figures';

export const anyId = id.optional();
export const anyCountry = country.optional();
export const season = label(20).min(1);
export const stat = z.enum(PLAYER_FIGURES);

const upTo = (most) => z.coerce.number().int().min(1).max(most).optional();
const division = divisionType.optional();

export const yearFilters = { fromYear: upTo(9999), toYear: upTo(9999) };
export const gameFilters = { ...yearFilters, stage: z.enum(GAME_STAGES).optional() };
export const viewFilters = { division, season: season.optional(), seriesId: anyId };
export const podiumFilters = { division, top: upTo(PODIUM_SIZE) };
