import { z } from 'zod';
import { id, name } from './fields.js';

export const MEDALS = ['gold', 'silver', 'bronze', 'special'];

export const awardSchema = z.object({
  tournamentId: id,
  playerId: id,
  title: name,
  medal: z.enum(MEDALS),
});

export const awardChangeSchema = awardSchema.pick({ title: true, medal: true }).partial();
