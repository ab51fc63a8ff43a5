import { z } from 'zod';
import { country, id, logoUrl, name } from './fields.js';

export const organizationKind = z.enum(['federation', 'league', 'club']);

export const organizationInput = z.object({
  kind: organizationKind,
  name,
  country,
  logoUrl: logoUrl.nullish(),
});
export const organizationChange = organizationInput.omit({ kind: true }).partial();

export const affiliationInput = z.object({ federationId: id, memberId: id });

export const seriesChange = z.object({ name });
